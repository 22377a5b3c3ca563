import { describe, expect, it } from 'vitest';
import { extractBinomial } from './extract-binomial.js';

describe('extractBinomial', () => {
  it.each([
    ['Quercus robur', 'Quercus robur'],
    ['Mentha x piperita', 'Mentha × piperita'],
    ['Brassica oleracea var. italica', 'Brassica oleracea'],
    ['Mentha aquatica x Mentha spicata', undefined],
    ['Rosa sp. 2012', undefined],
    ['Rosa hybrid', undefined],
    ['Tomato mosaic virus', undefined],
  ])('reads %s as %s', (name, expectedBinomial) => {
    expect(extractBinomial(name)).toBe(expectedBinomial);
  });
});
