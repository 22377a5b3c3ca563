import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Database, type Executor } from '../database/database.js';
import type { Photo } from '../database/schema/photos.js';
import {
  alignPhotoJob,
  backfillAlignmentsJob,
  recomputeHeatmapsJob,
} from '../jobs/definitions/sunlight.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { AlignmentRepository, type StoredNeighbour } from './alignment.repository.js';
import {
  listMatchedAlignments,
  selectNextCandidate,
  type MatchResults,
} from './match-candidates.js';
import { PhotoMatcher } from './photo-matcher.js';
import {
  composeTransforms,
  getRelativeTransform,
  IDENTITY_TRANSFORM,
  invertTransform,
  type PhotoAlignment,
  type SimilarityTransform,
} from './similarity-transform.js';

const BACKFILL_BATCH_SIZE = 1000;

/** Groups a zone's photos by viewpoint. Callers check that the user owns the photos. */
@Injectable()
export class AlignmentService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: AlignmentRepository,
    private readonly matcher: PhotoMatcher,
    private readonly jobQueue: JobQueue,
    private readonly jobRegistry: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(alignPhotoJob, ({ photoId }) => this.ensureAligned(photoId));
    this.jobRegistry.registerHandler(backfillAlignmentsJob, () => this.enqueueUnalignedPhotos());
  }

  /** A photo is absent until it is aligned. Viewpoints merge, so do not store a `viewpointId`. */
  getAlignments(photoIds: string[]): Promise<Map<string, PhotoAlignment>> {
    return this.repository.findAlignments(photoIds);
  }

  hasUnalignedPhotos(zoneId: string): Promise<boolean> {
    return this.repository.hasUnalignedPhotos(zoneId);
  }

  /** Returns null when the photos show different viewpoints. */
  async getTransformBetween(
    sourcePhotoId: string,
    targetPhotoId: string,
  ): Promise<SimilarityTransform | null> {
    await this.ensureAligned(sourcePhotoId);
    await this.ensureAligned(targetPhotoId);
    const alignments = await this.getAlignments([sourcePhotoId, targetPhotoId]);
    const source = alignments.get(sourcePhotoId);
    const target = alignments.get(targetPhotoId);
    return source && target ? getRelativeTransform(source, target) : null;
  }

  /** Idempotent. Matching is slow, so it runs between short transactions and holds no lock. */
  async ensureAligned(photoId: string): Promise<void> {
    const photo = await this.repository.findUnalignedPhoto(this.database, photoId);
    if (!photo) return;

    const results: MatchResults = new Map();
    let candidate = await this.selectCandidateOrStore(photo, results);
    while (candidate) {
      results.set(candidate.id, await this.matcher.matchPhotos(photo, candidate));
      candidate = await this.selectCandidateOrStore(photo, results);
    }
  }

  /**
   * Stores the alignment only when, under the zone's lock, no candidate is left untried. Of two
   * photos that are aligned at once, the second to finish therefore sees the first.
   */
  private selectCandidateOrStore(
    photo: Photo,
    results: MatchResults,
  ): Promise<StoredNeighbour | undefined> {
    return this.database.transaction(async (transaction) => {
      await this.repository.lockForAlignment(transaction, photo);
      if (!(await this.repository.findUnalignedPhoto(transaction, photo.id))) return undefined;

      const neighbours = await this.repository.listNeighbours(transaction, photo);
      const candidate = selectNextCandidate(photo.takenAt, neighbours, results);
      if (!candidate)
        await this.storeAlignment(transaction, photo, listMatchedAlignments(neighbours, results));
      return candidate;
    });
  }

  private async storeAlignment(
    transaction: Executor,
    { id, userId, zoneId }: Photo,
    matches: PhotoAlignment[],
  ): Promise<void> {
    const alignment = matches.at(0) ?? { viewpointId: randomUUID(), transform: IDENTITY_TRANSFORM };
    await this.repository.insertAlignment(transaction, id, alignment);
    for (const other of matches.slice(1)) {
      const transform = composeTransforms(invertTransform(other.transform), alignment.transform);
      await this.repository.mergeViewpoint(transaction, other.viewpointId, {
        ...alignment,
        transform,
      });
    }
    await this.jobQueue.enqueueJob(transaction, recomputeHeatmapsJob, { userId, zoneId });
  }

  private async enqueueUnalignedPhotos(): Promise<void> {
    for (const payload of await this.repository.listUnalignedPhotos(BACKFILL_BATCH_SIZE)) {
      await this.jobQueue.enqueueJob(this.database, alignPhotoJob, payload);
    }
  }
}
