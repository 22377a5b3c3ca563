import type { Alert, AlertPage, operations } from '@/types/api.generated';
import type { HttpClient } from './HttpClient';

export function listAlerts(
  http: HttpClient,
  query: operations['listAlerts']['parameters']['query'],
): Promise<AlertPage> {
  return http.sendRequest('get', '/alerts', { query });
}

export function updateAlert(http: HttpClient, id: string, state: Alert['state']): Promise<Alert> {
  return http.sendRequest('patch', '/alerts/{id}', { path: { id }, body: { state } });
}
