import type { Location } from '../../src/heatmaps/daylight.js';
import type { ZoneHeatmaps } from '../../src/heatmaps/heatmaps.dto.js';
import type { PhotoDto } from '../../src/photos/photos.dto.js';
import { runDueJobs } from './run-jobs.js';
import { readBody, type TestClient, type UploadOptions, type ZoneDto } from './test-client.js';
import type { TestServer } from './test-server.js';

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
