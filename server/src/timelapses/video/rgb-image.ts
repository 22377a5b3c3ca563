import sharp, { type Sharp } from 'sharp';
import type { Size } from '../../alignment/similarity-transform.js';

export const RGB_CHANNEL_COUNT = 3;

export function createRgbImage(pixels: Buffer, { width, height }: Size): Sharp {
  return sharp(pixels, { raw: { width, height, channels: RGB_CHANNEL_COUNT } });
}
