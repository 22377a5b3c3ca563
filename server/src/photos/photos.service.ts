import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import { parseCaptureTime } from '../clock/local-time.js';
import { Database, type Executor } from '../database/database.js';
import type { Photo } from '../database/schema/photos.js';
import type { User } from '../database/schema/users.js';
import { NotFoundError } from '../http/api-error.js';
import type { MediaSizeQuery } from '../http/media-response.js';
import { toPage, type Page } from '../http/pagination.js';
import { ImagingService } from '../imaging/imaging.service.js';
import { reconcileScoresJob } from '../jobs/definitions/health.jobs.js';
import { alignPhotoJob, recomputeHeatmapsJob } from '../jobs/definitions/sunlight.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { MediaFilesService } from '../media-storage/media-files.service.js';
import { MediaStorage } from '../media-storage/media-storage.js';
import { ZonesService } from '../zones/zones.service.js';
import {
  toPhotoDto,
  type PhotoChanges,
  type PhotoDetailDto,
  type PhotoDto,
  type PhotoListQuery,
  type PhotoUpload,
  type TaggedPlant,
} from './photos.dto.js';
import { PhotosRepository } from './photos.repository.js';
import { resolveCaptureTime } from './resolve-capture-time.js';

type Owner = Pick<User, 'id' | 'timeZone'>;

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: Database,
    private readonly repository: PhotosRepository,
    private readonly zonesService: ZonesService,
    private readonly imaging: ImagingService,
    private readonly mediaFiles: MediaFilesService,
    private readonly storage: MediaStorage,
    private readonly jobQueue: JobQueue,
    private readonly clock: Clock,
  ) {}

  /** The ownership check of every route that takes a photo ID. */
  async getPhoto(userId: string, photoId: string): Promise<Photo> {
    const photo = await this.repository.findPhoto(userId, photoId);
    if (!photo) throw new NotFoundError('photo', photoId);
    return photo;
  }

  async getPhotoDetail(userId: string, photoId: string): Promise<PhotoDetailDto> {
    const photo = await this.getPhoto(userId, photoId);
    return {
      ...toPhotoDto(photo),
      plants: await this.repository.listTaggedPlants(this.database, photo),
    };
  }

  async readContent(
    userId: string,
    photoId: string,
    size: MediaSizeQuery['size'],
  ): Promise<Buffer> {
    const photo = await this.getPhoto(userId, photoId);
    return this.storage.readFile(size === 'full' ? photo.fileKey : photo.thumbnailKey);
  }

  async listPhotos(userId: string, zoneId: string, query: PhotoListQuery): Promise<Page<PhotoDto>> {
    const zone = await this.zonesService.getZone(userId, zoneId);
    const rows = await this.repository.listPhotos(zone, query);
    const page = toPage(rows, query, (photo) => ({ time: photo.takenAt, id: photo.id }));
    return { ...page, items: page.items.map(toPhotoDto) };
  }

  /** Idempotent on `upload.id`. `onInsert` runs in the transaction that inserts the row. */
  async createPhoto(
    owner: Owner,
    upload: PhotoUpload,
    bytes: Buffer,
    onInsert?: (transaction: Executor, photo: Photo) => Promise<void>,
  ): Promise<Photo> {
    const userId = owner.id;
    const { id = randomUUID(), zoneId, source } = upload;
    const existingPhoto = await this.repository.findPhoto(userId, id);
    if (existingPhoto) return existingPhoto;

    await this.zonesService.getZone(userId, zoneId);
    const { content, thumbnail, exifTime, ...measurements } =
      await this.imaging.normalizeImage(bytes);
    const now = this.clock.now();
    const captureTime = resolveCaptureTime({
      requestTime: upload.takenAt,
      exifTime,
      now,
      userTimeZone: owner.timeZone,
    });
    const values = { id, userId, zoneId, source, createdAt: now, ...captureTime, ...measurements };

    const insertedPhoto = await this.mediaFiles.storeFiles(
      { content, thumbnail, extension: 'jpg' },
      async (transaction, keys) => {
        const photo = await this.repository.insertPhoto(transaction, { ...values, ...keys });
        if (!photo) return undefined;
        await this.jobQueue.enqueueJob(transaction, alignPhotoJob, { userId, photoId: id });
        await onInsert?.(transaction, photo);
        return photo;
      },
    );
    // A concurrent retry of the same upload may have committed first.
    return insertedPhoto ?? this.getPhoto(userId, id);
  }

  async updatePhoto(owner: Owner, photoId: string, changes: PhotoChanges): Promise<PhotoDetailDto> {
    const photo = await this.getPhoto(owner.id, photoId);
    const captureTime = parseCaptureTime(changes.takenAt, owner.timeZone);
    await this.database.transaction(async (transaction) => {
      await this.repository.updatePhoto(transaction, photo, {
        ...captureTime,
        isDateEstimated: false,
      });
      const plants = await this.repository.listTaggedPlants(transaction, photo);
      await this.enqueueRecomputation(transaction, photo, plants);
    });
    return this.getPhotoDetail(owner.id, photoId);
  }

  async deletePhoto(userId: string, photoId: string): Promise<void> {
    const photo = await this.getPhoto(userId, photoId);
    await this.database.transaction(async (transaction) => {
      const plants = await this.repository.listTaggedPlants(transaction, photo);
      await this.repository.deletePhoto(transaction, photo);
      await this.enqueueRecomputation(transaction, photo, plants);
      await this.mediaFiles.enqueueFileDeletion(transaction);
    });
  }

  private async enqueueRecomputation(
    transaction: Executor,
    { userId, zoneId }: Photo,
    plants: TaggedPlant[],
  ): Promise<void> {
    await this.jobQueue.enqueueJob(transaction, recomputeHeatmapsJob, { userId, zoneId });
    for (const plant of plants) {
      await this.jobQueue.enqueueJob(transaction, reconcileScoresJob, {
        userId,
        plantId: plant.id,
      });
    }
  }
}
