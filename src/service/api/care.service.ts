import type { CareTask, CareTaskChanges, CareTaskPage, operations } from '@/types/api.generated';
import type { HttpClient } from './HttpClient';

export function listCareTasks(
  http: HttpClient,
  query: operations['listCareTasks']['parameters']['query'],
): Promise<CareTaskPage> {
  return http.sendRequest('get', '/care-tasks', { query });
}

export function updateCareTask(
  http: HttpClient,
  id: string,
  changes: CareTaskChanges,
): Promise<CareTask> {
  return http.sendRequest('patch', '/care-tasks/{id}', { path: { id }, body: changes });
}
