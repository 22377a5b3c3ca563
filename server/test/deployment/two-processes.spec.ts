import { range } from 'es-toolkit';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startProductionBuild } from '../support/production-build.js';
import { createEmailAddress, TestClient } from '../support/test-client.js';
import { TestBucket } from '../support/test-bucket.js';
import { TestEnvironment } from '../support/test-environment.js';
import { createPlant, listPlantPhotos, tagPhoto, WHOLE_PHOTO_BOX } from '../support/test-plants.js';
import { requestTimelapse } from '../support/test-timelapses.js';
import { probeVideo } from '../support/video-frames.js';
import { waitForTimelapse } from '../support/wait-for-timelapse.js';

const bucket = await new TestBucket().create();
const environment = await new TestEnvironment().start();
// Both start at once on an empty database, so their migrations overlap.
const serverProcesses = range(2).map(() =>
  startProductionBuild({ ...environment.getSettings(), ...bucket.settings }),
);
let firstUrl: string;
let secondUrl: string;

/** One session, as a client of each process. */
async function signInOnBoth() {
  const first = await environment.signInByEmail(firstUrl);
  const second = first.connectTo(secondUrl);
  return { first, second, zoneId: (await second.createZone()).id };
}

function requestCode(url: string, email: string) {
  return supertest(url).post('/auth/codes').send({ email });
}

beforeAll(async () => {
  [firstUrl, secondUrl] = await Promise.all(
    serverProcesses.map((serverProcess) => serverProcess.waitForUrl()),
  );
});

afterAll(async () => {
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.kill()));
  await environment.stop();
  await bucket.delete();
});

it('accepts on one process a code that the other mailed', async () => {
  const email = createEmailAddress();
  await requestCode(firstUrl, email);

  const client = await TestClient.signIn(secondUrl, {
    email,
    code: environment.smtpServer.getLatestCode(email),
  });

  expect(client.user.email).toBe(email);
});

it('shares rate limits', async () => {
  const email = createEmailAddress();
  await Promise.all(range(5).map(() => requestCode(firstUrl, email).expect(204)));

  expect((await requestCode(secondUrl, email)).status).toBe(429);
});

it('stores once a photo that is uploaded to both at the same time', async () => {
  const { first, second, zoneId } = await signInOnBoth();
  const id = crypto.randomUUID();

  await Promise.all([first.uploadPhoto({ id, zoneId }), second.uploadPhoto({ id, zoneId })]);

  expect(await first.listItems(`/zones/${zoneId}/photos`)).toMatchObject([{ id }]);
});

it('alternates from an upload through identification to a tagged plant', async () => {
  const { first, second, zoneId } = await signInOnBoth();

  const photo = await first.uploadPhoto({ zoneId });
  await second.http.post('/identify').send({ photoId: photo.id, box: WHOLE_PHOTO_BOX }).expect(201);
  const plant = await createPlant(first, { zoneId, speciesId: 'rosa' });
  await tagPhoto(second, plant, photo);

  expect(await listPlantPhotos(first, plant)).toMatchObject([{ id: photo.id }]);
});

it('serves from both a timelapse of photos that each stored', async () => {
  const { first, second, zoneId } = await signInOnBoth();
  await first.uploadPhoto({ zoneId });
  await second.uploadPhoto({ zoneId });

  const { id } = await requestTimelapse(first, { zoneId });

  const results = await Promise.all([waitForTimelapse(first, id), waitForTimelapse(second, id)]);
  expect(results.map(({ video }) => probeVideo(video).nb_frames)).toEqual(['2', '2']);
});

it("removes a deleted account's objects, whichever process stored them", async () => {
  const { first, second, zoneId } = await signInOnBoth();
  const expectedKeys = await bucket.listKeys();
  await first.uploadPhoto({ zoneId });
  expect(await bucket.listKeys()).toHaveLength(expectedKeys.length + 2);

  await second.http.delete('/me').expect(204);

  await expect.poll(() => bucket.listKeys(), { timeout: 60_000 }).toEqual(expectedKeys);
});
