import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import { AlignmentService } from '../alignment/alignment.service.js';
import { Database, type Executor } from '../database/database.js';
import type { PageRequest } from '../database/keyset.js';
import type { UnscoredReason } from '../database/schema/health-scores.js';
import { ApiError } from '../http/api-error.js';
import { toPage, type Page } from '../http/pagination.js';
import { scorePhotoJob } from '../jobs/definitions/health.jobs.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { MediaStorage } from '../media-storage/media-storage.js';
import { PhotosService } from '../photos/photos.service.js';
import { PlantsService } from '../plants/plants.service.js';
import { getFoliageType } from './foliage-mask.js';
import { toHealthScoreDto, type HealthScoreDto, type ScoreRequest } from './health-scores.dto.js';
import { HealthScoresRepository, type ScoringTag } from './health-scores.repository.js';
import { ImageAnalyser, type ImageAnalysis } from './image-analyser.js';
import { isDimNightPhoto } from './photo-quality.js';
import { ScoreHistoryService } from './score-history.service.js';

type ScoreOutcome = HealthScoreDto | UnscoredReason | 'photo_not_tagged';

@Injectable()
export class HealthScoresService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: HealthScoresRepository,
    private readonly scoreHistory: ScoreHistoryService,
    private readonly analyser: ImageAnalyser,
    private readonly plantsService: PlantsService,
    private readonly photosService: PhotosService,
    private readonly alignmentService: AlignmentService,
    private readonly storage: MediaStorage,
    private readonly jobRegistry: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(scorePhotoJob, async ({ userId, ...request }) => {
      await this.ensureScored(userId, request);
    });
  }

  async listScores(
    userId: string,
    plantId: string,
    page: PageRequest,
  ): Promise<Page<HealthScoreDto>> {
    const plant = await this.plantsService.getPlant(userId, plantId);
    const rows = await this.repository.listScores(plant, page);
    const { items, nextCursor } = toPage(rows, page, ({ score }) => ({
      time: score.takenAt,
      id: score.photoId,
    }));
    return {
      items: items.map((row) => toHealthScoreDto(row.score, row.utcOffsetMinutes)),
      nextCursor,
    };
  }

  async scorePhoto(userId: string, request: ScoreRequest): Promise<HealthScoreDto> {
    const outcome = await this.ensureScored(userId, request);
    if (typeof outcome !== 'string') return outcome;

    // A missing plant or photo has no tag either, and gets 404.
    const plant = await this.plantsService.getPlant(userId, request.plantId);
    const photo = await this.photosService.getPhoto(userId, request.photoId);
    throw new ApiError(
      HttpStatus.UNPROCESSABLE_ENTITY,
      outcome,
      `photo ${photo.id} cannot be scored for plant ${plant.id}: ${outcome}`,
    );
  }

  /** The analysis is slow, so it holds no lock; it is repeated if its inputs change meanwhile. */
  private async ensureScored(userId: string, request: ScoreRequest): Promise<ScoreOutcome> {
    const tag = await this.repository.findTag(this.database, { userId, ...request });
    if (!tag) return 'photo_not_tagged';
    if (tag.score) return toHealthScoreDto(tag.score, tag.photo.utcOffsetMinutes);

    // Growth compares aligned photos, so no photo is scored before it is aligned.
    const [analysis] = await Promise.all([
      this.analyseTag(tag),
      this.alignmentService.ensureAligned(tag.photo.id),
    ]);
    const outcome = await this.database.transaction((transaction) =>
      this.storeAnalysis(transaction, userId, request, tag, analysis),
    );
    return outcome === 'inputs_changed' ? this.ensureScored(userId, request) : outcome;
  }

  private async analyseTag({
    photo,
    box,
    status,
    location,
    species,
  }: ScoringTag): Promise<ImageAnalysis> {
    if (status !== 'active') return { unscoredReason: 'plant_not_active' };
    if (isDimNightPhoto(photo, location)) return { unscoredReason: 'photo_too_dark' };
    const jpeg = await this.storage.readFile(photo.fileKey);
    return this.analyser.analyseImage({
      jpeg,
      photoSize: photo,
      box,
      foliageType: getFoliageType(species),
    });
  }

  private async storeAnalysis(
    transaction: Executor,
    userId: string,
    request: ScoreRequest,
    analysedTag: ScoringTag,
    analysis: ImageAnalysis,
  ): Promise<ScoreOutcome | 'inputs_changed'> {
    const key = { userId, ...request };
    await this.plantsService.lockPlant(transaction, userId, request.plantId);
    const tag = await this.repository.findTag(transaction, key);
    if (!tag) return 'photo_not_tagged';
    if (tag.score) return toHealthScoreDto(tag.score, tag.photo.utcOffsetMinutes);
    if (tag.status !== analysedTag.status || !isEqual(tag.box, analysedTag.box))
      return 'inputs_changed';

    if ('unscoredReason' in analysis) {
      await this.repository.saveUnscoredReason(transaction, key, analysis.unscoredReason);
      return analysis.unscoredReason;
    }
    const score = await this.scoreHistory.addScore(transaction, request, tag, analysis);
    return toHealthScoreDto(score, tag.photo.utcOffsetMinutes);
  }
}
