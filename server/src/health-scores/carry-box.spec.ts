import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { IDENTITY_TRANSFORM } from '../alignment/similarity-transform.js';
import { boxSchema } from '../http/field-schemas.js';
import { carryBox } from './carry-box.js';

const SIZE = { width: 1000, height: 1000 };
const BOX = { x: 0.5, y: 0.25, width: 0.5, height: 0.5 };

describe('carryBox', () => {
  it.each([
    [-0.25, { x: 0.25, y: 0.25, width: 0.5, height: 0.5 }],
    [0.125, { x: 0.625, y: 0.25, width: 0.375, height: 0.5 }],
    [0.126, null],
  ])('gives a shift of %f the box %j', (translateX, expectedBox) => {
    expect(carryBox(BOX, { ...IDENTITY_TRANSFORM, translateX }, SIZE, SIZE)).toEqual(expectedBox);
  });

  it('never returns a box outside the photo', () => {
    const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const transforms = fc.record({
      scale: createRange(0.6, 1.5),
      rotationDeg: createRange(-15, 15),
      translateX: createRange(-1, 1),
      translateY: createRange(-1, 1),
    });

    fc.assert(
      fc.property(
        transforms,
        (transform) => boxSchema.nullable().safeParse(carryBox(BOX, transform, SIZE, SIZE)).success,
      ),
      { seed: 1 },
    );
  });
});
