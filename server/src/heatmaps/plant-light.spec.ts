import { describe, expect, it } from 'vitest';
import { isInWrongLight } from './plant-light.js';

describe('isInWrongLight in part sun', () => {
  it.each([
    ['a species that tolerates it', null, ['full', 'part'], false],
    ['a species that does not', null, ['full'], true],
    ['an unknown species', null, null, false],
    ['an override that allows it', 'part', ['full'], false],
    ['an override that excludes it', 'shade', ['full', 'part'], true],
  ])('judges %s', (_description, lightOverride, toleratedLight, expectedResult) => {
    expect(isInWrongLight({ lightOverride, toleratedLight }, 'part')).toBe(expectedResult);
  });
});
