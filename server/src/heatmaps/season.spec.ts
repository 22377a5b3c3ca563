import { describe, expect, it } from 'vitest';
import { getSeason } from './season.js';

describe('getSeason', () => {
  it.each([
    [2, 51.5, 'winter'],
    [3, 51.5, 'spring'],
    [5, 51.5, 'spring'],
    [6, 51.5, 'summer'],
    [8, 51.5, 'summer'],
    [9, 51.5, 'autumn'],
    [11, 51.5, 'autumn'],
    [12, 51.5, 'winter'],
    [1, -33.9, 'summer'],
    [6, -33.9, 'winter'],
    [9, -33.9, 'spring'],
    [1, 0, 'winter'],
    [1, null, 'winter'],
  ])('gives month %i at latitude %s the season %s', (month, latitude, expectedSeason) => {
    expect(getSeason(month, latitude)).toBe(expectedSeason);
  });
});
