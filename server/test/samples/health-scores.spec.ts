import { parse } from 'csv-parse/sync';
import { median, memoize } from 'es-toolkit';
import { readdir, readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/clock/calendar-dates.js';
import { computeHealthScore } from '../../src/health-scores/health-score-formula.js';
import { ImageAnalyser } from '../../src/health-scores/image-analyser.js';
import type { Box } from '../../src/http/field-schemas.js';
import { createRenditions } from '../../src/imaging/renditions.js';
import { SpeciesService } from '../../src/species/species.service.js';
import type { Species } from '../../src/species/species.dto.js';
import {
  createRetake,
  LEAF_TINTS,
  recolourLeaves,
  RETAKE_NAMES,
  type RetakeName,
} from '../support/photo-variants.js';
import {
  readPlantPhoto,
  readPlantPhotoManifest,
  type PlantPhotoRow,
  ORNAMENTAL_CATEGORIES,
} from '../support/plant-photos.js';
import { runDueJobs } from '../support/run-jobs.js';
import { getSamplePath } from '../support/sample-data.js';
import {
  createGarden,
  listPlantPhotos,
  listScores,
  uploadTaggedPhoto,
  WHOLE_PHOTO_BOX,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const BROWN_PHOTOS_URL = new URL('../../../ml/plant_model/brown_photos.csv', import.meta.url);
const LAWN = { speciesId: 'lolium-perenne', box: { x: 0.45, y: 0.46, width: 0.35, height: 0.32 } };

const server = useTestServer();
const limitConcurrency = pLimit(2);
const manifest = await readPlantPhotoManifest();
const plantRows = manifest.filter(
  (row) => row.split === 'test' && row.scientific_name !== 'non_plant',
);
const ordinaryRows = plantRows.filter((row) => row.condition !== 'diseased');

/** A first score, without a species or weather. An unscored photo gives NaN, which meets no target. */
async function scoreJpeg(jpeg: Buffer) {
  const { content, ...photoSize } = await createRenditions(jpeg);
  const analysis = await server.app
    .get(ImageAnalyser)
    .analyseImage({ jpeg: content, photoSize, box: WHOLE_PHOTO_BOX, foliageType: 'green' });
  if ('unscoredReason' in analysis) return { score: NaN, greenFraction: NaN };
  return { ...analysis, score: computeHealthScore({ ...analysis, growth: 0.5, weatherStress: 0 }) };
}

const scoreOriginal = memoize(async (row: Pick<PlantPhotoRow, 'path'>) =>
  scoreJpeg(await readPlantPhoto(row)),
);

function scoreOriginals(rows: Pick<PlantPhotoRow, 'path'>[]) {
  return limitConcurrency.map(rows, async (row) => (await scoreOriginal(row)).score);
}

async function scoreSpecies(isIncluded: (species: Species | undefined) => boolean) {
  const speciesByName = await server.app
    .get(SpeciesService)
    .findByScientificNames(ordinaryRows.map((row) => row.scientific_name));
  return scoreOriginals(
    ordinaryRows.filter((row) => isIncluded(speciesByName.get(row.scientific_name))),
  );
}

/** Recolours every fourth of the photos that are at least half green. */
async function scoreRecoloured(tintName: keyof typeof LEAF_TINTS, share = 1) {
  const originals = await limitConcurrency.map(ordinaryRows, scoreOriginal);
  const rows = ordinaryRows
    .filter((_row, index) => originals[index].greenFraction >= 0.5)
    .filter((_row, index) => index % 4 === 0);
  return limitConcurrency.map(rows, async (row) => {
    const jpeg = await recolourLeaves(await readPlantPhoto(row), LEAF_TINTS[tintName], share);
    return (await scoreJpeg(jpeg)).score;
  });
}

const measureRetakeChanges = memoize((retakeName: RetakeName) => {
  const rows = plantRows.filter((_row, index) => index % 3 === 0);
  return limitConcurrency.map(rows, async (row) => {
    const retake = await scoreJpeg(await createRetake(await readPlantPhoto(row), retakeName));
    return Math.abs(retake.score - (await scoreOriginal(row)).score);
  });
});

/** Prints the figures of docs/plant-health.md. */
function measureShare(values: number[], meetsTarget: (value: number) => boolean) {
  const matchCount = values.filter(meetsTarget).length;
  console.info(
    `${matchCount} of ${values.length}, median ${median(values.filter(Number.isFinite))}`,
  );
  return matchCount / values.length;
}

const isHealthy = (score: number) => score >= 60;
const isCritical = (score: number) => score < 40;
const isStable = (change: number) => change <= 5;

describe('scores of photos not used for training', { timeout: 900_000 }, () => {
  it.each([
    ['all plants', () => scoreOriginals(ordinaryRows)],
    [
      'ornamentals',
      () => scoreSpecies((species) => ORNAMENTAL_CATEGORIES.includes(species?.category ?? '')),
    ],
    [
      'species grown for coloured leaves',
      () => scoreSpecies((species) => species?.colouredFoliage === true),
    ],
    ['plants recoloured purple', () => scoreRecoloured('purple')],
    ['plants recoloured silver', () => scoreRecoloured('silver')],
  ])('are 60 or more for %s', async (_description, computeScores) => {
    expect(measureShare(await computeScores(), isHealthy)).toBeGreaterThanOrEqual(0.95);
  });

  it.each([
    [1, 'brown', 0.95],
    [1, 'straw', 0.95],
    [0.7, 'brown', 0.8],
  ] as const)(
    'are under 40 when %f of the leaves are recoloured %s',
    async (share, tintName, minimumShare) => {
      expect(
        measureShare(await scoreRecoloured(tintName, share), isCritical),
      ).toBeGreaterThanOrEqual(minimumShare);
    },
  );

  it('are under 40 for most plants that are really brown', async () => {
    const rows = parse<PlantPhotoRow>(await readFile(BROWN_PHOTOS_URL), { columns: true });

    const scores = await scoreOriginals(rows.filter((row) => row.split === 'test'));

    expect(measureShare(scores, isCritical)).toBeGreaterThan(0.5);
  });

  it('move by at most 5 points in 95% of all retakes', async () => {
    const changes = await Promise.all(RETAKE_NAMES.map(measureRetakeChanges));

    expect(measureShare(changes.flat(), isStable)).toBeGreaterThanOrEqual(0.95);
  });

  // Halving alone misses 95%: it leaves these small photos with half of the model's input size.
  it.each(RETAKE_NAMES)(
    'move by at most 5 points in 9 of 10 retakes that are %s',
    async (retakeName) => {
      expect(measureShare(await measureRetakeChanges(retakeName), isStable)).toBeGreaterThanOrEqual(
        0.9,
      );
    },
  );
});

describe('scores of fixed-camera series', () => {
  /** Tags one plant in the frames whose names start with `prefixes`, and runs the scoring jobs. */
  async function scoreSeries(
    series: string,
    prefixes: string[],
    { speciesId, box }: { speciesId?: string; box?: Box } = {},
  ) {
    const garden = await createGarden(server, { plant: { speciesId } });
    const filenames = await readdir(getSamplePath('photo-series', series));
    for (const filename of filenames.filter((name) =>
      prefixes.some((prefix) => name.startsWith(prefix)),
    )) {
      const file = await readFile(getSamplePath('photo-series', series, filename));
      await uploadTaggedPhoto(garden.client, garden.plant, { file, box });
    }
    await runDueJobs(server);
    return garden;
  }

  it.each([24, 25, 26, 27, 28, 29, 30])(
    'show seedlings growing weekly from %i April',
    async (firstDay) => {
      const dates = [0, 7, 14, 21, 28].map((dayCount) => addDays(`2022-04-${firstDay}`, dayCount));
      const { client, plant } = await scoreSeries('seedlings-daily', dates);

      const growths = (await listScores(client, plant)).slice(0, -1).map((score) => score.growth);

      expect(measureShare(growths, (growth) => growth > 0.5)).toBe(1);
    },
  );

  it('move by at most 5 points when a 1280 px frame is halved', async () => {
    const paths = await readdir(getSamplePath('photo-series'), { recursive: true });

    const changes = await limitConcurrency.map(
      paths.filter((path) => path.endsWith('.jpg')),
      async (path) => {
        const jpeg = await readFile(getSamplePath('photo-series', path));
        const retake = await scoreJpeg(await createRetake(jpeg, 'halved in resolution'));
        return Math.abs(retake.score - (await scoreJpeg(jpeg)).score);
      },
    );

    expect(measureShare(changes.filter(Number.isFinite), isStable)).toBeGreaterThanOrEqual(0.95);
  });

  it('leave the healthy band while a lawn is dry', async () => {
    const { client, plant } = await scoreSeries(
      'lawn-weekly',
      ['2026-08-17', '2026-09-11', '2026-09-26'],
      LAWN,
    );

    const scores = await listScores(client, plant);

    expect(scores.map(({ score }) => isHealthy(score))).toEqual([true, false, true]);
  });

  it('skip a lamp-lit night', async () => {
    const { client, plant } = await scoreSeries('lawn-summer-day', ['2026-08-15_22'], LAWN);

    expect(await listPlantPhotos(client, plant)).toMatchObject([
      { unscoredReason: 'photo_too_dark' },
    ]);
  });
});
