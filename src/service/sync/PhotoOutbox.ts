import { formatIsoWithOffset } from '@/utils/dates';
import { AppError } from '../AppError';
import type { FileStore } from '../device/types';
import type { OperationQueue } from './OperationQueue';
import { concernsPhoto, filterByKind, type RequestOfKind } from './operations';

/** HEIC files get it too; the server and the image views go by content. */
const FILE_EXTENSION = '.jpg';
const UNKNOWN_ZONE_ID = '00000000-0000-0000-0000-000000000000';

export type UploadRequest = RequestOfKind<'uploadPhoto'>;

/** Keeps the file of each unsent photo consistent with its queued operation. */
export class PhotoOutbox {
  constructor(
    private readonly queue: OperationQueue,
    private readonly fileStore: FileStore,
    private readonly directoryPath: string,
  ) {}

  async addPhoto(sourceUri: string, request: UploadRequest): Promise<void> {
    try {
      await this.fileStore.importFile(sourceUri, this.getPath(request.photoId));
      await this.queue.enqueueRequest(request);
    } catch (cause) {
      await this.deleteFile(request.photoId);
      throw new AppError('device_storage_full', `photo ${request.photoId} could not be stored`, {
        cause,
      });
    }
  }

  /** Cancels the photo's operations, and deletes it on the server if it may be there. */
  async deletePhoto(zoneId: string, photoId: string): Promise<void> {
    const removed = await this.queue.removeOperations(({ request }) =>
      concernsPhoto(request, photoId),
    );
    const isOnlyLocal = filterByKind(removed, 'uploadPhoto').some(
      ({ wasAttempted }) => !wasAttempted,
    );
    await this.deleteFile(photoId);
    if (!isOnlyLocal) await this.queue.enqueueRequest({ kind: 'deletePhoto', zoneId, photoId });
  }

  async cancelZone(zoneId: string): Promise<void> {
    const removed = await this.queue.removeOperations(({ request }) => request.zoneId === zoneId);
    for (const { request } of filterByKind(removed, 'uploadPhoto'))
      await this.deleteFile(request.photoId);
  }

  /** Queues each file whose operation was lost as a failed upload, so the user can choose its zone. */
  async recoverOrphanedFiles(): Promise<void> {
    const files = await this.fileStore.listFiles(this.directoryPath);
    await this.queue.loadOperations();
    const uploads = filterByKind(this.queue.getOperations(), 'uploadPhoto');
    const queuedPhotoIds = new Set(uploads.map(({ request }) => request.photoId));
    for (const file of files) {
      const photoId = file.name.replace(FILE_EXTENSION, '');
      if (queuedPhotoIds.has(photoId)) continue;
      const takenAt = formatIsoWithOffset(new Date(file.modifiedAtMs));
      await this.queue.enqueueRequest(
        {
          kind: 'uploadPhoto',
          zoneId: UNKNOWN_ZONE_ID,
          photoId,
          takenAt,
          dateSource: 'none',
          width: 0,
          height: 0,
        },
        'zone_not_found',
      );
    }
  }

  findUri(photoId: string): Promise<string | null> {
    return this.fileStore.findUri(this.getPath(photoId));
  }

  async createUploadPart(photoId: string): Promise<Blob> {
    const uri = await this.findUri(photoId);
    if (!uri) throw new AppError('file_missing', `the file of photo ${photoId} is missing`);
    return this.fileStore.createUploadPart(uri);
  }

  deleteFile(photoId: string): Promise<void> {
    return this.fileStore.deleteFile(this.getPath(photoId));
  }

  private getPath(photoId: string): string {
    return `${this.directoryPath}/${photoId}${FILE_EXTENSION}`;
  }
}
