import { range } from 'es-toolkit';
import type { SceneOptions } from '../../dev/scene/index.js';
import { addMilliseconds, HOUR_MS } from '../../src/clock/durations.js';
import { getSunAltitudeDeg, type Location } from '../../src/heatmaps/daylight.js';
import type { ZoneHeatmaps } from '../../src/heatmaps/heatmaps.dto.js';
import { getLightCategory } from '../../src/heatmaps/light-category.js';
import type { PhotoDto } from '../../src/photos/photos.dto.js';
import { runDueJobs } from './run-jobs.js';
import { computeTrueSunHours, renderAutoExposed } from './synthetic-yards.js';
import { readBody, type TestClient, type UploadOptions, type ZoneDto } from './test-client.js';
import type { TestServer } from './test-server.js';

const YARD_PHOTO_SIZE = { width: 640, height: 480 };

export type SampleUpload = Omit<UploadOptions, 'zoneId'>;

export interface SampledZone {
  client: TestClient;
  zone: ZoneDto;
  photos: PhotoDto[];
}

/** Uploads the photos, in order, to a new user's zone. No job has run when it returns. */
export async function createSampledZone(
  server: TestServer,
  uploads: SampleUpload[],
  location?: Location,
): Promise<SampledZone> {
  const client = await server.signIn();
  const zone = await client.createZone(location);
  const photos: PhotoDto[] = [];
  for (const upload of uploads)
    photos.push(await client.uploadPhoto({ ...upload, zoneId: zone.id }));
  return { client, zone, photos };
}

/** Runs the due jobs, then reads the zone's heatmaps. */
export async function computeHeatmaps(
  server: TestServer,
  { client, zone }: SampledZone,
): Promise<ZoneHeatmaps> {
  await runDueJobs(server);
  return readBody(client.http.get(`/zones/${zone.id}/heatmaps`));
}

/** Photographs a yard hourly for a day from `takenAt`, and counts the cells in the true category. */
export async function countCorrectCells(server: TestServer, scene: SceneOptions): Promise<number> {
  const times = range(24)
    .map((hour) => addMilliseconds(scene.takenAt, hour * HOUR_MS))
    .filter((takenAt) => getSunAltitudeDeg({ takenAt, utcOffsetMinutes: 0 }, scene.location) > 0);
  const uploads = await Promise.all(
    times.map(async (takenAt) => ({
      takenAt: takenAt.toISOString(),
      file: await renderAutoExposed({ ...scene, takenAt, size: YARD_PHOTO_SIZE }),
    })),
  );
  const { items } = await computeHeatmaps(
    server,
    await createSampledZone(server, uploads, scene.location),
  );
  const expectedCategories = (await computeTrueSunHours(scene)).map(getLightCategory);
  return items[0].categories.filter((category, index) => category === expectedCategories[index])
    .length;
}
