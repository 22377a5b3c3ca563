import { setImmediate } from 'node:timers/promises';
import sharp, { type Sharp } from 'sharp';
import type { Size } from '../../alignment/similarity-transform.js';

export const RGB_CHANNEL_COUNT = 3;
/** Under a millisecond of work between yields to the event loop. */
const GAIN_CHUNK_BYTES = 256 * 1024;

export function createRgbImage(pixels: Buffer, { width, height }: Size): Sharp {
  return sharp(pixels, { raw: { width, height, channels: RGB_CHANNEL_COUNT } });
}

/** Crops in place, and returns the part of `pixels` that holds the result. */
export function cropToTopLeft(pixels: Buffer, sourceWidth: number, size: Size): Buffer {
  const bytesPerRow = size.width * RGB_CHANNEL_COUNT;
  for (let row = 0; row < size.height; row++) {
    const sourceStart = row * sourceWidth * RGB_CHANNEL_COUNT;
    pixels.copyWithin(row * bytesPerRow, sourceStart, sourceStart + bytesPerRow);
  }
  return pixels.subarray(0, size.height * bytesPerRow);
}

/** Multiplies `pixels` in place. A lookup table takes half the CPU time of sharp's `linear`. */
export async function applyGain(pixels: Buffer, gain: number): Promise<void> {
  const table = Uint8ClampedArray.from({ length: 256 }, (_, value) => value * gain);
  for (let start = 0; start < pixels.length; start += GAIN_CHUNK_BYTES) {
    mapBytes(pixels.subarray(start, start + GAIN_CHUNK_BYTES), table);
    await setImmediate();
  }
}

function mapBytes(bytes: Uint8Array, table: Uint8ClampedArray): void {
  for (let index = 0; index < bytes.length; index++) bytes[index] = table[bytes[index]];
}
