import type { z } from 'zod';
import type { ArtefactDto } from '../../src/artefacts/artefacts.dto.js';
import { addMilliseconds, DAY_MS } from '../../src/clock/durations.js';
import type { PhotoDto } from '../../src/photos/photos.dto.js';
import type {
  FrameQuery,
  newTimelapseSchema,
  TimelapseDto,
  TimelapseFramesDto,
} from '../../src/timelapses/timelapses.dto.js';
import { readBody, type TestClient } from './test-client.js';

const SERIES_START = new Date('2026-06-01T12:00:00Z');

export type TimelapseSettings = Partial<z.input<typeof newTimelapseSchema>> & { zoneId: string };

export interface PhotoSeries {
  zoneId: string;
  photos: PhotoDto[];
}

export interface TimelapseResult {
  artefact: ArtefactDto;
  video: Buffer;
}

/** Creates a zone with one photo a day from 2026-06-01. */
export async function uploadDailySeries(client: TestClient, files: Buffer[]): Promise<PhotoSeries> {
  const { id: zoneId } = await client.createZone();
  const photos: PhotoDto[] = [];
  for (const [index, file] of files.entries()) {
    const takenAt = addMilliseconds(SERIES_START, index * DAY_MS).toISOString();
    photos.push(await client.uploadPhoto({ zoneId, file, takenAt }));
  }
  return { zoneId, photos };
}

export function getFrames(
  client: TestClient,
  query: Partial<FrameQuery>,
): Promise<TimelapseFramesDto> {
  return readBody(client.http.get('/timelapses/frames').query(query));
}

export function requestTimelapse(
  client: TestClient,
  settings: TimelapseSettings,
): Promise<TimelapseDto> {
  return readBody(client.http.post('/timelapses').send({ fps: 5, ...settings }));
}

export function getTimelapse(client: TestClient, timelapseId: string): Promise<TimelapseDto> {
  return readBody(client.http.get(`/timelapses/${timelapseId}`));
}

export async function downloadTimelapse(
  client: TestClient,
  timelapseId: string,
): Promise<TimelapseResult> {
  const { artefactId } = await getTimelapse(client, timelapseId);
  return {
    artefact: await readBody(client.http.get(`/artefacts/${artefactId}`)),
    video: await readBody(client.http.get(`/artefacts/${artefactId}/content`)),
  };
}
