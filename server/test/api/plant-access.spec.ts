import { beforeAll, describe, expect, it } from 'vitest';
import {
  createGarden,
  FAKE_ANALYSER_OVERRIDE,
  recordScore,
  WHOLE_PHOTO_BOX,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });

async function createAccount() {
  const { client, zone, plant } = await createGarden(server);
  const { photoId } = await recordScore(client, plant, 80);
  return { http: client.http, zoneId: zone.id, plantId: plant.id, photoId };
}

describe('a second user', () => {
  const tag = { box: WHOLE_PHOTO_BOX };
  let owner: Awaited<ReturnType<typeof createAccount>>;
  let other: typeof owner;

  beforeAll(async () => {
    owner = await createAccount();
    other = await createAccount();
  });

  it.each([
    ["listing the owner's plants", () => other.http.get(`/zones/${owner.zoneId}/plants`)],
    ["reading the owner's plant", () => other.http.get(`/plants/${owner.plantId}`)],
    ['reading its photos', () => other.http.get(`/plants/${owner.plantId}/photos`)],
    ['reading its scores', () => other.http.get(`/plants/${owner.plantId}/scores`)],
    ['editing it', () => other.http.patch(`/plants/${owner.plantId}`).send({ nickname: 'Mine' })],
    ['deleting it', () => other.http.delete(`/plants/${owner.plantId}`)],
    [
      'reusing its id',
      () =>
        other.http
          .post('/plants')
          .send({ id: owner.plantId, zoneId: other.zoneId, commonName: 'Fern' }),
    ],
    [
      'tagging it',
      () => other.http.put(`/plants/${owner.plantId}/photos/${other.photoId}`).send(tag),
    ],
    ['untagging it', () => other.http.delete(`/plants/${owner.plantId}/photos/${owner.photoId}`)],
    [
      'scoring it',
      () => other.http.post('/scores').send({ plantId: owner.plantId, photoId: owner.photoId }),
    ],
    [
      "planting in the owner's zone",
      () => other.http.post('/plants').send({ zoneId: owner.zoneId, commonName: 'Fern' }),
    ],
    [
      "moving a plant to the owner's zone",
      () => other.http.patch(`/plants/${other.plantId}`).send({ zoneId: owner.zoneId }),
    ],
    [
      "tagging the owner's photo",
      () => other.http.put(`/plants/${other.plantId}/photos/${owner.photoId}`).send(tag),
    ],
    [
      "scoring the owner's photo",
      () => other.http.post('/scores').send({ plantId: other.plantId, photoId: owner.photoId }),
    ],
  ])('gets 404 for %s', async (_description, sendRequest) => {
    const response = await sendRequest();

    expect(response.body).toMatchObject({
      statusCode: 404,
      code: expect.stringMatching(/^(zone|plant|photo)_not_found$/),
    });
  });
});
