import type { RgbImage } from '../plant-model/box-pixels.js';

/** A fixed grid bounds the work, whatever the shape of the box. */
const GRID_SIZE = 96;

export interface PixelSample {
  /** The position, in fractions of the box. */
  x: number;
  y: number;
  /** From violet (-90°) through red (0°) to blue (270°), so that no leaf colour wraps around. */
  hueDeg: number;
  saturation: number;
  value: number;
}

/** Returns an even grid of the image's pixels, in HSV. */
export function samplePixels({ data, width, height }: RgbImage): PixelSample[] {
  const samples: PixelSample[] = [];
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const x = (column + 0.5) / GRID_SIZE;
      const y = (row + 0.5) / GRID_SIZE;
      const offset = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
      const red = data[offset];
      const green = data[offset + 1];
      const blue = data[offset + 2];
      const maximum = Math.max(red, green, blue);
      const saturation = maximum === 0 ? 0 : 1 - Math.min(red, green, blue) / maximum;
      samples.push({
        x,
        y,
        hueDeg: computeHueDeg(red, green, blue),
        saturation,
        value: maximum / 255,
      });
    }
  }
  return samples;
}

function computeHueDeg(red: number, green: number, blue: number): number {
  const hueDeg =
    (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  return hueDeg < -90 ? hueDeg + 360 : hueDeg;
}
