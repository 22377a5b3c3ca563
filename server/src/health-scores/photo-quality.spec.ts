import { describe, expect, it } from 'vitest';
import { isBoxTooSmall, isDimNightPhoto } from './photo-quality.js';

describe('isBoxTooSmall', () => {
  it.each([
    [{ width: 64, height: 64 }, false],
    [{ width: 63, height: 500 }, true],
    [{ width: 500, height: 63 }, true],
  ])('answers %j with %s', (size, expected) => {
    expect(isBoxTooSmall(size)).toBe(expected);
  });
});

describe('isDimNightPhoto', () => {
  const nightPhoto = {
    takenAt: new Date('2026-06-21T00:00:00Z'),
    utcOffsetMinutes: 0,
    isDateEstimated: false,
    brightness: 0.24,
  };

  it.each([
    ['a dim photo at midnight', {}, 51, true],
    ['a lit photo at midnight', { brightness: 0.25 }, 51, false],
    ['a dim photo at noon', { takenAt: new Date('2026-06-21T12:00:00Z') }, 51, false],
    ['a dim photo that was only uploaded at midnight', { isDateEstimated: true }, 51, false],
    ['a dim photo under the midnight sun', {}, 70, false],
  ])('judges %s', (_description, changes, lat, expected) => {
    expect(isDimNightPhoto({ ...nightPhoto, ...changes }, { lat, lon: 0 })).toBe(expected);
  });
});
