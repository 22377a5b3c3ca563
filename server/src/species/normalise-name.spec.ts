import { describe, expect, it } from 'vitest';
import { normaliseName } from './normalise-name.js';

describe('normaliseName', () => {
  it.each([
    ['  Sweet   PEA ', 'sweet pea'],
    ['Jalapeño', 'jalapeno'],
    ['St. John’s wort', 'st johns wort'],
    ['forget-me-not', 'forget me not'],
    ['Fragaria × ananassa', 'fragaria ananassa'],
    ['Fragaria x ananassa', 'fragaria ananassa'],
    ['Malus ×domestica', 'malus domestica'],
    ['Surfinia™', 'surfinia'],
    ['100%_\\', '100'],
  ])('reduces %j to %j', (name, expectedName) => {
    expect(normaliseName(name)).toBe(expectedName);
  });
});
