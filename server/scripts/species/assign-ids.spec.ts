import { describe, expect, it } from 'vitest';
import { assignIds } from './assign-ids.js';

function createTaxon(scientificName: string, synonyms: string[] = []) {
  return { scientificName, family: 'Lamiaceae', commonNames: [], synonyms };
}

describe('assignIds', () => {
  it('gives a new taxon a slug of its name', () => {
    expect(assignIds([createTaxon('Mentha × piperita')], [])).toMatchObject([
      { id: 'mentha-piperita' },
    ]);
  });

  it('keeps the ID of a renamed species', () => {
    const previousEntry = {
      id: 'rosmarinus-officinalis',
      ...createTaxon('Rosmarinus officinalis'),
    };

    const entries = assignIds(
      [createTaxon('Salvia rosmarinus', ['Rosmarinus officinalis'])],
      [previousEntry],
    );

    expect(entries).toMatchObject([{ id: 'rosmarinus-officinalis' }]);
  });

  it('does not give a reinstated name the ID that another species holds', () => {
    const previousEntry = { id: 'mentha-viridis', ...createTaxon('Mentha spicata') };

    const entries = assignIds(
      [createTaxon('Mentha viridis'), createTaxon('Mentha spicata')],
      [previousEntry],
    );

    expect(entries).toMatchObject([{ id: 'mentha-viridis-2' }, { id: 'mentha-viridis' }]);
  });
});
