import { range } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { createHandheldOffset } from '../../dev/scene/index.js';
import { IDENTITY_TRANSFORM } from '../../src/alignment/similarity-transform.js';
import { HeatmapsService } from '../../src/heatmaps/heatmaps.service.js';
import { renderAutoExposed, SYNTHETIC_YARDS } from '../support/synthetic-yards.js';
import { computeHeatmaps, createSampledZone } from '../support/test-heatmaps.js';
import { createPlant, tagPhoto, updatePlant } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const LOCATION = { lat: 45, lon: 0 };
const JULY = new Date('2026-07-15T00:20:00Z');
const OPEN_LAWN_BOX = { x: 0.4, y: 0.2, width: 0.08, height: 0.1 };
const FENCE_CORNER_BOX = { x: 0.02, y: 0.87, width: 0.08, height: 0.1 };

const server = useTestServer();

async function photographYard(hour, { day = 15, cameraOffset, source } = {}) {
  const takenAt = new Date(Date.UTC(2026, 6, day, hour));
  const size = { width: 640, height: 480 };
  const file = await renderAutoExposed({
    layout: SYNTHETIC_YARDS.fenced,
    location: LOCATION,
    size,
    takenAt,
    cameraOffset,
  });
  return { file, source, takenAt: takenAt.toISOString() };
}

describe('a fixed camera', () => {
  it('says after three camera days that it has seen one time of day', async () => {
    const uploads = await Promise.all(
      [1, 2, 3].map((day) => photographYard(12, { day, source: 'camera' })),
    );

    const { items } = await computeHeatmaps(
      server,
      await createSampledZone(server, uploads, LOCATION),
    );

    expect(items).toMatchObject([{ sampleCount: 3, roughEstimateReason: 'one_time_of_day' }]);
  });
});

describe('handheld photos of a fenced yard, followed by another view', () => {
  let sampledZone, shiftedPhoto, latestSample, otherViewPhoto;

  beforeAll(async () => {
    const uploads = await Promise.all([
      photographYard(12, { cameraOffset: { ...IDENTITY_TRANSFORM, translateX: 0.125 } }),
      photographYard(19),
      { takenAt: '2026-07-16T12:00:00Z' },
      ...range(5, 18, 2).map((hour) =>
        photographYard(hour, { cameraOffset: createHandheldOffset(hour) }),
      ),
    ]);
    sampledZone = await createSampledZone(server, uploads, LOCATION);
    [shiftedPhoto, latestSample, otherViewPhoto] = sampledZone.photos;
  });

  async function getHeatmap() {
    return (await computeHeatmaps(server, sampledZone)).items[0];
  }

  async function createTaggedPlant(speciesId, box, photo = latestSample) {
    const plant = await createPlant(sampledZone.client, { zoneId: sampledZone.zone.id, speciesId });
    await tagPhoto(sampledZone.client, plant, photo, box);
    return plant;
  }

  async function findOnHeatmap(plant) {
    return (await getHeatmap()).plants.find(({ id }) => id === plant.id);
  }

  async function getLightCategory(plant, date) {
    await getHeatmap();
    const categories = await server.app
      .get(HeatmapsService)
      .getPlantLightCategories(server.database, [plant.id], date);
    return categories.get(plant.id);
  }

  function setCover(coverPhotoId) {
    return sampledZone.client.http
      .patch(`/zones/${sampledZone.zone.id}`)
      .send({ coverPhotoId })
      .expect(200);
  }

  it('samples only the yard', async () => {
    expect(await getHeatmap()).toMatchObject({ sampleCount: 9, isRoughEstimate: false });
  });

  it('lays the grid over the latest sample when the cover shows another view', async () => {
    expect((await getHeatmap()).backgroundPhoto).toEqual({
      id: latestSample.id,
      width: 640,
      height: 480,
    });
  });

  it('lays the grid over a chosen cover of the same view', async ({ onTestFinished }) => {
    onTestFinished(() => setCover(null));

    await setCover(shiftedPhoto.id);

    expect((await getHeatmap()).backgroundPhoto.id).toBe(shiftedPhoto.id);
  });

  it.each([
    ['solanum-lycopersicum', 'full', false, OPEN_LAWN_BOX],
    ['solanum-lycopersicum', 'shade', true, FENCE_CORNER_BOX],
    ['hosta', 'full', true, OPEN_LAWN_BOX],
    ['hosta', 'shade', false, FENCE_CORNER_BOX],
  ])(
    'reports %s in light category %s with isInWrongLight %s',
    async (speciesId, category, isInWrongLight, box) => {
      const plant = await createTaggedPlant(speciesId, box);

      expect(await findOnHeatmap(plant)).toMatchObject({ category, isInWrongLight });
    },
  );

  it('moves a tag from a shifted photo to its cell on the background', async () => {
    const plant = await createTaggedPlant('rosa', OPEN_LAWN_BOX, shiftedPhoto);

    expect((await findOnHeatmap(plant)).cellIndex).toBe(10);
  });

  it('omits a plant that is tagged only in another view', async () => {
    const plant = await createTaggedPlant('rosa', OPEN_LAWN_BOX, otherViewPhoto);

    expect(await findOnHeatmap(plant)).toBeUndefined();
  });

  it('omits an archived plant', async () => {
    const plant = await createTaggedPlant('rosa', OPEN_LAWN_BOX);

    await updatePlant(sampledZone.client, plant, { status: 'archived' });

    expect(await findOnHeatmap(plant)).toBeUndefined();
  });

  it("gives care tasks the light of a plant's cell", async () => {
    const plant = await createTaggedPlant('rosa', FENCE_CORNER_BOX);

    expect(await getLightCategory(plant, JULY)).toBe('shade');
  });

  it("gives care tasks the zone's light for a plant without a cell", async () => {
    const plant = await createTaggedPlant('rosa', FENCE_CORNER_BOX, otherViewPhoto);

    expect(await getLightCategory(plant, JULY)).toBe('full');
  });

  it('gives care tasks no light for a season without a heatmap', async () => {
    const plant = await createTaggedPlant('rosa', OPEN_LAWN_BOX);

    expect(await getLightCategory(plant, new Date('2026-12-15'))).toBeUndefined();
  });
});
