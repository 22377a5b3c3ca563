import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { IDENTITY_TRANSFORM } from '../alignment/similarity-transform.js';
import { placeAroundPlant } from './plant-crop.js';

const SQUARE = { width: 1000, height: 1000 };

function createAlignment(translateX = 0) {
  return { viewpointId: 'viewpoint', transform: { ...IDENTITY_TRANSFORM, translateX } };
}

function createSquareBox(x: number, y: number, size: number) {
  return { x, y, width: size, height: size };
}

function matchClosely(values: Record<string, number>) {
  return mapValues(values, (value) => expect.closeTo(value));
}

describe('placeAroundPlant', () => {
  it.each([
    [
      'centres the plant with a margin',
      createSquareBox(0.1, 0.5, 0.4),
      { centerX: 0.885, centerY: 0.115, width: 1.923 },
    ],
    [
      'limits the zoom on a small plant',
      createSquareBox(0.49, 0.49, 0.02),
      { centerX: 0.5, centerY: 0.5, width: 4 },
    ],
    [
      'keeps the crop inside the photo',
      createSquareBox(0, 0, 0.1),
      { centerX: 2, centerY: 2, width: 4 },
    ],
    [
      'does not crop when the box is the whole photo',
      createSquareBox(0, 0, 1),
      { centerX: 0.5, centerY: 0.5, width: 1 },
    ],
  ])('%s', (_description, box, expectedPlacement) => {
    expect(placeAroundPlant([{ ...SQUARE, box }], 1)).toMatchObject([
      matchClosely(expectedPlacement),
    ]);
  });

  it('finds a plant in the part of a portrait photo that a centred crop would remove', () => {
    const photo = { width: 1000, height: 2000, box: { x: 0, y: 0, width: 1, height: 0.2 } };

    expect(placeAroundPlant([photo], 1)).toMatchObject([matchClosely({ centerY: 1, width: 1 })]);
  });

  it('gives aligned photos one crop, so the plant grows within it', () => {
    const photos = [createSquareBox(0.45, 0.65, 0.1), createSquareBox(0.25, 0.25, 0.5)].map(
      (box) => ({ ...SQUARE, box, alignment: createAlignment() }),
    );

    expect(placeAroundPlant(photos, 1)).toMatchObject(
      Array(2).fill(matchClosely({ centerX: 0.5, centerY: 0.5, width: 1.538 })),
    );
  });

  it('keeps the plant centred when the camera has moved', () => {
    const photos = [
      { ...SQUARE, box: createSquareBox(0.45, 0.45, 0.1), alignment: createAlignment() },
      { ...SQUARE, box: createSquareBox(0.35, 0.45, 0.1), alignment: createAlignment(0.1) },
    ];

    expect(placeAroundPlant(photos, 1)).toMatchObject([
      matchClosely({ centerX: 0.5, width: 4.444 }),
      matchClosely({ centerX: 0.944, width: 4.444 }),
    ]);
  });

  it('still shows a plant that lies outside the area common to aligned photos', () => {
    const photos = [
      { ...SQUARE, box: createSquareBox(0, 0.45, 0.1), alignment: createAlignment() },
      { ...SQUARE, box: createSquareBox(0.45, 0.45, 0.1), alignment: createAlignment(0.2) },
    ];

    expect(placeAroundPlant(photos, 1)[0]).toMatchObject(matchClosely({ centerX: 2, width: 4 }));
  });
});
