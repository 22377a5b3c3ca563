import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureHeatmapAccuracy } from '../../test/support/heatmap-accuracy.js';
import { SYNTHETIC_YARDS } from '../../test/support/synthetic-yards.js';
import { IDENTITY_TRANSFORM } from '../alignment/similarity-transform.js';
import buildHeatmaps from './build-heatmaps.worker.js';

const GRID_LENGTH = 48 * 36;

function createPhoto(day, { translateX = 0, ...fields } = {}) {
  return {
    id: `photo-${day}`,
    takenAt: new Date(Date.UTC(2026, 6, day, 12)),
    utcOffsetMinutes: 0,
    source: 'camera',
    brightness: 0.4,
    width: 400,
    height: 300,
    alignment: { viewpointId: 'lawn', transform: { ...IDENTITY_TRANSFORM, translateX } },
    luma: new Uint8Array(GRID_LENGTH).fill(100),
    ...fields,
  };
}

describe('buildHeatmaps', () => {
  it.each(['fenced', 'houseToTheSouth', 'betweenHouses'])(
    'puts at least 41 of the 48 cells of the yard %s in the true category',
    async (name) => {
      const day = { takenAt: new Date('2026-07-15T00:20:00Z'), location: { lat: 45, lon: 0 } };

      const { correctCellCount } = await measureHeatmapAccuracy({
        layout: SYNTHETIC_YARDS[name],
        ...day,
      });

      expect(correctCellCount).toBeGreaterThanOrEqual(41);
    },
  );

  it("does not take a camera's watermark for sunlight", () => {
    const luma = Uint8Array.from(range(GRID_LENGTH), (index) =>
      index < 48 * 3 && index % 48 < 10 ? 255 : 100,
    );
    const photos = [1, 2, 3].map((day) => createPhoto(day, { luma }));

    expect(buildHeatmaps({ photos, location: null })[0].sunHours[0]).toBe(0);
  });

  it('takes the season from the local date', () => {
    const lastOfAugust = { takenAt: new Date('2026-09-01T00:30:00Z'), utcOffsetMinutes: -480 };
    const photos = [createPhoto(1), createPhoto(2), createPhoto(3, lastOfAugust)];

    expect(buildHeatmaps({ photos, location: null })).toMatchObject([
      { season: 'summer', sampleCount: 3 },
    ]);
  });

  it('keeps sun hours between 0 and the day length for any photos', () => {
    const photoArbitrary = fc.record({
      takenAt: fc.date({
        min: new Date('2026-01-01'),
        max: new Date('2027-01-01'),
        noInvalidDate: true,
      }),
      height: fc.integer({ min: 1, max: 2048 }),
      translateX: fc.integer({ min: -6, max: 6 }).map((tenths) => tenths / 10),
      luma: fc.uint8Array({ minLength: GRID_LENGTH, maxLength: GRID_LENGTH }),
    });
    const locationArbitrary = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const property = fc.property(
      fc.array(photoArbitrary, { minLength: 3 }),
      locationArbitrary,
      (fields, location) => {
        const photos = fields.map((photoFields, index) => createPhoto(index, photoFields));

        const invalidHours = buildHeatmaps({ photos, location, coverPhotoId: 'photo-0' }).flatMap(
          ({ sunHours, dayLengthHours }) =>
            sunHours.filter((hours) => !(hours >= 0 && hours <= dayLengthHours)),
        );

        expect(invalidHours).toEqual([]);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
  });
});
