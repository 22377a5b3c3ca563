import type {
  Candidate,
  Identification,
  IdentifyRequest,
  Species,
  SpeciesMatch,
} from '@/types/api.generated';
import type { HttpClient } from './HttpClient';

const SEARCH_RESULT_COUNT = 20;
const SUGGESTION_COUNT = 12;

export type LightCategory = NonNullable<Species['lightNeed']>;

export async function searchSpecies(http: HttpClient, query: string): Promise<SpeciesMatch[]> {
  const page = await http.sendRequest('get', '/species', {
    query: { query, limit: SEARCH_RESULT_COUNT },
  });
  return page.items;
}

export async function suggestSpecies(http: HttpClient, light: LightCategory): Promise<Species[]> {
  const page = await http.sendRequest('get', '/species/suggestions', {
    query: { light, limit: SUGGESTION_COUNT },
  });
  return page.items;
}

export function identifyPlant(http: HttpClient, request: IdentifyRequest): Promise<Candidate[]> {
  return http.sendRequest('post', '/identify', { body: request });
}

export async function listIdentifications(
  http: HttpClient,
  photoId: string,
): Promise<Identification[]> {
  const page = await http.sendRequest('get', '/photos/{id}/identifications', {
    path: { id: photoId },
  });
  return page.items;
}

export function resolveIdentification(
  http: HttpClient,
  id: string,
  chosenIndex: number | null,
): Promise<Identification> {
  return http.sendRequest('patch', '/identifications/{id}', {
    path: { id },
    body: { chosenIndex },
  });
}
