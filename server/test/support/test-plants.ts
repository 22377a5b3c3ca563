import type { ValueProvider } from '@nestjs/common';
import { createJpegWithScore, FakeImageAnalyser } from '../../dev/fake-image-analyser.js';
import type { HealthScoreDto } from '../../src/health-scores/health-scores.dto.js';
import { ImageAnalyser } from '../../src/health-scores/image-analyser.js';
import type { Box } from '../../src/http/field-schemas.js';
import type { PhotoDto } from '../../src/photos/photos.dto.js';
import type {
  NewPlant,
  PlantChanges,
  PlantDetailDto,
  PlantPhotoDto,
} from '../../src/plants/plants.dto.js';
import type { NewZone } from '../../src/zones/zones.dto.js';
import { readBody, type TestClient, type UploadOptions, type ZoneDto } from './test-client.js';
import type { TestServer } from './test-server.js';

type PlantReference = Pick<PlantDetailDto, 'id' | 'zoneId'>;
type PhotoReference = Pick<PhotoDto, 'id'>;
type TaggedUploadOptions = Partial<UploadOptions> & { box?: Box };

export interface TestGarden {
  client: TestClient;
  zone: ZoneDto;
  plant: PlantDetailDto;
}

export const WHOLE_PHOTO_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };

export const FAKE_ANALYSER_OVERRIDE: ValueProvider = {
  provide: ImageAnalyser,
  useValue: new FakeImageAnalyser(),
};

/** Without `speciesId` or `commonName`, the plant has the free-text name "Fern" and no traits. */
export function createPlant(client: TestClient, fields: NewPlant): Promise<PlantDetailDto> {
  const defaults = fields.speciesId ? {} : { commonName: 'Fern' };
  return readBody(client.http.post('/plants').send({ ...defaults, ...fields }));
}

/** Signs in a new user, and creates a zone with one plant. */
export async function createGarden(
  server: TestServer,
  fields: { zone?: Partial<NewZone>; plant?: Partial<NewPlant> } = {},
): Promise<TestGarden> {
  const client = await server.signIn();
  const zone = await client.createZone(fields.zone);
  return { client, zone, plant: await createPlant(client, { zoneId: zone.id, ...fields.plant }) };
}

export function getPlant(client: TestClient, plant: PlantReference): Promise<PlantDetailDto> {
  return readBody(client.http.get(`/plants/${plant.id}`));
}

export function updatePlant(
  client: TestClient,
  plant: PlantReference,
  changes: PlantChanges,
): Promise<PlantDetailDto> {
  return readBody(client.http.patch(`/plants/${plant.id}`).send(changes));
}

export function tagPhoto(
  client: TestClient,
  plant: PlantReference,
  photo: PhotoReference,
  box = WHOLE_PHOTO_BOX,
): Promise<PlantPhotoDto> {
  return readBody(client.http.put(`/plants/${plant.id}/photos/${photo.id}`).send({ box }));
}

export async function uploadTaggedPhoto(
  client: TestClient,
  plant: PlantReference,
  { box, ...upload }: TaggedUploadOptions = {},
): Promise<PlantPhotoDto> {
  const photo = await client.uploadPhoto({ zoneId: plant.zoneId, ...upload });
  return tagPhoto(client, plant, photo, box);
}

export function scorePhoto(
  client: TestClient,
  plant: PlantReference,
  photo: PhotoReference,
): Promise<HealthScoreDto> {
  return readBody(client.http.post('/scores').send({ plantId: plant.id, photoId: photo.id }));
}

export async function uploadScoredPhoto(
  client: TestClient,
  plant: PlantReference,
  options: TaggedUploadOptions = {},
): Promise<HealthScoreDto> {
  return scorePhoto(client, plant, await uploadTaggedPhoto(client, plant, options));
}

/** Newest first. */
export function listScores(client: TestClient, plant: PlantReference): Promise<HealthScoreDto[]> {
  return client.listItems(`/plants/${plant.id}/scores`);
}

/** Newest first. */
export function listPlantPhotos(
  client: TestClient,
  plant: PlantReference,
): Promise<PlantPhotoDto[]> {
  return client.listItems(`/plants/${plant.id}/photos`);
}

/** Needs `FAKE_ANALYSER_OVERRIDE`. `takenAt` defaults to the server's current time. */
export async function recordScore(
  client: TestClient,
  plant: PlantReference,
  score: number,
  takenAt?: string,
): Promise<HealthScoreDto> {
  return uploadScoredPhoto(client, plant, { file: await createJpegWithScore(score), takenAt });
}

/** Needs `FAKE_ANALYSER_OVERRIDE`. The photos are 1 ms apart, from the server's current time. */
export async function recordScores(
  client: TestClient,
  plant: PlantReference,
  scores: number[],
): Promise<HealthScoreDto[]> {
  const records: HealthScoreDto[] = [];
  for (const score of scores) {
    const previous = records.at(-1);
    const takenAt = previous && new Date(Date.parse(previous.takenAt) + 1).toISOString();
    records.push(await recordScore(client, plant, score, takenAt));
  }
  return records;
}
