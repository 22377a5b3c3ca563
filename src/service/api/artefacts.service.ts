import type {
  Artefact,
  ComparisonAlignment,
  NewTimelapse,
  operations,
  Timelapse,
  TimelapseFrames,
} from '@/types/api.generated';
import type { HttpClient, Page } from './HttpClient';

export type FrameQuery = operations['listTimelapseFrames']['parameters']['query'];

export interface PhotoPair {
  beforePhotoId: string;
  afterPhotoId: string;
}

export function listArtefacts(
  http: HttpClient,
  zoneId: string,
  cursor?: string,
): Promise<Page<Artefact>> {
  return http.sendRequest('get', '/zones/{id}/artefacts', {
    path: { id: zoneId },
    query: { cursor },
  });
}

export function getArtefact(http: HttpClient, id: string): Promise<Artefact> {
  return http.sendRequest('get', '/artefacts/{id}', { path: { id } });
}

export function deleteArtefact(http: HttpClient, id: string): Promise<void> {
  return http.sendRequest('delete', '/artefacts/{id}', { path: { id } });
}

export function listTimelapseFrames(http: HttpClient, query: FrameQuery): Promise<TimelapseFrames> {
  return http.sendRequest('get', '/timelapses/frames', { query });
}

export function createTimelapse(http: HttpClient, timelapse: NewTimelapse): Promise<Timelapse> {
  return http.sendRequest('post', '/timelapses', { body: timelapse });
}

export function getTimelapse(http: HttpClient, id: string): Promise<Timelapse> {
  return http.sendRequest('get', '/timelapses/{id}', { path: { id } });
}

export function getComparisonAlignment(
  http: HttpClient,
  pair: PhotoPair,
): Promise<ComparisonAlignment> {
  return http.sendRequest('get', '/comparisons/alignment', { query: pair });
}

export function uploadComparison(http: HttpClient, pair: PhotoPair, file: Blob): Promise<Artefact> {
  return http.sendRequest('post', '/artefacts', { form: { ...pair, file } });
}
