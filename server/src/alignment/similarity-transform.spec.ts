import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureMisalignment } from '../../test/support/misalignment.js';
import { fitSimilarityTransform } from './fit-similarity-transform.js';
import {
  composeTransforms,
  IDENTITY_TRANSFORM,
  invertTransform,
  transformBox,
  transformPoint,
} from './similarity-transform.js';

const transformArbitrary = fc.record({
  scale: fc.double({ min: 0.5, max: 2, noNaN: true }),
  rotationDeg: fc.double({ min: -90, max: 90, noNaN: true }),
  translateX: fc.double({ min: -1, max: 1, noNaN: true }),
  translateY: fc.double({ min: -1, max: 1, noNaN: true }),
});

describe('similarity transforms', () => {
  it('rotates clockwise', () => {
    const point = transformPoint({ x: 1, y: 0 }, { ...IDENTITY_TRANSFORM, rotationDeg: 90 });

    expect(point).toEqual({ x: expect.closeTo(0), y: 1 });
  });

  it('composes in the order of its arguments', () => {
    const composed = composeTransforms(
      { ...IDENTITY_TRANSFORM, translateX: 1 },
      { ...IDENTITY_TRANSFORM, scale: 2 },
    );

    expect(composed.translateX).toBe(2);
  });

  it('is undone by its inverse', () => {
    const property = fc.property(transformArbitrary, (transform) => {
      const roundTrip = composeTransforms(transform, invertTransform(transform));

      expect(measureMisalignment(roundTrip, IDENTITY_TRANSFORM)).toBeCloseTo(0, 9);
    });

    fc.assert(property, { seed: 1 });
  });

  it('is recovered from the points that it moved', () => {
    const sources = [
      { x: 0.1, y: 0.3 },
      { x: -0.4, y: 0 },
      { x: 0.2, y: -0.2 },
    ];
    const property = fc.property(transformArbitrary, (transform) => {
      const pairs = sources.map((source) => ({
        source,
        target: transformPoint(source, transform),
      }));

      expect(measureMisalignment(fitSimilarityTransform(pairs), transform)).toBeCloseTo(0, 9);
    });

    fc.assert(property, { seed: 1 });
  });

  it('moves a box between a landscape and a portrait photo', () => {
    const box = { x: 0.5, y: 0.5, width: 0.1, height: 0.2 };
    const transform = { ...IDENTITY_TRANSFORM, scale: 2, translateY: 0.1 };

    const movedBox = transformBox(
      box,
      transform,
      { width: 400, height: 200 },
      { width: 1000, height: 2000 },
    );

    expect(movedBox).toEqual({
      x: expect.closeTo(0.5),
      y: expect.closeTo(0.6),
      width: expect.closeTo(0.4),
      height: expect.closeTo(0.2),
    });
  });
});
