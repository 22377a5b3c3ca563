import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, gte, inArray, lt, notExists, sql, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { photoAlignments, photoAlignmentSelection } from '../database/schema/alignments.js';
import { photos, type Photo } from '../database/schema/photos.js';
import { zones } from '../database/schema/zones.js';
import type { NeighbourPhoto } from './match-candidates.js';
import type { MatchablePhoto } from './photo-matcher.js';
import { RADIANS_PER_DEGREE, type PhotoAlignment } from './similarity-transform.js';

const NEIGHBOURS_PER_SIDE = 100;

export type StoredNeighbour = NeighbourPhoto & MatchablePhoto;

@Injectable()
export class AlignmentRepository {
  constructor(private readonly database: Database) {}

  async findAlignments(photoIds: string[]): Promise<Map<string, PhotoAlignment>> {
    const rows = await this.database
      .select({ photoId: photoAlignments.photoId, alignment: photoAlignmentSelection })
      .from(photoAlignments)
      .where(inArray(photoAlignments.photoId, photoIds));
    return new Map(rows.map((row) => [row.photoId, row.alignment]));
  }

  async findUnalignedPhoto(executor: Executor, photoId: string): Promise<Photo | undefined> {
    const rows = await executor
      .select()
      .from(photos)
      .where(and(eq(photos.id, photoId), this.matchUnaligned()));
    return rows.at(0);
  }

  async hasUnalignedPhotos(zoneId: string): Promise<boolean> {
    return (
      (await this.database.$count(photos, and(eq(photos.zoneId, zoneId), this.matchUnaligned()))) >
      0
    );
  }

  listUnalignedPhotos(limit: number): Promise<{ userId: string; photoId: string }[]> {
    return this.database
      .select({ userId: photos.userId, photoId: photos.id })
      .from(photos)
      .where(this.matchUnaligned())
      .orderBy(photos.zoneId, photos.takenAt)
      .limit(limit);
  }

  /** Excludes other alignments in the photo's zone, and the deletion of the zone or the photo. */
  async lockForAlignment(transaction: Executor, photo: Photo): Promise<void> {
    const lockName = `alignment/${photo.zoneId}`;
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
    await transaction
      .select({ id: photos.id })
      .from(zones)
      .innerJoin(photos, eq(photos.zoneId, zones.id))
      .where(eq(photos.id, photo.id))
      .for('key share');
  }

  /** Returns the aligned ones among the photos taken just before and after `photo`. */
  listNeighbours(transaction: Executor, photo: Photo): Promise<StoredNeighbour[]> {
    const [earlier, later] = [
      [lt(photos.takenAt, photo.takenAt), desc(photos.takenAt)],
      [gte(photos.takenAt, photo.takenAt), asc(photos.takenAt)],
    ].map(([side, order]) =>
      transaction
        .select({
          id: photos.id,
          takenAt: photos.takenAt,
          fileKey: photos.fileKey,
          source: photos.source,
        })
        .from(photos)
        .where(and(eq(photos.zoneId, photo.zoneId), side))
        .orderBy(order)
        .limit(NEIGHBOURS_PER_SIDE),
    );
    const nearby = earlier.unionAll(later).as('nearby');
    return transaction
      .select({
        id: nearby.id,
        takenAt: nearby.takenAt,
        fileKey: nearby.fileKey,
        source: nearby.source,
        alignment: photoAlignmentSelection,
      })
      .from(nearby)
      .innerJoin(photoAlignments, eq(photoAlignments.photoId, nearby.id));
  }

  async insertAlignment(
    transaction: Executor,
    photoId: string,
    { viewpointId, transform }: PhotoAlignment,
  ): Promise<void> {
    await transaction.insert(photoAlignments).values({ photoId, viewpointId, ...transform });
  }

  /** Moves every photo of a viewpoint into `target`: `composeTransforms`, in one statement. */
  async mergeViewpoint(
    transaction: Executor,
    viewpointId: string,
    target: PhotoAlignment,
  ): Promise<void> {
    const { scale, rotationDeg, translateX, translateY } = target.transform;
    const cos = scale * Math.cos(rotationDeg * RADIANS_PER_DEGREE);
    const sin = scale * Math.sin(rotationDeg * RADIANS_PER_DEGREE);
    const { translateX: x, translateY: y } = photoAlignments;
    await transaction
      .update(photoAlignments)
      .set({
        viewpointId: target.viewpointId,
        scale: sql`${photoAlignments.scale} * ${scale}`,
        rotationDeg: sql`${photoAlignments.rotationDeg} + ${rotationDeg}`,
        translateX: sql`${x} * ${cos} - ${y} * ${sin} + ${translateX}`,
        translateY: sql`${x} * ${sin} + ${y} * ${cos} + ${translateY}`,
      })
      .where(eq(photoAlignments.viewpointId, viewpointId));
  }

  private matchUnaligned(): SQL {
    return notExists(
      this.database.select().from(photoAlignments).where(eq(photoAlignments.photoId, photos.id)),
    );
  }
}
