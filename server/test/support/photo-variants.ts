import sharp, { type Sharp } from 'sharp';
import type { Size } from '../../src/alignment/similarity-transform.js';

/** Red, green and blue, as multiples of a pixel's luma. */
export type Tint = readonly [number, number, number];

export const LEAF_TINTS = {
  brown: [1.2, 0.82, 0.45],
  straw: [1.25, 1.08, 0.72],
  yellow: [1.45, 1.3, 0.45],
  purple: [0.8, 0.42, 0.68],
  silver: [1.12, 1.2, 1.22],
} satisfies Record<string, Tint>;

const RETAKES = {
  '20% darker': (image) => image.linear(0.8),
  '20% brighter': (image) => image.linear(1.2),
  'reframed by 10%': (image, { width, height }) =>
    image.extract({
      left: 0,
      top: 0,
      width: Math.round(0.9 * width),
      height: Math.round(0.9 * height),
    }),
  'halved in resolution': (image, { width }) => image.resize(Math.round(width / 2)),
} satisfies Record<string, (image: Sharp, size: Size) => Sharp>;

export type RetakeName = keyof typeof RETAKES;

export const RETAKE_NAMES = Object.keys(RETAKES) as RetakeName[];

const JPEG_QUALITY = 90;

/** Tints the green pixels. With `share` below 1, only that share of them, from the bottom up. */
export async function recolourLeaves(jpeg: Buffer, tint: Tint, share = 1): Promise<Buffer> {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const pixels = Uint8ClampedArray.from(data);
  const leafOffsets: number[] = [];
  for (let offset = pixels.length - 3; offset >= 0; offset -= 3) {
    const green = pixels[offset + 1];
    if (green > 0.95 * pixels[offset] && green > pixels[offset + 2]) leafOffsets.push(offset);
  }
  for (const offset of leafOffsets.slice(0, share * leafOffsets.length)) {
    const luma = 0.3 * pixels[offset] + 0.6 * pixels[offset + 1] + 0.1 * pixels[offset + 2];
    tint.forEach((gain, channelIndex) => (pixels[offset + channelIndex] = gain * luma));
  }
  return encodeJpeg(
    sharp(pixels, { raw: { width: info.width, height: info.height, channels: 3 } }),
  );
}

/** The same scene as a second shot of it might show it. */
export async function createRetake(jpeg: Buffer, name: RetakeName): Promise<Buffer> {
  const image = sharp(jpeg);
  return encodeJpeg(RETAKES[name](image, await image.metadata()));
}

function encodeJpeg(image: Sharp): Promise<Buffer> {
  return image.jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
