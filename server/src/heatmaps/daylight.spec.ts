import { describe, expect, it } from 'vitest';
import { getDayLengthHours, getSeasonDayLengthHours, listDaylightHours } from './daylight.js';

describe('day length', () => {
  it.each([
    [69.6, 172, 24],
    [69.6, 355, 0],
    [90, 172, 24],
    [-90, 172, 0],
  ])('at latitude %d on day %i is %i hours', (latitude, dayOfYear, expectedHours) => {
    expect(getDayLengthHours(latitude, dayOfYear)).toBeCloseTo(expectedHours);
  });

  it.each([
    ['summer', 50, 15.3],
    ['winter', 50, 8.7],
    ['summer', -34, 13.8],
    ['winter', null, 12],
  ])('in %s at latitude %s averages %d hours', (season, latitude, expectedHours) => {
    expect(getSeasonDayLengthHours(season, latitude)).toBeCloseTo(expectedHours, 0.7);
  });
});

describe('listDaylightHours', () => {
  it.each([
    ['on 12:00 without a location', null, 120, [10, 11, 12, 13]],
    ['on solar noon in summer time', { lat: 40, lon: 0 }, 120, [12, 13, 14, 15]],
    ['on solar noon across the date line', { lat: -14, lon: -172 }, 780, [10, 11, 12, 13]],
  ])('centres the day %s', (_description, location, utcOffsetMinutes, expectedHours) => {
    expect(listDaylightHours(4, location, utcOffsetMinutes)).toEqual(expectedHours);
  });
});
