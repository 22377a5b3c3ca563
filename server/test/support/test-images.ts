import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

export interface TestJpegOptions {
  width?: number;
  height?: number;
  color?: string;
  /** EXIF tags, such as `{ DateTimeOriginal: '2026:12:01 08:00:00' }`. */
  exif?: Record<string, string>;
}

/** Synthetic images that are committed because sharp cannot encode HEIC. */
export function readImageFixture(
  fileName: 'green-display-p3.heic' | 'backyard-12mp.heic',
): Promise<Buffer> {
  return readFile(new URL(`../fixtures/${fileName}`, import.meta.url));
}

export function createTestJpeg({
  width = 320,
  height = 240,
  color = '#4a8f3c',
  exif,
}: TestJpegOptions = {}): Promise<Buffer> {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return (exif ? image.withExif({ IFD2: exif }) : image).jpeg().toBuffer();
}
