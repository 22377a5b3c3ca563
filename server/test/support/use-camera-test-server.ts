import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { FrameRenderer } from '../../dev/ring/mock-frames.js';
import type { CameraLinkDto, CameraLinkPage } from '../../src/camera/camera.dto.js';
import { cameraAccounts, unclaimedCameraAccounts } from '../../src/database/schema/camera.js';
import { enqueueDueCapturesJob } from '../../src/jobs/definitions/camera.jobs.js';
import type { PhotoDto } from '../../src/photos/photos.dto.js';
import { CameraTestServer, type LinkedCamera } from './camera-test-server.js';
import { runScheduledJob } from './run-jobs.js';
import { readBody, type TestClient } from './test-client.js';
import { createTestJpeg } from './test-images.js';
import type { TestServerOptions } from './test-server.js';

/** Each test starts at 2027-06-01T08:00Z with no Ring accounts, because the jobs scan all of them. */
export function useCameraTestServer(
  options?: TestServerOptions,
  renderFrame: FrameRenderer = () => createTestJpeg(),
): CameraTestServer {
  const server = new CameraTestServer(renderFrame);
  beforeAll(async () => {
    await server.start(options);
  });
  beforeEach(async () => {
    server.clock.setTime('2027-06-01T08:00Z');
    await server.database.delete(cameraAccounts);
    await server.database.delete(unclaimedCameraAccounts);
  });
  afterAll(() => server.stop());
  return server;
}

/** Runs the every-minute scheduler, and the jobs that follow from it, at each of `times`. */
export async function runCapturesAt(
  server: CameraTestServer,
  ...times: (string | Date)[]
): Promise<void> {
  for (const time of times) {
    server.clock.setTime(time);
    await runScheduledJob(server, enqueueDueCapturesJob);
  }
}

export function getLinkPage(client: TestClient): Promise<CameraLinkPage> {
  return readBody(client.http.get('/camera/links'));
}

export async function findLink({ client, link }: LinkedCamera): Promise<CameraLinkDto | undefined> {
  return (await getLinkPage(client)).items.find(({ id }) => id === link.id);
}

export function listZonePhotos({ client, zone }: LinkedCamera): Promise<PhotoDto[]> {
  return client.listItems(`/zones/${zone.id}/photos?order=asc`);
}
