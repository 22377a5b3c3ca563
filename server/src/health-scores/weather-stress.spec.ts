import { describe, expect, it } from 'vitest';
import { computeWeatherStress } from './weather-stress.js';

const UNKNOWN_TOLERANCES = { frostHardy: null, heatTolerance: null, waterNeed: null };

function createWeek(weather = {}) {
  return Array.from({ length: 7 }, () => ({
    minimumC: 12,
    maximumC: 22,
    rainfallMm: 2,
    ...weather,
  }));
}

describe('computeWeatherStress', () => {
  it.each([
    [{}, {}, 0],
    [{ minimumC: 10 }, { frostHardy: false }, 0],
    [{ minimumC: 9 }, { frostHardy: false }, 0.1],
    [{ minimumC: -3 }, { frostHardy: false }, 1],
    [{ minimumC: -3 }, { frostHardy: null }, 0.5],
    [{ minimumC: -10 }, { frostHardy: true }, 0],
    [{ minimumC: -13 }, { frostHardy: true }, 0.2],
    [{ maximumC: 34 }, { heatTolerance: 'low' }, 1],
    [{ maximumC: 34 }, { heatTolerance: null }, 0.5],
    [{ maximumC: 34 }, { heatTolerance: 'high' }, 0],
    [{ rainfallMm: 1 }, { waterNeed: 'high' }, 0],
    [{ rainfallMm: 0 }, { waterNeed: 'high' }, 0.5],
    [{ rainfallMm: 0 }, { waterNeed: null }, 0.3],
    [{ rainfallMm: 0 }, { waterNeed: 'low' }, 0],
    [{ rainfallMm: 0, maximumC: 36 }, {}, 0.75],
  ] as const)('rates a week of %j for %j as %f', (weather, tolerances, expectedStress) => {
    const stress = computeWeatherStress(createWeek(weather), {
      ...UNKNOWN_TOLERANCES,
      ...tolerances,
    });

    expect(stress).toBeCloseTo(expectedStress);
  });
});
