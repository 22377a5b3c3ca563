import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import { Database, type Executor } from '../database/database.js';
import type { PageRequest } from '../database/keyset.js';
import type { Photo } from '../database/schema/photos.js';
import type { Plant } from '../database/schema/plants.js';
import { NotFoundError } from '../http/api-error.js';
import type { Box } from '../http/field-schemas.js';
import { toPage, type Page } from '../http/pagination.js';
import { reconcileScoresJob, scorePhotoJob } from '../jobs/definitions/health.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { PlantPhotosRepository, type NewTag, type TagKey } from './plant-photos.repository.js';
import { toPlantPhotoDto } from './plant-responses.js';
import type { PlantPhotoDto } from './plants.dto.js';
import { PlantsRepository } from './plants.repository.js';
import { PlantsService } from './plants.service.js';

@Injectable()
export class PlantPhotosService {
  constructor(
    private readonly database: Database,
    private readonly repository: PlantPhotosRepository,
    private readonly plantsRepository: PlantsRepository,
    private readonly plantsService: PlantsService,
    private readonly jobQueue: JobQueue,
  ) {}

  async listPhotos(
    userId: string,
    plantId: string,
    page: PageRequest,
  ): Promise<Page<PlantPhotoDto>> {
    const plant = await this.plantsService.getPlant(userId, plantId);
    const rows = await this.repository.listTaggedPhotos(plant, page);
    const { items, nextCursor } = toPage(rows, page, ({ photo }) => ({
      time: photo.takenAt,
      id: photo.id,
    }));
    return { items: items.map(toPlantPhotoDto), nextCursor };
  }

  /** Repeating a box keeps its score. A changed box replaces the tag, which deletes the score. */
  tagPhoto(key: TagKey, box: Box): Promise<PlantPhotoDto> {
    return this.database.transaction(async (transaction) => {
      const { photo, plant } = await this.lockPhotoAndPlant(transaction, key);
      const existingTag = await this.repository.findTaggedPhoto(transaction, key);
      if (existingTag && isEqual(existingTag.box, box)) return toPlantPhotoDto(existingTag);

      if (existingTag) await this.deleteTag(transaction, key);
      await this.createTag(transaction, { plant, photo, box, isCarried: false });
      if (photo.source === 'camera') {
        await this.plantsRepository.updatePlant(transaction, plant, { untaggedSnapshotAt: null });
      }
      return toPlantPhotoDto({ photo, box, score: null, unscoredReason: null });
    });
  }

  async untagPhoto(key: TagKey): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const { photo, plant } = await this.lockPhotoAndPlant(transaction, key);
      await this.deleteTag(transaction, key);
      const isNewestUntagged =
        !plant.untaggedSnapshotAt || photo.takenAt > plant.untaggedSnapshotAt;
      if (photo.source === 'camera' && isNewestUntagged) {
        await this.plantsRepository.updatePlant(transaction, plant, {
          untaggedSnapshotAt: photo.takenAt,
        });
      }
    });
  }

  /** Inserts the tag unless it exists, and enqueues its scoring. */
  async createTag(transaction: Executor, tag: NewTag): Promise<void> {
    await this.repository.insertTag(transaction, tag);
    await this.jobQueue.enqueueJob(transaction, scorePhotoJob, {
      userId: tag.plant.userId,
      plantId: tag.plant.id,
      photoId: tag.photo.id,
    });
  }

  /** Locks in the order in which a zone's deletion does, so that the two cannot deadlock. */
  private async lockPhotoAndPlant(
    transaction: Executor,
    key: TagKey,
  ): Promise<{ photo: Photo; plant: Plant }> {
    const photo = await this.repository.lockPhoto(transaction, key);
    if (!photo) throw new NotFoundError('photo', key.photoId);
    const plant = await this.plantsService.lockPlant(transaction, key.userId, key.plantId);
    if (!plant) throw new NotFoundError('plant', key.plantId);
    return { photo, plant };
  }

  private async deleteTag(transaction: Executor, key: TagKey): Promise<void> {
    const { userId, plantId } = key;
    await this.jobQueue.enqueueJob(transaction, reconcileScoresJob, { userId, plantId });
    await this.repository.deleteTag(transaction, key);
  }
}
