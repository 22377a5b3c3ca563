import { describe, expect, it } from 'vitest';
import { readCareTable } from './care-table.js';
import { buildSpeciesRows } from './catalogue-rows.js';

const careRows = await readCareTable();

function buildRow(scientificName: string, commonNames: string[] = []) {
  const entry = { id: 'test-id', scientificName, family: 'Testaceae', commonNames, synonyms: [] };
  return buildSpeciesRows([entry], careRows)[0];
}

describe('buildSpeciesRows', () => {
  it('prefers the traits of a species to those of its genus', () => {
    expect(buildRow('Origanum majorana')).toMatchObject({
      traitRank: 'species',
      frostHardy: false,
    });
  });

  it('falls back to the traits of the genus', () => {
    expect(buildRow('Quercus alba')).toMatchObject({ traitRank: 'genus', frostHardy: true });
  });

  it('does not take the category from the genus', () => {
    expect(buildRow('Rumex sanguineus').category).toBeUndefined();
  });

  it('leaves frost hardiness unknown in a genus whose species differ', () => {
    expect(buildRow('Euphorbia milii').frostHardy).toBeNull();
  });

  it('gives no traits to a species whose genus has none', () => {
    expect(buildRow('Amborella trichopoda').lightNeed).toBeUndefined();
  });

  it.each([
    ['Cucurbita pepo', ['acorn squash'], 'Courgette'],
    ['Quercus alba', ['white oak'], 'White oak'],
    ['Amborella trichopoda', [], 'Amborella trichopoda'],
  ])('displays %s with common names %j as %s', (scientificName, commonNames, expectedName) => {
    expect(buildRow(scientificName, commonNames).displayName).toBe(expectedName);
  });
});
