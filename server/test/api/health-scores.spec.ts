import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { FakeImageAnalyser } from '../../dev/fake-image-analyser.js';
import { ImageAnalyser } from '../../src/health-scores/image-analyser.js';
import { runDueJobs } from '../support/run-jobs.js';
import { createTestJpeg } from '../support/test-images.js';
import {
  createGarden,
  listPlantPhotos,
  listScores,
  recordScore,
  scorePhoto,
  tagPhoto,
  updatePlant,
  uploadScoredPhoto,
  uploadTaggedPhoto,
  type TestGarden,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const MINNEAPOLIS = { lat: 44.98, lon: -93.27 };
const PHOENIX = { lat: 33.45, lon: -112.07 };
const BASIL = { speciesId: 'ocimum-basilicum' };
const JANUARY = '2026-01-20T18:00:00Z';
const JULY = '2026-07-20T18:00:00Z';
const SMALLER_BOX = { x: 0, y: 0, width: 0.5, height: 0.5 };
const DEAD_PLANT_ANALYSIS = { colour: 0, leafCondition: 0, greenFraction: 0 };

const analyser = new FakeImageAnalyser();
const analyseImage = vi.spyOn(analyser, 'analyseImage');
const server = useTestServer({ overrides: [{ provide: ImageAnalyser, useValue: analyser }] });

function requestScore({ client, plant }: TestGarden, photo: { id: string }, id?: string) {
  return client.http.post('/scores').send({ id, plantId: plant.id, photoId: photo.id });
}

describe('POST /scores', () => {
  it('returns the score with its band, factors and levels', async () => {
    const { client, plant } = await createGarden(server);

    expect(await recordScore(client, plant, 55)).toMatchObject({
      score: 55,
      band: 'warning',
      colour: 0.5,
      leafCondition: 0.5,
      growth: 0.5,
      weatherStress: 0,
      levels: {
        colour: 'fair',
        leafCondition: 'fair',
        growth: 'unknown',
        weatherStress: 'unknown',
      },
    });
  });

  it('returns the stored score when repeated', async () => {
    const { client, plant } = await createGarden(server);
    const score = await recordScore(client, plant, 80);

    expect(await scorePhoto(client, plant, { id: score.photoId })).toEqual(score);
  });

  it('answers concurrent requests with one score', async () => {
    const { client, plant } = await createGarden(server);
    const photo = await uploadTaggedPhoto(client, plant);

    const scores = await Promise.all(
      Array.from({ length: 25 }, () => scorePhoto(client, plant, photo)),
    );

    expect(new Set(scores.map((score) => score.id)).size).toBe(1);
  });

  it("refuses the id of another photo's score", async () => {
    const garden = await createGarden(server);
    const id = randomUUID();
    await requestScore(garden, await uploadTaggedPhoto(garden.client, garden.plant), id).expect(
      201,
    );

    const response = await requestScore(
      garden,
      await uploadTaggedPhoto(garden.client, garden.plant),
      id,
    );

    expect(response.body).toMatchObject({ statusCode: 409, code: 'score_id_in_use' });
  });

  it('refuses a photo in which the plant is not tagged', async () => {
    const garden = await createGarden(server);
    const photo = await garden.client.uploadPhoto({ zoneId: garden.zone.id });

    const response = await requestScore(garden, photo);

    expect(response.body).toMatchObject({ statusCode: 422, code: 'photo_not_tagged' });
  });

  it.each(['dormant', 'archived'] as const)('refuses a plant that is %s', async (status) => {
    const garden = await createGarden(server);
    await updatePlant(garden.client, garden.plant, { status });

    const response = await requestScore(
      garden,
      await uploadTaggedPhoto(garden.client, garden.plant),
    );

    expect(response.body).toMatchObject({ statusCode: 422, code: 'plant_not_active' });
  });

  it('scores a refused photo once the plant is active again', async () => {
    const { client, plant } = await createGarden(server);
    await updatePlant(client, plant, { status: 'dormant' });
    const photo = await uploadTaggedPhoto(client, plant);
    await runDueJobs(server);
    await updatePlant(client, plant, { status: 'active' });

    await scorePhoto(client, plant, photo);

    expect(await listPlantPhotos(client, plant)).toMatchObject([
      { score: { score: 85 }, unscoredReason: null },
    ]);
  });

  it('records why a dim night photo has no score', async () => {
    const { client, plant } = await createGarden(server, { zone: MINNEAPOLIS });
    const file = await createTestJpeg({ color: '#284018' });
    await uploadTaggedPhoto(client, plant, { file, takenAt: '2026-07-20T23:30:00-05:00' });

    await runDueJobs(server);

    expect(await listPlantPhotos(client, plant)).toMatchObject([
      { score: null, unscoredReason: 'photo_too_dark' },
    ]);
  });
});

describe('a changed box', () => {
  it('is scored again', async () => {
    const { client, plant } = await createGarden(server);
    const photo = await uploadTaggedPhoto(client, plant);
    await runDueJobs(server);
    analyseImage.mockResolvedValueOnce(DEAD_PLANT_ANALYSIS);

    await tagPhoto(client, plant, photo, SMALLER_BOX);
    await runDueJobs(server);

    expect(await listScores(client, plant)).toMatchObject([{ score: 20 }]);
  });

  it('discards an analysis of the old box that was in progress', async () => {
    const { client, plant } = await createGarden(server);
    const photo = await uploadTaggedPhoto(client, plant);
    analyseImage.mockImplementationOnce(async () => {
      await tagPhoto(client, plant, photo, SMALLER_BOX);
      return DEAD_PLANT_ANALYSIS;
    });

    expect(await scorePhoto(client, plant, photo)).toMatchObject({ score: 85 });
  });
});

describe('growth', () => {
  function recordGreenFraction({ client, plant }: TestGarden, date: string, greenFraction: number) {
    analyseImage.mockResolvedValueOnce({ colour: 1, leafCondition: 1, greenFraction });
    return uploadScoredPhoto(client, plant, { takenAt: `${date}T12:00:00Z` });
  }

  async function createGrowingPlant() {
    const garden = await createGarden(server);
    const first = await recordGreenFraction(garden, '2026-06-01', 0.25);
    const last = await recordGreenFraction(garden, '2026-06-15', 0.375);
    return { ...garden, first, last };
  }

  it('compares a photo with the previous one', async () => {
    const { last } = await createGrowingPlant();

    expect(last).toMatchObject({ growth: 0.75, score: 95, levels: { growth: 'growing' } });
  });

  it('updates the score that follows an older import', async () => {
    const garden = await createGrowingPlant();

    await recordGreenFraction(garden, '2026-06-08', 0.375);

    expect(await listScores(garden.client, garden.plant)).toMatchObject([
      { growth: 0.5, score: 90 },
      { growth: 0.75 },
      { growth: 0.5 },
    ]);
  });

  it('updates the score that follows a deleted photo', async () => {
    const { client, plant, first } = await createGrowingPlant();

    await client.http.delete(`/photos/${first.photoId}`).expect(204);
    await runDueJobs(server);

    expect(await listScores(client, plant)).toMatchObject([{ growth: 0.5, score: 90 }]);
  });

  it('follows the new order after a photo is re-dated', async () => {
    const { client, plant, first } = await createGrowingPlant();

    await client.http.patch(`/photos/${first.photoId}`).send({ takenAt: JULY }).expect(200);
    await runDueJobs(server);

    expect(await listScores(client, plant)).toMatchObject([
      { id: first.id, score: 87 },
      { score: 90 },
    ]);
  });
});

describe('weather stress', () => {
  it.each([
    ['basil in a Minneapolis January', MINNEAPOLIS, BASIL, JANUARY, 'high'],
    ['basil in a Minneapolis July', MINNEAPOLIS, BASIL, JULY, 'low'],
    [
      'basil that the user calls hardy',
      MINNEAPOLIS,
      { ...BASIL, frostHardy: true },
      '2026-04-05T18:00:00Z',
      'low',
    ],
    ['lettuce in a Phoenix July', PHOENIX, { speciesId: 'lactuca-sativa' }, JULY, 'high'],
    ['a zone at sea', { lat: 0, lon: -30 }, BASIL, JULY, 'unknown'],
  ])('is rated for %s', async (_description, zone, plantFields, takenAt, expectedLevel) => {
    const { client, plant } = await createGarden(server, { zone, plant: plantFields });

    const { levels } = await uploadScoredPhoto(client, plant, { takenAt });

    expect(levels.weatherStress).toBe(expectedLevel);
  });

  it('follows a corrected date', async () => {
    const { client, plant } = await createGarden(server, { zone: MINNEAPOLIS, plant: BASIL });
    const { photoId } = await recordScore(client, plant, 80, JULY);

    await client.http.patch(`/photos/${photoId}`).send({ takenAt: JANUARY }).expect(200);
    await runDueJobs(server);

    expect(await listScores(client, plant)).toMatchObject([{ weatherStress: 1, score: 70 }]);
  });
});
