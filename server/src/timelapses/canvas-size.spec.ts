import { describe, expect, it } from 'vitest';
import { placeToCover } from '../alignment/photo-placement.js';
import { chooseAspectRatio, chooseCanvasSize } from './canvas-size.js';

const LANDSCAPE = { width: 300, height: 200 };
const PORTRAIT = { width: 300, height: 400 };

describe('chooseAspectRatio', () => {
  it.each([
    ['follows the majority', [PORTRAIT, LANDSCAPE, PORTRAIT], 0.75],
    ['prefers the wider photo in a tie', [PORTRAIT, LANDSCAPE], 1.5],
    ['limits a panorama', [{ width: 2048, height: 200 }], 3],
  ])('%s', (_description, photos, expectedAspectRatio) => {
    expect(chooseAspectRatio(photos)).toBe(expectedAspectRatio);
  });
});

describe('chooseCanvasSize', () => {
  it.each([
    [2048, 1536, 1440, 1080],
    [2048, 1152, 1920, 1080],
    [1152, 2048, 1080, 1920],
    [2048, 1024, 1920, 960],
    [2048, 2048, 1080, 1080],
    [1001, 751, 1002, 752],
    [320, 240, 640, 480],
  ])(
    'gives photos of %i x %i a canvas of %i x %i',
    (width, height, expectedWidth, expectedHeight) => {
      const frame = { width, height, placement: placeToCover({ width, height }, width / height) };

      expect(chooseCanvasSize([frame], width / height)).toEqual({
        width: expectedWidth,
        height: expectedHeight,
      });
    },
  );
});
