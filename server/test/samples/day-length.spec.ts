import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getDayLengthHours } from '../../src/heatmaps/daylight.js';
import { getSamplePath } from '../support/sample-data.js';

const MID_MONTH_DAYS = [15, 46, 74, 105, 135, 166, 196, 227, 258, 288, 319, 349];

describe('day length', () => {
  it("is within 0.3 hours of FAO's table up to 50°", () => {
    const lines = readFileSync(getSamplePath('climate', 'day_length_fao56.csv'), 'utf8')
      .trim()
      .split('\n');
    const rows = lines.slice(1).map((line) => line.split(',').map(Number));

    const errors = rows
      .filter(([latitude]) => latitude <= 50)
      .flatMap(([latitude, ...hours]) =>
        MID_MONTH_DAYS.map((day, month) =>
          Math.abs(getDayLengthHours(latitude, day) - hours[month]),
        ),
      );

    console.info(`Largest error of ${errors.length} day lengths: ${Math.max(...errors)} h`);
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.3);
  });
});
