import { describe, expect, it } from 'vitest';
import { computeHealthScore } from './health-score-formula.js';

const WORST_FACTORS = { colour: 0, leafCondition: 0, growth: 0, weatherStress: 1 };

describe('computeHealthScore', () => {
  it.each([
    [{}, 0],
    [{ colour: 1 }, 35],
    [{ leafCondition: 1 }, 35],
    [{ growth: 1 }, 20],
    [{ weatherStress: 0 }, 10],
    [{ colour: 0.5 }, 18],
    [{ colour: 0.8, leafCondition: 0.6, growth: 0.5, weatherStress: 0.26 }, 66],
  ])('scores the worst factors with %j as %i', (factors, expectedScore) => {
    expect(computeHealthScore({ ...WORST_FACTORS, ...factors })).toBe(expectedScore);
  });
});
