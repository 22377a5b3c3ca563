import { countBy, difference, pickBy } from 'es-toolkit';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { readModelFiles } from '../plant-model/model-files.js';
import { readCareTable } from './care-table.js';
import { readCatalogue } from './catalogue-file.js';

const entries = await readCatalogue();
const careRows = await readCareTable();
const careNames = careRows.map((row) => row.scientificName);

function listDuplicates(values: string[]) {
  return Object.keys(
    pickBy(
      countBy(values, (value) => value),
      (count) => count > 1,
    ),
  );
}

describe('the bundled catalogue', () => {
  it('has more than 49,000 species, not counting genera', () => {
    const binomials = entries.filter((entry) => entry.scientificName.includes(' '));

    expect(binomials.length).toBeGreaterThan(49_000);
  });

  it('gives every entry a botanical family', () => {
    expect(entries.filter((entry) => !entry.family.endsWith('aceae'))).toEqual([]);
  });

  it('has no duplicate ID', () => {
    expect(listDuplicates(entries.map((entry) => entry.id))).toEqual([]);
  });
});

describe('the bundled care table', () => {
  it('has at least 600 rows', () => {
    expect(careRows.length).toBeGreaterThanOrEqual(600);
  });

  it('has one row for each name', () => {
    expect(listDuplicates(careNames)).toEqual([]);
  });

  it('names only catalogue entries', () => {
    const catalogueNames = entries.map((entry) => entry.scientificName);

    expect(difference(careNames, catalogueNames)).toEqual([]);
  });

  it('has a row for every class of the bundled model', async () => {
    const { labels } = await readModelFiles(
      fileURLToPath(new URL('../../models', import.meta.url)),
    );

    expect(difference(labels, careNames)).toEqual([]);
  });

  it('gives distinct display names to the rows that can be suggested', () => {
    const popularRows = careRows.filter((row) => row.popularity >= 2);

    expect(listDuplicates(popularRows.map((row) => row.britishName))).toEqual([]);
  });
});
