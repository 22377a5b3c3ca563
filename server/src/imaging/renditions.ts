import sharp, { type Sharp } from 'sharp';

export const FULL_SIZE_PX = 2048;
export const THUMBNAIL_SIZE_PX = 512;
const FULL_SIZE_QUALITY = 85;
const THUMBNAIL_QUALITY = 75;
/** Rec. 601 luma weights of red, green and blue. */
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

export interface Renditions {
  /** Upright sRGB JPEGs without metadata. */
  content: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
  /** Mean luma, 0-1. */
  brightness: number;
}

export function limitLongEdge(image: Sharp, maxSizePx: number): Sharp {
  return image.resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true });
}

export function createThumbnail(image: Buffer): Promise<Buffer> {
  return limitLongEdge(sharp(image), THUMBNAIL_SIZE_PX)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}

export async function createRenditions(jpeg: Uint8Array): Promise<Renditions> {
  // The default, 'warning', also rejects intact photos from phones that write sloppy markers.
  const upright = sharp(jpeg, { failOn: 'truncated', autoOrient: true });
  const { data: content, info } = await limitLongEdge(upright, FULL_SIZE_PX)
    .jpeg({ quality: FULL_SIZE_QUALITY })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await createThumbnail(content);
  const brightness = await measureBrightness(thumbnail);
  return { content, thumbnail, width: info.width, height: info.height, brightness };
}

async function measureBrightness(image: Buffer): Promise<number> {
  const rgb = await sharp(image).raw().toBuffer();
  const [redWeight, greenWeight, blueWeight] = LUMA_WEIGHTS;
  let lumaSum = 0;
  for (let index = 0; index < rgb.length; index += 3) {
    lumaSum += redWeight * rgb[index] + greenWeight * rgb[index + 1] + blueWeight * rgb[index + 2];
  }
  return Math.min(1, lumaSum / (rgb.length / 3) / 255);
}
