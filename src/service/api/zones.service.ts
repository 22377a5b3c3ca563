import type {
  NewZone,
  ZoneHeatmaps,
  Zone,
  ZoneChanges,
  ZoneDeletionImpact,
} from '@/types/api.generated';
import type { HttpClient } from './HttpClient';
import { listAllItems } from './listAllItems';

export function listZones(http: HttpClient): Promise<Zone[]> {
  return listAllItems((cursor) => http.sendRequest('get', '/zones', { query: { cursor } }));
}

export function createZone(http: HttpClient, zone: NewZone): Promise<Zone> {
  return http.sendRequest('post', '/zones', { body: zone });
}

export function updateZone(http: HttpClient, id: string, changes: ZoneChanges): Promise<Zone> {
  return http.sendRequest('patch', '/zones/{id}', { path: { id }, body: changes });
}

export function getDeletionImpact(http: HttpClient, id: string): Promise<ZoneDeletionImpact> {
  return http.sendRequest('get', '/zones/{id}/deletion-impact', { path: { id } });
}

export function deleteZone(http: HttpClient, id: string): Promise<void> {
  return http.sendRequest('delete', '/zones/{id}', { path: { id } });
}

export function getHeatmaps(http: HttpClient, id: string): Promise<ZoneHeatmaps> {
  return http.sendRequest('get', '/zones/{id}/heatmaps', { path: { id } });
}
