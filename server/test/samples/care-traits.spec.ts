import { parse } from 'csv-parse/sync';
import { keyBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { readCareTable } from '../../src/species/care-table.js';
import { readCatalogue } from '../../src/species/catalogue-file.js';
import { buildSpeciesRows } from '../../src/species/catalogue-rows.js';
import { getSamplePath } from '../support/sample-data.js';

const WATER_LEVELS = ['low', 'medium', 'high'];

const COMPARISONS = [
  {
    name: 'life cycle',
    trait: 'lifeCycle',
    column: 'usda_duration',
    isAgreement: (value, usdaValue) => usdaValue.includes(value),
    minimumAgreement: 0.8,
  },
  {
    name: 'frost hardiness',
    trait: 'frostHardy',
    column: 'usda_minimum_temperature_c',
    isAgreement: (value, usdaValue) => value === Number(usdaValue) <= -5,
    minimumAgreement: 0.8,
  },
  {
    name: 'water need',
    trait: 'waterNeed',
    column: 'usda_moisture_use',
    isAgreement: (value, usdaValue) => value === usdaValue,
    minimumAgreement: 0.45,
  },
  {
    name: 'water need within one level',
    trait: 'waterNeed',
    column: 'usda_moisture_use',
    isAgreement: (value, usdaValue) =>
      Math.abs(WATER_LEVELS.indexOf(value) - WATER_LEVELS.indexOf(usdaValue)) <= 1,
    minimumAgreement: 0.9,
  },
  {
    name: 'tolerance of any shade',
    trait: 'toleratedLight',
    column: 'usda_shade_tolerance',
    isAgreement: (value, usdaValue) =>
      value.some((light) => light !== 'full') === (usdaValue !== 'intolerant'),
    minimumAgreement: 0.55,
  },
];

const referenceFile = await readFile(getSamplePath('species', 'species_reference.csv.gz'));
const referenceRows = keyBy(
  parse(gunzipSync(referenceFile), { columns: true }),
  (row) => row.scientific_name,
);
const speciesRows = buildSpeciesRows(await readCatalogue(), await readCareTable());

describe.each(['species', 'genus'])('traits from a %s row of the care table', (traitRank) => {
  it.each(COMPARISONS)(
    'agree with USDA PLANTS on $name',
    ({ trait, column, isAgreement, minimumAgreement }) => {
      const pairs = speciesRows
        .filter((row) => row.traitRank === traitRank && row[trait] !== null)
        .map((row) => [row[trait], referenceRows[row.scientificName]?.[column].toLowerCase()])
        .filter(([, usdaValue]) => usdaValue);

      const agreementCount = pairs.filter(([value, usdaValue]) =>
        isAgreement(value, usdaValue),
      ).length;

      console.info(`${agreementCount} of ${pairs.length} species agree`);
      expect(agreementCount / pairs.length).toBeGreaterThanOrEqual(minimumAgreement);
    },
  );
});
