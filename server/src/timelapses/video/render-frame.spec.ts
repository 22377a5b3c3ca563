import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestJpeg } from '../../../test/support/test-images.js';
import { createMarkerJpeg } from '../../../test/support/video-frames.js';
import { placePhotos } from '../../alignment/photo-placement.js';
import { chooseAspectRatio, chooseCanvasSize } from '../canvas-size.js';
import { renderFrame } from './render-frame.js';

const CANVAS = { width: 400, height: 300 };
const BACKGROUND_LUMA = 128;

/** The centre of mass of everything brighter than the background, from the red channel. */
function findMarkerCenter(pixels: Buffer) {
  let [weightSum, xSum, ySum] = [0, 0, 0];
  for (let index = 0; index < CANVAS.width * CANVAS.height; index++) {
    const weight = Math.max(0, pixels[3 * index] - BACKGROUND_LUMA - 4);
    weightSum += weight;
    xSum += weight * ((index % CANVAS.width) + 0.5);
    ySum += weight * (Math.floor(index / CANVAS.width) + 0.5);
  }
  return { x: xSum / weightSum, y: ySum / weightSum };
}

describe('renderFrame', () => {
  // The marker is 100 px right of the centre of an 800 px photo. Each placement centres it.
  it.each([
    { width: 2, rotationDeg: 0, centerX: 0.25, centerY: 0.5 },
    { width: 2, rotationDeg: 3, centerX: 0.25034, centerY: 0.48255 },
    { width: 2, rotationDeg: -3, centerX: 0.25034, centerY: 0.51745 },
    { width: 2, rotationDeg: 90, centerX: 0.5, centerY: 0.16667 },
    { width: 1.37, rotationDeg: 0, centerX: 0.32875, centerY: 0.5 },
    { width: 6, rotationDeg: 30, centerX: -0.14952, centerY: 0 },
  ])('draws the placement %j to within 0.05 px', async (placement) => {
    const size = { width: 800, height: 600 };
    const jpeg = await createMarkerJpeg(size, { x: 490, y: 290, width: 20, height: 20 });

    const { x, y } = findMarkerCenter(
      await renderFrame({ ...size, jpeg, placement, brightnessGain: 1 }, CANVAS),
    );

    expect({ x, y }).toEqual({ x: expect.closeTo(200, 1), y: expect.closeTo(150, 1) });
  });

  it('leaves no dark border for any size or alignment', async () => {
    const createNumberArbitrary = (min: number, max: number) =>
      fc.integer({ min: 0, max: 100 }).map((percent) => min + ((max - min) * percent) / 100);
    const photoArbitrary = fc.record({
      width: fc.integer({ min: 100, max: 900 }),
      height: fc.integer({ min: 100, max: 900 }),
      alignment: fc.record({
        viewpointId: fc.constantFrom('first', 'second'),
        transform: fc.record({
          scale: createNumberArbitrary(0.9, 1.1),
          rotationDeg: createNumberArbitrary(-5, 5),
          translateX: createNumberArbitrary(-0.05, 0.05),
          translateY: createNumberArbitrary(-0.05, 0.05),
        }),
      }),
    });

    await fc.assert(
      fc.asyncProperty(fc.tuple(photoArbitrary, photoArbitrary), async (photos) => {
        const aspectRatio = chooseAspectRatio(photos);
        const frames = placePhotos(photos, aspectRatio).map((placement, index) => ({
          ...photos[index],
          placement,
          brightnessGain: 1,
        }));
        const jpeg = await createTestJpeg({ ...photos[0], color: '#c8c8c8' });

        const pixels = await renderFrame(
          { ...frames[0], jpeg },
          chooseCanvasSize(frames, aspectRatio),
        );

        expect(pixels.findIndex((value) => value < 190)).toBe(-1);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
