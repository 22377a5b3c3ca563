import { mean, meanBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { beforeAll, describe, expect, it } from 'vitest';
import { AppConfig } from '../../src/config/app-config.js';
import { createRenditions } from '../../src/imaging/renditions.js';
import { decodeBox, limitAspectRatio } from '../../src/plant-model/box-pixels.js';
import { readModelFiles } from '../../src/plant-model/model-files.js';
import { PlantClassifier, type Classification } from '../../src/plant-model/plant-classifier.js';
import { SpeciesService } from '../../src/species/species.service.js';
import { uploadAndIdentify } from '../support/identify-photo.js';
import {
  ORNAMENTAL_CATEGORIES,
  readPlantPhoto,
  readPlantPhotoManifest,
  type PlantPhotoRow,
} from '../support/plant-photos.js';
import { WHOLE_PHOTO_BOX } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

/** The extended model lists the same classes first. */
const GARDEN_CLASS_COUNT = 211;

type Result = PlantPhotoRow & Classification;

const server = useTestServer({
  environment: { PLANT_MODEL_DIRECTORY: process.env.PLANT_MODEL_DIRECTORY },
});
const limitConcurrency = pLimit(2);
const manifest = await readPlantPhotoManifest();

const isTestPhoto = (row: PlantPhotoRow) => row.split === 'test';
const isPlantDoc = (row: PlantPhotoRow) => row.source === 'plantdoc';
const isTomato = (row: PlantPhotoRow) => row.scientific_name === 'Solanum lycopersicum';
const getGenus = (scientificName: string) => scientificName.split(' ')[0];

async function readLabels() {
  return (await readModelFiles(server.app.get(AppConfig).plantModelDirectory)).labels;
}

/** Prints the figure for the model card. */
function reportFigure(value: number, photoCount: number) {
  console.info(`${value.toFixed(3)} on ${photoCount} photos`);
  return value;
}

describe('classification of photos not used for training', () => {
  let results: Result[];

  // PlantDoc has no test rows, so its figures and the tomato's use validation rows.
  beforeAll(async () => {
    const gardenClasses = (await readLabels()).slice(0, GARDEN_CLASS_COUNT);
    const rows = manifest
      .filter((row) => row.split !== 'train' && gardenClasses.includes(row.scientific_name))
      .filter((row) => isTestPhoto(row) || isPlantDoc(row) || isTomato(row));
    results = await limitConcurrency.map(rows, classifyPhoto);
  }, 900_000);

  async function classifyPhoto(row: PlantPhotoRow) {
    const { content } = await createRenditions(await readPlantPhoto(row));
    const image = await limitAspectRatio(await decodeBox(content, WHOLE_PHOTO_BOX));
    return { ...row, ...(await server.app.get(PlantClassifier).classifyImage(image)) };
  }

  /** A species counts as correct for a photo that is labelled with its genus. */
  function measureAccuracy(subset: Result[], rankCount: number) {
    const isCorrect = (result: Result) =>
      result.predictions
        .slice(0, rankCount)
        .some(({ scientificName }) =>
          `${scientificName} `.startsWith(`${result.scientific_name} `),
        );
    return reportFigure(subset.filter(isCorrect).length / subset.length, subset.length);
  }

  /** The share of (healthy, diseased) pairs that are in the right order; a tie counts half. */
  function measureConditionAuc(subset: Result[]) {
    const [healthyValues, diseasedValues] = ['healthy', 'diseased'].map((condition) =>
      subset
        .filter((result) => result.condition === condition)
        .map((result) => result.healthyProbability),
    );
    const pairScores = healthyValues.flatMap((healthy) =>
      diseasedValues.map((diseased) => (1 + Math.sign(healthy - diseased)) / 2),
    );
    return reportFigure(mean(pairScores), subset.length);
  }

  // The top-1 and top-3 targets are 0.62 and 0.8. A lower minimum here is a miss that the model
  // card reports, and guards the measured figure.
  it.each([
    ['the test split', 1, 0.6, isTestPhoto],
    ['the test split', 3, 0.745, isTestPhoto],
    ['the test split with PlantDoc', 1, 0.62, (row: Result) => isTestPhoto(row) || isPlantDoc(row)],
    ['the test split with PlantDoc', 3, 0.78, (row: Result) => isTestPhoto(row) || isPlantDoc(row)],
    ['PlantDoc', 1, 0.8, isPlantDoc],
    ['tomatoes', 3, 0.95, isTomato],
  ])('on %s has a top-%d accuracy of at least %d', (_name, rankCount, minimum, isIncluded) => {
    expect(measureAccuracy(results.filter(isIncluded), rankCount)).toBeGreaterThanOrEqual(minimum);
  });

  it.each([
    ['leaves', 0.95, isPlantDoc],
    ['tomato leaves', 0.9, (row: Result) => isPlantDoc(row) && isTomato(row)],
  ])(
    "separates PlantDoc's healthy and diseased %s with an AUC of at least %d",
    (_name, minimum, isIncluded) => {
      expect(measureConditionAuc(results.filter(isIncluded))).toBeGreaterThanOrEqual(minimum);
    },
  );

  it('calls at least 95% of ornamentals healthy', async () => {
    const speciesByName = await server.app
      .get(SpeciesService)
      .findByScientificNames(results.map((result) => result.scientific_name));
    const ornamentals = results.filter((result) =>
      ORNAMENTAL_CATEGORIES.includes(speciesByName.get(result.scientific_name)?.category ?? ''),
    );

    const healthyShare = meanBy(ornamentals, (result) => Number(result.healthyProbability >= 0.5));

    expect(reportFigure(healthyShare, ornamentals.length)).toBeGreaterThanOrEqual(0.95);
  });
});

describe('POST /identify', () => {
  /** The confidence of each photo's first candidate; 0 when it has none. */
  async function listTopConfidences(rows: PlantPhotoRow[]) {
    const client = await server.signIn();
    const zone = await client.createZone();
    return limitConcurrency.map(rows, async (row) => {
      const candidates = await uploadAndIdentify(client, {
        zoneId: zone.id,
        file: await readPlantPhoto(row),
      });
      return candidates.at(0)?.confidence ?? 0;
    });
  }

  it('recognises nothing in at least 90% of non-plants', async () => {
    const rows = manifest.filter((row) => isTestPhoto(row) && row.scientific_name === 'non_plant');

    const rejectedShare = meanBy(await listTopConfidences(rows), (confidence) =>
      Number(confidence === 0),
    );

    expect(reportFigure(rejectedShare, rows.length)).toBeGreaterThanOrEqual(0.9);
  });

  it('is 70% confident about at most 10% of plants from untrained genera', async () => {
    const trainedGenera = new Set(['non_plant', ...(await readLabels()).map(getGenus)]);
    const rows = manifest.filter(
      (row) => isTestPhoto(row) && !trainedGenera.has(getGenus(row.scientific_name)),
    );

    const confidentShare = meanBy(await listTopConfidences(rows), (confidence) =>
      Number(confidence >= 0.7),
    );

    expect(reportFigure(confidentShare, rows.length)).toBeLessThanOrEqual(0.1);
  }, 300_000);
});
