import { describe, expect, it } from 'vitest';
import { getScoreBand } from './score-band.js';

describe('getScoreBand', () => {
  it.each([
    [39, 'critical'],
    [40, 'warning'],
    [59, 'warning'],
    [60, 'healthy'],
  ])('calls %i %s', (score, expectedBand) => {
    expect(getScoreBand(score)).toBe(expectedBand);
  });
});
