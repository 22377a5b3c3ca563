import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestJpeg } from '../../test/support/test-images.js';
import { decodeBox, limitAspectRatio, toPixelRegion } from './box-pixels.js';

describe('toPixelRegion', () => {
  it.each([
    [
      'the whole photo',
      { x: 0, y: 0, width: 1, height: 1 },
      { left: 0, top: 0, width: 400, height: 300 },
    ],
    [
      'an inner box',
      { x: 0.25, y: 0.1, width: 0.5, height: 0.2 },
      { left: 100, top: 30, width: 200, height: 60 },
    ],
    [
      'a sub-pixel box in the last corner',
      { x: 1, y: 1, width: 1e-7, height: 1e-7 },
      { left: 399, top: 299, width: 1, height: 1 },
    ],
  ])('converts %s', (_description, box, expectedRegion) => {
    expect(toPixelRegion(box, { width: 400, height: 300 })).toEqual(expectedRegion);
  });

  it('returns a non-empty region inside the photo for any box', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });

    fc.assert(
      fc.property(fraction, fraction, fc.integer({ min: 1, max: 2048 }), (x, width, photoWidth) => {
        const region = toPixelRegion(
          { x, y: 0, width, height: 1 },
          { width: photoWidth, height: 1 },
        );

        expect(region.width).toBeGreaterThan(0);
        expect(region.left + region.width).toBeLessThanOrEqual(photoWidth);
      }),
      { seed: 1 },
    );
  });
});

describe('decodeBox', () => {
  it.each([
    ['shrinks a large box to a 256 px short edge', 0.5, { width: 512, height: 256 }],
    ['does not enlarge a small box', 0.1, { width: 200, height: 100 }],
  ])('%s', async (_description, size, expectedSize) => {
    const photo = await createTestJpeg({ width: 2000, height: 1000 });

    const { width, height } = await decodeBox(photo, { x: 0, y: 0, width: size, height: size });

    expect({ width, height }).toEqual(expectedSize);
  });
});

describe('limitAspectRatio', () => {
  it('keeps only the centre of an elongated image', async () => {
    const rowLength = 10 * 3;
    const whiteCentre = new Uint8Array(45 * rowLength).fill(255, 15 * rowLength, 30 * rowLength);

    const image = await limitAspectRatio({ data: whiteCentre, width: 10, height: 45 });

    expect(image).toEqual({ data: Buffer.alloc(15 * rowLength, 255), width: 10, height: 15 });
  });
});
