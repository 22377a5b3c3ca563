import type { HealthScore, ScoreRequest, Weather } from '@/types/api.generated';
import type { Coordinates } from '../device/types';
import type { HttpClient } from './HttpClient';

const CHARTED_SCORE_COUNT = 365;

export function scorePlant(http: HttpClient, request: ScoreRequest): Promise<HealthScore> {
  return http.sendRequest('post', '/scores', { body: request });
}

/** Newest first. */
export async function listScores(http: HttpClient, plantId: string): Promise<HealthScore[]> {
  const page = await http.sendRequest('get', '/plants/{id}/scores', {
    path: { id: plantId },
    query: { limit: CHARTED_SCORE_COUNT },
  });
  return page.items;
}

export function getWeather(http: HttpClient, location: Coordinates): Promise<Weather> {
  return http.sendRequest('get', '/weather', { query: location });
}
