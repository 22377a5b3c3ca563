import { beforeAll, describe, expect, it } from 'vitest';
import {
  createHandheldOffset,
  listScenePlants,
  renderScene,
  SCENE_LAYOUTS,
} from '../../dev/scene/index.js';
import { getBoxCenter } from '../../src/alignment/similarity-transform.js';
import { getCellIndex } from '../../src/heatmaps/brightness-grid.js';
import { computeHeatmaps, createSampledZone } from '../support/test-heatmaps.js';
import { useTestServer } from '../support/use-test-server.js';

const MELBOURNE = { lat: -37.81, lon: 144.96 };
const LOCAL_TIMES = [
  ...['08', '09', '11', '13', '15', '17', '18'].map((hour) => `2026-12-26T${hour}:00:00+11:00`),
  ...['2026-12-08', '2026-12-18', '2026-12-28', '2027-01-07'].map((day) => `${day}T12:30:00+11:00`),
];
const SCENES = LOCAL_TIMES.map((time, index) => ({
  layout: SCENE_LAYOUTS.backyard,
  location: MELBOURNE,
  takenAt: new Date(time),
  size: { width: 800, height: 600 },
  cameraOffset: createHandheldOffset(index),
}));

const server = useTestServer();

describe('handheld photos of a planted garden at eye level, over a sunny month', () => {
  let heatmap;

  beforeAll(async () => {
    const uploads = await Promise.all(
      SCENES.map(async (scene, index) => ({
        file: await renderScene(scene),
        takenAt: LOCAL_TIMES[index],
      })),
    );
    [heatmap] = (
      await computeHeatmaps(server, await createSampledZone(server, uploads, MELBOURNE))
    ).items;
  });

  it('is not a rough estimate', () => {
    expect(heatmap.roughEstimateReason).toBeNull();
  });

  it.each(['Apple', 'Sunflower', 'Rose'])(
    'puts the dark foliage of the %s in full sun',
    (commonName) => {
      const { box } = listScenePlants(SCENES.at(-1)).find(
        (plant) => plant.commonName === commonName,
      );

      expect(heatmap.categories[getCellIndex(getBoxCenter(box))]).toBe('full');
    },
  );
});
