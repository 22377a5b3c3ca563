import { meanBy } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { measureHeatmapAccuracy } from '../support/heatmap-accuracy.js';
import { SYNTHETIC_YARDS } from '../support/synthetic-yards.js';

/** No threshold was chosen on these days or latitudes. */
const EVALUATION_DAYS = [
  { takenAt: new Date('2026-05-05T00:40:00Z'), location: { lat: 51.5, lon: 0 } },
  { takenAt: new Date('2026-01-25T00:05:00Z'), location: { lat: -33.9, lon: 18.4 } },
  { takenAt: new Date('2026-09-10T00:30:00Z'), location: { lat: 40.4, lon: -3.7 } },
  { takenAt: new Date('2026-02-10T00:50:00Z'), location: { lat: 30, lon: 31.2 } },
];

describe('four synthetic yards in four seasons', () => {
  const results = [];

  beforeAll(async () => {
    for (const [yard, layout] of Object.entries(SYNTHETIC_YARDS)) {
      for (const day of EVALUATION_DAYS) {
        results.push({ yard, ...(await measureHeatmapAccuracy({ layout, ...day })) });
      }
    }
    console.table(results);
  }, 600_000);

  it('puts at least 85% of all cells in the true category', () => {
    expect(meanBy(results, (result) => result.correctCellCount / 48)).toBeGreaterThanOrEqual(0.85);
  });

  it('is within 40 minutes of the true sun hours on average', () => {
    expect(meanBy(results, (result) => result.meanErrorHours * 60)).toBeLessThan(40);
  });
});
