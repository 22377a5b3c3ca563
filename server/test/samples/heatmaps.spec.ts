import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { readPhotoSeries } from '../support/photo-series.js';
import { computeHeatmaps, createSampledZone } from '../support/test-heatmaps.js';
import { useTestServer } from '../support/use-test-server.js';

const LAWN_LOCATION = { lat: 42.24, lon: -71.81 };
const LAWN_CROP = { left: 560, top: 400, width: 400, height: 210 };
const OPEN_LAWN_CELLS = [28, 29, 35, 36, 37];

const server = useTestServer();

async function computeHeatmap(files, location) {
  const sampledZone = await createSampledZone(
    server,
    files.map((file) => ({ file })),
    location,
  );
  return (await computeHeatmaps(server, sampledZone)).items[0];
}

describe.each([
  ['with a location', LAWN_LOCATION],
  ['without a location', undefined],
])('a sunny day on a real lawn, %s', (_description, location) => {
  let heatmap;

  beforeAll(async () => {
    heatmap = await computeHeatmap(await readPhotoSeries('lawn-summer-day'), location);
    console.info(
      'Open lawn, sun hours:',
      OPEN_LAWN_CELLS.map((index) => heatmap.sunHours[index]),
    );
  });

  it.each(OPEN_LAWN_CELLS)('puts cell %i of the open lawn in full sun', (cellIndex) => {
    expect(heatmap.categories[cellIndex]).toBe('full');
  });

  it.each([1, 22])('leaves out the lamp-lit frame of hour %i', (hour) => {
    expect(heatmap.coveredHours).not.toContain(hour);
  });

  it('is not a rough estimate', () => {
    expect(heatmap.roughEstimateReason).toBeNull();
  });
});

describe('other real series', () => {
  it('puts at least 44 cells of a crop that shows only lawn in full sun', async () => {
    const files = await readPhotoSeries('lawn-summer-day');
    const crops = await Promise.all(
      files.map((file) => sharp(file).extract(LAWN_CROP).keepExif().toBuffer()),
    );

    const { categories } = await computeHeatmap(crops, LAWN_LOCATION);

    const fullSunCount = categories.filter((category) => category === 'full').length;
    console.info(`Lawn crop: ${fullSunCount} of 48 cells in full sun`);
    expect(fullSunCount).toBeGreaterThanOrEqual(44);
  });

  it('marks overcast days as a rough estimate', async () => {
    const heatmap = await computeHeatmap(
      await readPhotoSeries('lawn-overcast-days'),
      LAWN_LOCATION,
    );

    expect(heatmap).toMatchObject({ isRoughEstimate: true, roughEstimateReason: 'no_shadows' });
  });
});
