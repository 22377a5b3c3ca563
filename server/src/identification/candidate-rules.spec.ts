import { describe, expect, it } from 'vitest';
import { buildCandidates, isConfidentEnough } from './candidate-rules.js';

const speedwell = { id: 'veronica', displayName: 'Speedwell', scientificName: 'Veronica' };

describe('isConfidentEnough', () => {
  it.each([
    [0.199, false],
    [0.2, true],
  ])('for confidence %d returns %s', (confidence, expected) => {
    expect(isConfidentEnough({ scientificName: 'Rosa', confidence })).toBe(expected);
  });
});

describe('buildCandidates', () => {
  it('keeps the first three predictions', () => {
    const predictions = ['Acer', 'Betula', 'Carex', 'Daucus'].map((scientificName) => ({
      scientificName,
      confidence: 0.25,
    }));

    const candidates = buildCandidates(predictions, new Map());

    expect(candidates.map((candidate) => candidate.name)).toEqual(['Acer', 'Betula', 'Carex']);
  });

  it('keeps the more confident of two names for one catalogue entry', () => {
    const predictions = [
      { scientificName: 'Hebe', confidence: 0.5 },
      { scientificName: 'Veronica', confidence: 0.3 },
    ];
    const speciesByName = new Map([
      ['Hebe', speedwell],
      ['Veronica', speedwell],
    ]);

    expect(buildCandidates(predictions, speciesByName)).toEqual([
      { name: 'Speedwell', scientificName: 'Veronica', confidence: 0.5, speciesId: 'veronica' },
    ]);
  });

  it('names a class that the catalogue lacks by its label', () => {
    expect(buildCandidates([{ scientificName: 'Hebe', confidence: 0.5 }], new Map())).toEqual([
      { name: 'Hebe', scientificName: 'Hebe', confidence: 0.5, speciesId: null },
    ]);
  });
});
