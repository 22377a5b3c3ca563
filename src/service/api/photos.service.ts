import type { operations, Photo, PhotoDetail } from '@/types/api.generated';
import type { HttpClient, Page } from './HttpClient';

type PhotoListQuery = operations['listZonePhotos']['parameters']['query'];

interface PhotoUpload {
  id: string;
  zoneId: string;
  takenAt: string | undefined;
  file: Blob;
}

export function listZonePhotos(
  http: HttpClient,
  zoneId: string,
  query: PhotoListQuery,
): Promise<Page<Photo>> {
  return http.sendRequest('get', '/zones/{id}/photos', { path: { id: zoneId }, query });
}

export function getPhoto(http: HttpClient, id: string): Promise<PhotoDetail> {
  return http.sendRequest('get', '/photos/{id}', { path: { id } });
}

export function uploadPhoto(http: HttpClient, upload: PhotoUpload): Promise<Photo> {
  return http.sendRequest('post', '/photos', { form: { source: 'manual', ...upload } });
}

export function updatePhotoDate(
  http: HttpClient,
  id: string,
  takenAt: string,
): Promise<PhotoDetail> {
  return http.sendRequest('patch', '/photos/{id}', { path: { id }, body: { takenAt } });
}

export function deletePhoto(http: HttpClient, id: string): Promise<void> {
  return http.sendRequest('delete', '/photos/{id}', { path: { id } });
}
