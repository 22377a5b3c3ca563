import type { Photo } from '@/types/api.generated';
import { filterByKind, type Operation } from '../sync/operations';
import type { UploadRequest } from '../sync/PhotoOutbox';

export type UploadState = 'pending' | 'uploading' | 'done' | 'failed';

export interface ZonePhoto extends Omit<Photo, 'brightness'> {
  uploadState: UploadState;
}

function toZonePhoto({ request, state }: Operation<UploadRequest>): ZonePhoto {
  const { photoId, zoneId, takenAt, dateSource, width, height } = request;
  return {
    id: photoId,
    zoneId,
    takenAt,
    width,
    height,
    isDateEstimated: dateSource === 'none',
    source: 'manual',
    uploadState: state === 'sending' ? 'uploading' : state,
  };
}

/** Applies the queue's uploads and deletions to the server's list. Newest first. */
export function mergeQueuedPhotos(
  zoneId: string,
  serverPhotos: Photo[],
  operations: readonly Operation[],
): ZonePhoto[] {
  const photoById = new Map<string, ZonePhoto>();
  for (const upload of filterByKind(operations, 'uploadPhoto')) {
    if (upload.request.zoneId === zoneId)
      photoById.set(upload.request.photoId, toZonePhoto(upload));
  }
  for (const photo of serverPhotos) photoById.set(photo.id, { ...photo, uploadState: 'done' });
  for (const { request } of filterByKind(operations, 'deletePhoto'))
    photoById.delete(request.photoId);
  return [...photoById.values()]
    .map((photo) => ({ photo, takenAtMs: Date.parse(photo.takenAt) }))
    .sort((left, right) => right.takenAtMs - left.takenAtMs)
    .map(({ photo }) => photo);
}
