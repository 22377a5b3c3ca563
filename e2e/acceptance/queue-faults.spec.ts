import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { FAULTS, FaultyPhone } from '../support/FaultyPhone';
import { expect, test } from '../support/fixtures';
import { createImage } from '../support/images';
import { getServerUrl } from '../support/servers';

const SEED = 20270108;
const STEP_COUNT = 1100;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 14, arbitrary: fc.constant('addPhoto') },
    { weight: 3, arbitrary: fc.constant('deletePhoto') },
    { weight: 2, arbitrary: fc.constant('addPlant') },
    { weight: 1, arbitrary: fc.constant('restartApp') },
  ),
  /** Small values pick a photo that may still be in the queue. */
  distanceFromNewest: fc.integer({ min: 1, max: 12 }),
  pauseMs: fc.integer({ min: 0, max: 50 }),
});
const faultArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant(null) },
  fc.constantFrom(...FAULTS),
);

/** Applies the steps to the phone, and returns what the server must hold afterwards. */
async function applySteps(phone, zoneId, steps) {
  const expected = { photoIds: [], plantIds: [] };
  const actions = {
    async addPhoto() {
      const photoId = randomUUID();
      await phone.engine.outbox.addPhoto('file:///capture', {
        kind: 'uploadPhoto',
        zoneId,
        photoId,
        takenAt: '2026-06-01T12:00:00Z',
        dateSource: 'request',
        width: 16,
        height: 12,
      });
      expected.photoIds.push(photoId);
    },
    async deletePhoto({ distanceFromNewest }) {
      const [photoId = randomUUID()] = expected.photoIds.splice(-distanceFromNewest, 1);
      await phone.engine.outbox.deletePhoto(zoneId, photoId);
    },
    async addPlant() {
      const plantId = randomUUID();
      await phone.engine.queue.enqueueRequest({
        kind: 'createPlant',
        zoneId,
        plantId,
        speciesId: null,
        commonName: 'Fern',
      });
      expected.plantIds.push(plantId);
    },
    restartApp: () => phone.restartApp(),
  };
  await phone.restartApp();
  for (const step of steps) {
    await actions[step.action](step);
    await phone.runQueue(step.pauseMs);
  }
  await phone.drainQueue();
  return expected;
}

async function listIds(api, path, cursor = '') {
  const { items, nextCursor } = await api.sendRequest('GET', `${path}?limit=500${cursor}`);
  return [
    ...items.map(({ id }) => id),
    ...(nextCursor ? await listIds(api, path, `&cursor=${nextCursor}`) : []),
  ].sort();
}

// Its uploads would delay the other tests' jobs on their server.
test.use({ baseURL: getServerUrl('realModel') });
test.afterEach(({ api }) => api.sendRequest('DELETE', '/me'));

test('no photo is lost, duplicated or reordered in over 1,000 operations with faults', async ({
  api,
  baseURL,
}) => {
  test.setTimeout(900_000);
  const zone = await api.createZone();
  const faults = fc
    .sample(faultArbitrary, { seed: SEED, numRuns: 3 * STEP_COUNT, unbiased: true })
    .values();
  const phone = new FaultyPhone({
    baseUrl: baseURL,
    token: api.token,
    jpeg: await createImage({ width: 16, height: 12 }),
    faults,
  });

  const expected = await applySteps(
    phone,
    zone.id,
    fc.sample(stepArbitrary, { seed: SEED, numRuns: STEP_COUNT, unbiased: true }),
  );

  expect({
    photoIds: await listIds(api, `/zones/${zone.id}/photos`),
    plantIds: await listIds(api, `/zones/${zone.id}/plants`),
    uploadOrder: [...phone.storedPhotoIds].filter((id) => expected.photoIds.includes(id)),
    leftOnPhone: [...phone.keyValueStore.valueByKey, ...phone.documentStore.textByPath],
  }).toEqual({
    photoIds: expected.photoIds.toSorted(),
    plantIds: expected.plantIds.toSorted(),
    uploadOrder: expected.photoIds,
    leftOnPhone: [],
  });
});
