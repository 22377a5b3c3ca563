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

function openImage(image: Uint8Array): Sharp {
  // The default, 'warning', also rejects intact photos from phones that write sloppy markers.
  return sharp(image, { failOn: 'truncated', autoOrient: true });
}

export function createThumbnail(image: Uint8Array): Promise<Buffer> {
  return limitLongEdge(openImage(image), THUMBNAIL_SIZE_PX)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}

export async function createRenditions(jpeg: Uint8Array): Promise<Renditions> {
  const { width, height } = await openImage(jpeg).metadata();
  const encoding = limitLongEdge(openImage(jpeg), FULL_SIZE_PX)
    .jpeg({ quality: FULL_SIZE_QUALITY })
    .toBuffer({ resolveWithObject: true });
  // A large original is too slow to decode twice. Any other gives both renditions in parallel.
  const thumbnailSource = Math.max(width, height) > FULL_SIZE_PX ? (await encoding).data : jpeg;
  const [{ data: content, info }, preview] = await Promise.all([
    encoding,
    createPreview(thumbnailSource),
  ]);
  return { content, width: info.width, height: info.height, ...preview };
}

async function createPreview(
  image: Uint8Array,
): Promise<Pick<Renditions, 'thumbnail' | 'brightness'>> {
  const thumbnail = await createThumbnail(image);
  return { thumbnail, brightness: await measureBrightness(thumbnail) };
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
