import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { uploadAndIdentify } from '../support/identify-photo.js';
import { startProductionBuild } from '../support/production-build.js';
import { TestEnvironment } from '../support/test-environment.js';
import { createTestJpeg, readImageFixture } from '../support/test-images.js';
import { requestTimelapse, uploadDailySeries } from '../support/test-timelapses.js';
import { probeVideo } from '../support/video-frames.js';
import { waitForTimelapse } from '../support/wait-for-timelapse.js';

const environment = await new TestEnvironment().start();
const serverProcess = startProductionBuild(environment.getSettings());
const jpeg = await createTestJpeg();
let url: string;

async function signInWithZone() {
  const client = await environment.signInByEmail(url);
  return { client, zoneId: (await client.createZone({ lat: 51.5, lon: 0 })).id };
}

beforeAll(async () => {
  url = await serverProcess.waitForUrl();
});

afterAll(async () => {
  await serverProcess.kill();
  await environment.stop();
});

it('is healthy after starting on an empty database', async () => {
  expect((await supertest(url).get('/health')).body).toEqual({ status: 'ok' });
});

it.each([{}, { email: 'gardener@example.com' }])('refuses the test login %j', async (body) => {
  const response = await supertest(url).post('/auth/session').send(body);

  expect(response.body).toMatchObject({ statusCode: 401, code: 'credentials_required' });
});

it('signs in by email', async () => {
  const client = await environment.signInByEmail(url, 'ann@example.com');

  expect((await client.http.get('/me')).body.email).toBe('ann@example.com');
});

it.each([
  ['JPEG', jpeg],
  ['HEIC', await readImageFixture('green-display-p3.heic')],
])('stores a %s photo', async (_format, file) => {
  const { client, zoneId } = await signInWithZone();

  const photo = await client.uploadPhoto({ zoneId, file });

  expect((await client.http.get(`/photos/${photo.id}/content`)).type).toBe('image/jpeg');
});

it('identifies a photo with the bundled model', async () => {
  const { client, zoneId } = await signInWithZone();
  const id = crypto.randomUUID();

  const candidates = await uploadAndIdentify(client, { id, zoneId });

  expect(await client.listItems(`/photos/${id}/identifications`)).toMatchObject([{ candidates }]);
});

it('searches the bundled catalogue', async () => {
  const { client } = await signInWithZone();

  expect(await client.listItems('/species?query=tomato&limit=1')).toMatchObject([
    { id: 'solanum-lycopersicum' },
  ]);
});

it('computes a heatmap in its worker threads', async () => {
  const { client, zoneId } = await signInWithZone();

  await Promise.all(
    ['08', '10', '12', '14', '16'].map((hour) =>
      client.uploadPhoto({ zoneId, takenAt: `2026-06-01T${hour}:00:00Z` }),
    ),
  );

  await expect
    .poll(() => client.listItems(`/zones/${zoneId}/heatmaps`), { timeout: 90_000 })
    .toMatchObject([{ season: 'summer' }]);
});

it('exports a timelapse with date stamps', async () => {
  const client = await environment.signInByEmail(url);
  const { zoneId } = await uploadDailySeries(client, [jpeg, jpeg, jpeg]);

  const { id } = await requestTimelapse(client, { zoneId, showDate: true });

  const { video } = await waitForTimelapse(client, id);
  expect(probeVideo(video)).toMatchObject({ codec_name: 'h264', nb_frames: '3' });
});
