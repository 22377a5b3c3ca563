import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { FakePlantClassifier } from '../../dev/fake-plant-classifier.js';
import { PlantClassifier } from '../../src/plant-model/plant-classifier.js';
import { uploadAndIdentify } from '../support/identify-photo.js';
import type { TestClient } from '../support/test-client.js';
import { createTestJpeg } from '../support/test-images.js';
import { WHOLE_PHOTO_BOX } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const classifier = new FakePlantClassifier();
const server = useTestServer({ overrides: [{ provide: PlantClassifier, useValue: classifier }] });

let client: TestClient;
let zoneId: string;
let photoId: string;

beforeEach(async () => {
  classifier.predictions = [
    { scientificName: 'Solanum lycopersicum', confidence: 0.6 },
    { scientificName: 'Rosa', confidence: 0.25 },
    { scientificName: 'Hosta', confidence: 0.1 },
  ];
  client = await server.signIn();
  zoneId = (await client.createZone()).id;
  photoId = (await client.uploadPhoto({ zoneId })).id;
});

function sendIdentify(fields = {}, sender = client) {
  return sender.http.post('/identify').send({ photoId, box: WHOLE_PHOTO_BOX, ...fields });
}

async function createIdentification() {
  const id = randomUUID();
  await sendIdentify({ id }).expect(201);
  return id;
}

function listIdentifications() {
  return client.listItems(`/photos/${photoId}/identifications`);
}

describe('POST /identify', () => {
  it('returns the confident candidates with their catalogue names', async () => {
    const response = await sendIdentify();

    expect(response.body).toEqual([
      {
        name: 'Tomato',
        scientificName: 'Solanum lycopersicum',
        confidence: 0.6,
        speciesId: 'solanum-lycopersicum',
      },
      { name: 'Rose', scientificName: 'Rosa', confidence: 0.25, speciesId: 'rosa' },
    ]);
  });

  it('returns no candidates when every confidence is under 20%', async () => {
    classifier.predictions = [{ scientificName: 'Rosa', confidence: 0.19 }];

    const response = await sendIdentify();

    expect(response.body).toEqual([]);
  });

  it('crops the displayed top left of a photo with EXIF orientation 6', async () => {
    // Orientation 6 displays the stored bottom left at the top left.
    const whitePatch = await createTestJpeg({ width: 160, height: 120, color: 'white' });
    const file = await sharp(await createTestJpeg({ width: 320, height: 240, color: 'black' }))
      .composite([{ input: whitePatch, gravity: 'southwest' }])
      .withMetadata({ orientation: 6 })
      .toBuffer();

    await uploadAndIdentify(client, { zoneId, file }, { x: 0, y: 0, width: 0.25, height: 0.25 });

    expect(classifier.lastImage).toEqual({
      width: 60,
      height: 80,
      data: Buffer.alloc(60 * 80 * 3, 255),
    });
  });

  it.each([
    ['outside the photo', { x: 0.8, width: 0.3 }, 'must lie inside the photo'],
    ['with a negative origin', { x: -0.1 }, 'box.x'],
    ['of zero width', { width: 0 }, 'box.width'],
  ])('rejects a box %s', async (_description, boxFields, expectedMessage) => {
    const response = await sendIdentify({ box: { ...WHOLE_PHOTO_BOX, ...boxFields } });

    expect(response.body).toEqual({
      statusCode: 400,
      code: 'validation_failed',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('keeps the photo after a rejected box', async () => {
    await sendIdentify({ box: { ...WHOLE_PHOTO_BOX, height: 0 } }).expect(400);

    expect(await client.listItems(`/zones/${zoneId}/photos`)).toMatchObject([{ id: photoId }]);
  });

  it('answers a repeated ID with the stored candidates', async () => {
    const id = await createIdentification();
    classifier.predictions = [];

    const response = await sendIdentify({ id });

    expect(response.body).toMatchObject([{ name: 'Tomato' }, { name: 'Rose' }]);
  });

  it('stores one identification for concurrent requests with one ID', async () => {
    const id = randomUUID();

    await Promise.all([sendIdentify({ id }).expect(201), sendIdentify({ id }).expect(201)]);

    expect(await listIdentifications()).toMatchObject([{ id }]);
  });

  it("does not identify another user's photo", async () => {
    const response = await sendIdentify({}, await server.signIn());

    expect(response.body).toMatchObject({ statusCode: 404, code: 'photo_not_found' });
  });

  it("does not return another user's candidates for their identification ID", async () => {
    const id = await createIdentification();
    const otherClient = await server.signIn();
    const otherPhoto = await otherClient.uploadPhoto({
      zoneId: (await otherClient.createZone()).id,
    });

    const response = await sendIdentify({ id, photoId: otherPhoto.id }, otherClient);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'identification_not_found' });
  });
});

describe('GET /photos/:id/identifications', () => {
  it('lists a new identification as unresolved, with its box', async () => {
    const box = { x: 0.1, y: 0.2, width: 0.3, height: 0.4 };

    await sendIdentify({ box });

    expect(await listIdentifications()).toMatchObject([
      {
        photoId,
        box,
        candidates: [{ name: 'Tomato' }, { name: 'Rose' }],
        chosenIndex: null,
        isResolved: false,
      },
    ]);
  });

  it('puts the older identification on the second page', async () => {
    server.clock.setTime('2026-06-01T10:00:00Z');
    const olderId = await createIdentification();
    server.clock.setTime('2026-06-01T11:00:00Z');
    await createIdentification();
    const path = `/photos/${photoId}/identifications?limit=1`;

    const { nextCursor } = (await client.http.get(path)).body;

    expect(await client.listItems(`${path}&cursor=${nextCursor}`)).toMatchObject([{ id: olderId }]);
  });

  it("does not list another user's photo", async () => {
    const otherClient = await server.signIn();

    const response = await otherClient.http.get(`/photos/${photoId}/identifications`);

    expect(response.status).toBe(404);
  });
});

describe('PATCH /identifications/:id', () => {
  it.each([0, 1, null])('resolves the identification with chosenIndex %s', async (chosenIndex) => {
    const id = await createIdentification();

    await client.http.patch(`/identifications/${id}`).send({ chosenIndex });

    expect(await listIdentifications()).toMatchObject([{ chosenIndex, isResolved: true }]);
  });

  it.each([
    [2, 'chosen_index_out_of_range'],
    [1e12, 'chosen_index_out_of_range'],
    [-1, 'validation_failed'],
    [0.5, 'validation_failed'],
    [undefined, 'validation_failed'],
  ])('rejects chosenIndex %s of two candidates', async (chosenIndex, expectedCode) => {
    const id = await createIdentification();

    const response = await client.http.patch(`/identifications/${id}`).send({ chosenIndex });

    expect(response.body.code).toBe(expectedCode);
  });

  it("does not change another user's identification", async () => {
    const id = await createIdentification();
    const otherClient = await server.signIn();

    await otherClient.http.patch(`/identifications/${id}`).send({ chosenIndex: 0 }).expect(404);

    expect(await listIdentifications()).toMatchObject([{ isResolved: false }]);
  });

  it('does not find an identification whose photo was deleted', async () => {
    const id = await createIdentification();
    await client.http.delete(`/photos/${photoId}`);

    const response = await client.http.patch(`/identifications/${id}`).send({ chosenIndex: 0 });

    expect(response.status).toBe(404);
  });
});
