import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readBody } from '../support/test-client.js';
import {
  createGarden,
  createPlant,
  FAKE_ANALYSER_OVERRIDE,
  getPlant,
  listScores,
  recordScore,
  recordScores,
  updatePlant,
  uploadTaggedPhoto,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const TOMATO = 'solanum-lycopersicum';

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });

describe('POST /plants', () => {
  it('takes the names and needs of the species', async () => {
    const { plant } = await createGarden(server, { plant: { speciesId: TOMATO } });

    expect(plant).toMatchObject({
      commonName: 'Tomato',
      scientificName: 'Solanum lycopersicum',
      lightNeed: 'full',
      frostHardy: false,
      overrides: { lightNeed: null, waterNeed: null, frostHardy: null },
      species: { family: 'Solanaceae' },
    });
  });

  it('creates an active plant without history from a free-text name', async () => {
    const { plant } = await createGarden(server, { plant: { commonName: " Gran's <b>fern " } });

    expect(plant).toMatchObject({
      commonName: "Gran's <b>fern",
      species: null,
      frostHardy: null,
      status: 'active',
      latestScore: null,
      latestPhoto: null,
      openAlertCount: 0,
    });
  });

  it('keeps a commonName that is sent with the species', async () => {
    const { plant } = await createGarden(server, {
      plant: { speciesId: 'brassica-oleracea', commonName: 'Kale' },
    });

    expect(plant).toMatchObject({ commonName: 'Kale', scientificName: 'Brassica oleracea' });
  });

  it('creates one plant from concurrent requests with one id', async () => {
    const client = await server.signIn();
    const zone = await client.createZone();
    const fields = { id: randomUUID(), zoneId: zone.id };

    await Promise.all([createPlant(client, fields), createPlant(client, fields)]);

    expect(await client.listItems(`/zones/${zone.id}/plants`)).toHaveLength(1);
  });

  it('keeps later edits when the request is replayed', async () => {
    const { client, zone, plant } = await createGarden(server);
    await updatePlant(client, plant, { nickname: 'Fernando' });

    const replayedPlant = await createPlant(client, { id: plant.id, zoneId: zone.id });

    expect(replayedPlant.nickname).toBe('Fernando');
  });

  it.each([
    [{}, 'validation_failed'],
    [{ commonName: '  ' }, 'validation_failed'],
    [{ commonName: 'a\0b' }, 'validation_failed'],
    [{ commonName: 'Fern', nickname: 'a'.repeat(41) }, 'validation_failed'],
    [{ commonName: 'Fern', waterNeed: 'daily' }, 'validation_failed'],
    [{ speciesId: 'a\0b' }, 'validation_failed'],
    [{ speciesId: 'no-such-species' }, 'species_not_found'],
  ])('refuses %j with %s', async (fields, expectedCode) => {
    const { client, zone } = await createGarden(server);

    const response = await client.http.post('/plants').send({ zoneId: zone.id, ...fields });

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('GET /plants/:id', () => {
  it('has the score of the newest photo, not of the last upload', async () => {
    const { client, plant } = await createGarden(server);
    await recordScore(client, plant, 55, '2026-06-08T12:00:00Z');
    await recordScore(client, plant, 80, '2026-06-01T12:00:00Z');

    const { latestScore } = await getPlant(client, plant);

    expect(latestScore).toEqual({ score: 55, band: 'warning' });
  });

  it('has the newest photo with its box', async () => {
    const { client, plant } = await createGarden(server);
    const box = { x: 0, y: 0.2, width: 0.5, height: 0.6 };
    const photo = await uploadTaggedPhoto(client, plant, { takenAt: '2026-06-08T12:00:00Z', box });
    await uploadTaggedPhoto(client, plant, { takenAt: '2026-06-01T12:00:00Z' });

    const { latestPhoto } = await getPlant(client, plant);

    expect(latestPhoto).toEqual({ id: photo.id, width: 320, height: 240, box });
  });

  it('counts open alerts', async () => {
    const { client, plant } = await createGarden(server);

    await recordScore(client, plant, 35);

    expect(await getPlant(client, plant)).toMatchObject({ openAlertCount: 1 });
  });

  it("has its zone's name and location", async () => {
    const { plant } = await createGarden(server, { zone: { name: 'Herbs', lat: 0, lon: 32.5 } });

    expect(plant).toMatchObject({ zoneName: 'Herbs', location: { lat: 0, lon: 32.5 } });
  });
});

describe('GET /zones/:id/plants', () => {
  it.each(['dormant', 'archived'] as const)('includes a plant that is %s', async (status) => {
    const { client, zone, plant } = await createGarden(server);

    await updatePlant(client, plant, { status });

    expect(await client.listItems(`/zones/${zone.id}/plants`)).toMatchObject([{ status }]);
  });

  it('continues from a cursor in order of creation', async () => {
    const { client, zone } = await createGarden(server);
    server.clock.advanceTime(1000);
    await createPlant(client, { zoneId: zone.id, commonName: 'Mint' });
    const path = `/zones/${zone.id}/plants?limit=1`;

    const { nextCursor } = await readBody<{ nextCursor: string }>(client.http.get(path));

    expect(await client.listItems(`${path}&cursor=${nextCursor}`)).toMatchObject([
      { commonName: 'Mint' },
    ]);
  });
});

describe('PATCH /plants/:id', () => {
  it.each([
    [{}, { commonName: 'Cherry tomato', nickname: 'Tom' }],
    [
      { nickname: ' ', notes: 'Sown in March' },
      { nickname: null, notes: 'Sown in March' },
    ],
    [{ commonName: 'Plum tomato' }, { commonName: 'Plum tomato', speciesId: TOMATO }],
    [{ speciesId: TOMATO }, { commonName: 'Cherry tomato' }],
    [{ speciesId: 'rosa' }, { commonName: 'Rose', scientificName: 'Rosa', frostHardy: true }],
    [{ speciesId: null }, { commonName: 'Cherry tomato', scientificName: null, species: null }],
    [
      { speciesId: null, commonName: 'Seedling' },
      { commonName: 'Seedling', lightNeed: null },
    ],
    [{ frostHardy: true }, { frostHardy: true, overrides: { frostHardy: true, lightNeed: null } }],
  ])('applies %j', async (changes, expectedFields) => {
    const { client, plant } = await createGarden(server, {
      plant: { speciesId: TOMATO, commonName: 'Cherry tomato', nickname: 'Tom' },
    });

    expect(await updatePlant(client, plant, changes)).toMatchObject(expectedFields);
  });

  it("restores the species' trait when an override is cleared", async () => {
    const { client, plant } = await createGarden(server, {
      plant: { speciesId: TOMATO, lightNeed: 'shade' },
    });

    const updatedPlant = await updatePlant(client, plant, { lightNeed: null });

    expect(updatedPlant).toMatchObject({ lightNeed: 'full', overrides: { lightNeed: null } });
  });

  it('moves a plant to another zone with its history', async () => {
    const { client, plant } = await createGarden(server);
    await recordScore(client, plant, 80);
    const patio = await client.createZone({ name: 'Patio' });

    await updatePlant(client, plant, { zoneId: patio.id });

    expect(await client.listItems(`/zones/${patio.id}/plants`)).toMatchObject([
      { zoneName: 'Patio', latestScore: { score: 80 } },
    ]);
  });

  it.each(['dormant', 'archived'] as const)(
    'keeps the scores of a plant that was %s',
    async (status) => {
      const { client, plant } = await createGarden(server);
      await recordScores(client, plant, [80, 75]);

      await updatePlant(client, plant, { status });
      await updatePlant(client, plant, { status: 'active' });

      expect(await listScores(client, plant)).toMatchObject([{ score: 75 }, { score: 80 }]);
    },
  );
});

describe('a zone that a plant has left', () => {
  async function createMovedPlant() {
    const garden = await createGarden(server);
    await recordScore(garden.client, garden.plant, 80);
    const patio = await garden.client.createZone({ name: 'Patio' });
    await updatePlant(garden.client, garden.plant, { zoneId: patio.id });
    return garden;
  }

  it('warns before deletion that the plant would lose photos', async () => {
    const { client, zone } = await createMovedPlant();

    const impact = await readBody(client.http.get(`/zones/${zone.id}/deletion-impact`));

    expect(impact).toMatchObject({ plantCount: 0, movedPlantCount: 1 });
  });

  it('takes its photos but not the plant when deleted', async () => {
    const { client, zone, plant } = await createMovedPlant();

    await client.http.delete(`/zones/${zone.id}`).expect(204);

    expect(await getPlant(client, plant)).toMatchObject({ latestPhoto: null, latestScore: null });
  });
});

describe('DELETE /plants/:id', () => {
  it('removes the plant from its photos and keeps the photos', async () => {
    const { client, plant } = await createGarden(server);
    const { photoId } = await recordScore(client, plant, 35);

    await client.http.delete(`/plants/${plant.id}`).expect(204);

    expect(await readBody(client.http.get(`/photos/${photoId}`))).toMatchObject({ plants: [] });
  });
});
