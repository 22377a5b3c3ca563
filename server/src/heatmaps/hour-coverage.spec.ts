import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { hasAdequateCoverage, isOneTimeOfDay, suggestNextHour } from './hour-coverage.js';

const daylightHours = range(6, 19);

describe('hour coverage', () => {
  it.each([
    [[12], true],
    [[11, 12], true],
    [[11, 13], false],
  ])('isOneTimeOfDay(%j) is %s', (coveredHours, expectedResult) => {
    expect(isOneTimeOfDay({ daylightHours, coveredHours })).toBe(expectedResult);
  });

  it.each([
    [[8, 12, 16], false],
    [[8, 9, 10, 12], false],
    [[8, 9, 10, 13], true],
  ])('hasAdequateCoverage(%j) is %s', (coveredHours, expectedResult) => {
    expect(hasAdequateCoverage({ daylightHours, coveredHours })).toBe(expectedResult);
  });

  it.each([
    [[7, 10], 15],
    [[7, 10, 13, 16, 18], null],
  ])('suggestNextHour(%j) is %s', (coveredHours, expectedHour) => {
    expect(suggestNextHour({ daylightHours, coveredHours })).toBe(expectedHour);
  });

  it('suggests nothing in the polar night', () => {
    expect(suggestNextHour({ daylightHours: [], coveredHours: [12] })).toBeNull();
  });
});
