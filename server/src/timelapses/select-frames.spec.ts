import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { selectFrames } from './select-frames.js';

function selectIndexes(photoCount: number) {
  const photos = range(photoCount).map((index) => ({ index, date: '2026-06-01', brightness: 0.5 }));
  return selectFrames(photos, { excludeDarkFrames: true }).photos.map((photo) => photo.index);
}

describe('selectFrames', () => {
  it.each([
    [0.149, 0],
    [0.15, 1],
  ])('given one photo of brightness %d selects %i', (brightness, expectedCount) => {
    const { photos } = selectFrames([{ date: '2026-06-01', brightness }], {
      excludeDarkFrames: true,
    });

    expect(photos).toHaveLength(expectedCount);
  });

  it('counts only the dark photos in the date range', () => {
    const photos = ['2026-06-01', '2026-06-02', '2026-06-03'].map((date) => ({
      date,
      brightness: 0,
    }));

    const { darkFrameCount } = selectFrames(photos, {
      toDate: '2026-06-02',
      excludeDarkFrames: false,
    });

    expect(darkFrameCount).toBe(2);
  });

  it.each([365, 366, 3650])('selects 365 different photos of %i', (photoCount) => {
    expect(uniq(selectIndexes(photoCount))).toHaveLength(365);
  });

  it('keeps the first and last photo when sampling', () => {
    const indexes = selectIndexes(1000);

    expect([indexes.at(0), indexes.at(-1)]).toEqual([0, 999]);
  });

  it('samples evenly', () => {
    expect(selectIndexes(1093).slice(0, 4)).toEqual([0, 3, 6, 9]);
  });

  it('excludes dark photos before sampling', () => {
    const photos = range(800).map((index) => ({ date: '2026-06-01', brightness: index % 2 }));

    expect(selectFrames(photos, { excludeDarkFrames: true }).photos).toHaveLength(365);
  });
});
