import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { placePhotos } from './photo-placement.js';
import { IDENTITY_TRANSFORM, transformPoint } from './similarity-transform.js';

function createPhoto(transform = {}, viewpointId = 'lawn') {
  return {
    width: 400,
    height: 300,
    alignment: { viewpointId, transform: { ...IDENTITY_TRANSFORM, ...transform } },
  };
}

/** Returns how far the canvas reaches from the photo's centre; 1 is the photo's edge. */
function getCanvasReach(photo, placement, aspectRatio) {
  const rotation = { ...IDENTITY_TRANSFORM, rotationDeg: -placement.rotationDeg };
  const corners = [0, 1].flatMap((x) =>
    [0, 1].map((y) =>
      transformPoint(
        { x: x - placement.centerX, y: (y - placement.centerY) / aspectRatio },
        rotation,
      ),
    ),
  );
  const distances = corners.flatMap(({ x, y }) => [x, (y * photo.width) / photo.height]);
  return Math.max(...distances.map(Math.abs)) / (placement.width / 2);
}

describe('placePhotos', () => {
  it('crops two shifted photos to the area that both show', () => {
    const placements = placePhotos([createPhoto(), createPhoto({ translateX: 0.2 })], 4 / 3);

    expect(placements).toMatchObject([
      { centerX: expect.closeTo(0.375), width: expect.closeTo(1.25) },
      { centerX: expect.closeTo(0.625), width: expect.closeTo(1.25) },
    ]);
  });

  it('keeps most photos level when the first one is crooked', () => {
    const photos = [0, 5, 5].map((rotationDeg) => createPhoto({ rotationDeg }));

    expect(placePhotos(photos, 4 / 3).map((placement) => placement.rotationDeg)).toEqual([
      -5, 0, 0,
    ]);
  });

  it.each([
    ['without an alignment', { width: 400, height: 300 }],
    ['of another viewpoint', createPhoto({}, 'close-up')],
    ['that barely overlaps', createPhoto({ translateX: 0.6 })],
  ])('centres a photo %s, and does not crop the others for it', (_description, photo) => {
    expect(placePhotos([createPhoto(), photo, createPhoto()], 4 / 3)).toMatchObject([
      { isAligned: true, width: 1 },
      { isAligned: false, centerX: 0.5, centerY: 0.5, width: 1, rotationDeg: 0 },
      { isAligned: true, width: 1 },
    ]);
  });

  it('never leaves part of the canvas uncovered', () => {
    const between = (min, max) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const transform = fc.record({
      scale: between(0.75, 1.5),
      rotationDeg: between(-15, 15),
      translateX: between(-0.25, 0.25),
      translateY: between(-0.25, 0.25),
    });
    const photo = fc.record({
      width: between(300, 600),
      height: between(300, 600),
      alignment: fc.record({ viewpointId: fc.constant('lawn'), transform }),
    });
    const property = fc.property(
      fc.array(photo, { minLength: 1 }),
      between(0.5, 2),
      (photos, aspectRatio) => {
        const reaches = placePhotos(photos, aspectRatio).map((placement, index) =>
          getCanvasReach(photos[index], placement, aspectRatio),
        );

        expect(Math.max(...reaches)).toBeLessThan(1.000001);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
