import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../src/clock/durations.js';
import type { CameraTestServer } from './camera-test-server.js';
import { runDueJobs } from './run-jobs.js';
import {
  listOpenAlerts,
  listTasks,
  LOCATIONS,
  registerPushToken,
  runDailyCare,
} from './test-care.js';
import { readBody, type TestClient } from './test-client.js';
import { createTestJpeg } from './test-images.js';
import {
  createPlant,
  recordScores,
  tagPhoto,
  updatePlant,
  WHOLE_PHOTO_BOX,
} from './test-plants.js';
import { getTimelapse, requestTimelapse } from './test-timelapses.js';
import { runCapturesAt } from './use-camera-test-server.js';

const HEATMAP_SAMPLE_TIMES = [
  '2027-05-30T10:00:00Z',
  '2027-05-30T13:00:00Z',
  '2027-05-30T16:00:00Z',
];

export interface FullGarden {
  client: TestClient;
  zoneId: string;
  photoId: string;
  laterPhotoId: string;
  plantId: string;
  scoreId: string;
  identificationId: string;
  alertId: string;
  taskId: string;
  timelapseId: string;
  artefactId: string | null;
  linkId: string;
}

/** A new user who has used every feature. Needs `useCameraTestServer` with the fake analyser. */
export async function createFullGarden(server: CameraTestServer): Promise<FullGarden> {
  const captureTime = addMilliseconds(server.clock.now(), HOUR_MS).toISOString();
  const { client, zone, link } = await server.linkCamera({
    captureTime: captureTime.slice(11, 16),
  });
  const zoneId = zone.id;
  await readBody(client.http.patch(`/zones/${zoneId}`).send(LOCATIONS.london));
  await registerPushToken(client);

  const plant = await createPlant(client, { zoneId, speciesId: 'ocimum-basilicum' });
  const [{ id: scoreId, photoId }, { photoId: laterPhotoId }] = await recordScores(
    client,
    plant,
    [80, 35],
  );
  const dormantPlant = await updatePlant(client, await createPlant(client, { zoneId }), {
    status: 'dormant',
  });
  await tagPhoto(client, dormantPlant, { id: photoId });
  for (const takenAt of HEATMAP_SAMPLE_TIMES) await client.uploadPhoto({ zoneId, takenAt });
  const identification = { id: randomUUID(), photoId, box: WHOLE_PHOTO_BOX };
  await readBody(client.http.post('/identify').send(identification));
  await readBody(
    client.http
      .post('/artefacts')
      .field({ beforePhotoId: photoId, afterPhotoId: laterPhotoId })
      .attach('file', await createTestJpeg(), 'comparison.jpg'),
  );
  const timelapse = await requestTimelapse(client, { zoneId });
  await runDueJobs(server);
  await runCapturesAt(server, captureTime);
  await runDailyCare(server);

  return {
    client,
    zoneId,
    photoId,
    laterPhotoId,
    plantId: plant.id,
    scoreId,
    identificationId: identification.id,
    alertId: (await listOpenAlerts(client))[0].id,
    taskId: (await listTasks(client))[0].id,
    timelapseId: timelapse.id,
    artefactId: (await getTimelapse(client, timelapse.id)).artefactId,
    linkId: link.id,
  };
}
