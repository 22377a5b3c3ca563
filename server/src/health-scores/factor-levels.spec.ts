import { describe, expect, it } from 'vitest';
import { getFactorLevels } from './factor-levels.js';

const FACTORS = {
  colour: 1,
  leafCondition: 1,
  greenAreaRatio: 1,
  weatherStress: 0,
  weatherDate: '2026-06-01',
};

describe('getFactorLevels', () => {
  it.each([
    [
      { colour: 0.7, leafCondition: 0.69 },
      { colour: 'good', leafCondition: 'fair' },
    ],
    [
      { colour: 0.4, leafCondition: 0.39 },
      { colour: 'fair', leafCondition: 'poor' },
    ],
    [{ greenAreaRatio: null }, { growth: 'unknown' }],
    [{ greenAreaRatio: 0.84 }, { growth: 'shrinking' }],
    [{ greenAreaRatio: 0.85 }, { growth: 'steady' }],
    [{ greenAreaRatio: 1.15 }, { growth: 'steady' }],
    [{ greenAreaRatio: 1.16 }, { growth: 'growing' }],
    [{ weatherDate: null }, { weatherStress: 'unknown' }],
    [{ weatherStress: 0.24 }, { weatherStress: 'low' }],
    [{ weatherStress: 0.25 }, { weatherStress: 'moderate' }],
    [{ weatherStress: 0.59 }, { weatherStress: 'moderate' }],
    [{ weatherStress: 0.6 }, { weatherStress: 'high' }],
  ])('describes %j as %j', (changes, expectedLevels) => {
    expect(getFactorLevels({ ...FACTORS, ...changes })).toMatchObject(expectedLevels);
  });
});
