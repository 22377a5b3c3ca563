import type {
  Box,
  NewPlant,
  Plant,
  PlantChanges,
  PlantDetail,
  PlantPhoto,
} from '@/types/api.generated';
import type { HttpClient, Page } from './HttpClient';
import { listAllItems } from './listAllItems';

const HISTORY_PAGE_SIZE = 10;

export function listZonePlants(http: HttpClient, zoneId: string): Promise<Plant[]> {
  return listAllItems((cursor) =>
    http.sendRequest('get', '/zones/{id}/plants', { path: { id: zoneId }, query: { cursor } }),
  );
}

export function getPlant(http: HttpClient, id: string): Promise<PlantDetail> {
  return http.sendRequest('get', '/plants/{id}', { path: { id } });
}

export function createPlant(http: HttpClient, plant: NewPlant): Promise<PlantDetail> {
  return http.sendRequest('post', '/plants', { body: plant });
}

export function updatePlant(
  http: HttpClient,
  id: string,
  changes: PlantChanges,
): Promise<PlantDetail> {
  return http.sendRequest('patch', '/plants/{id}', { path: { id }, body: changes });
}

export function deletePlant(http: HttpClient, id: string): Promise<void> {
  return http.sendRequest('delete', '/plants/{id}', { path: { id } });
}

export function listPlantPhotos(
  http: HttpClient,
  id: string,
  cursor?: string,
): Promise<Page<PlantPhoto>> {
  return http.sendRequest('get', '/plants/{id}/photos', {
    path: { id },
    query: { cursor, limit: HISTORY_PAGE_SIZE },
  });
}

export function tagPlant(
  http: HttpClient,
  id: string,
  photoId: string,
  box: Box,
): Promise<PlantPhoto> {
  return http.sendRequest('put', '/plants/{id}/photos/{photoId}', {
    path: { id, photoId },
    body: { box },
  });
}

export function untagPlant(http: HttpClient, id: string, photoId: string): Promise<void> {
  return http.sendRequest('delete', '/plants/{id}/photos/{photoId}', { path: { id, photoId } });
}
