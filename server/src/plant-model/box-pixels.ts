import sharp, { type Region } from 'sharp';
import type { Box } from '../http/field-schemas.js';

export const MODEL_INPUT_SIZE_PX = 256;
/** The model was trained on images stretched by at most this ratio. */
const MAX_ASPECT_RATIO = 1.5;

export interface ImageSize {
  width: number;
  height: number;
}

export interface RgbImage extends ImageSize {
  /** Row-major, three bytes a pixel. */
  data: Uint8Array;
}

/** Rounds `box` to whole pixels inside the image; the region has at least one pixel. */
export function toPixelRegion(box: Box, size: ImageSize): Region {
  const [left, width] = toPixelRange(box.x, box.width, size.width);
  const [top, height] = toPixelRange(box.y, box.height, size.height);
  return { left, top, width, height };
}

/** Decodes the whole box of an upright photo, with a short edge of at most the model's input size. */
export async function decodeBox(photoBytes: Buffer, box: Box): Promise<RgbImage> {
  const photo = sharp(photoBytes);
  const { data, info } = await photo
    .extract(toPixelRegion(box, await photo.metadata()))
    .resize(MODEL_INPUT_SIZE_PX, MODEL_INPUT_SIZE_PX, { fit: 'outside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Crops an elongated image around its centre, and stretches the rest to the model's square. */
export function createModelInput({ data, width, height }: RgbImage): Promise<Uint8Array> {
  const widthFraction = Math.min(1, (MAX_ASPECT_RATIO * height) / width);
  const heightFraction = Math.min(1, (MAX_ASPECT_RATIO * width) / height);
  const centreBox = {
    x: (1 - widthFraction) / 2,
    y: (1 - heightFraction) / 2,
    width: widthFraction,
    height: heightFraction,
  };
  return sharp(data, { raw: { width, height, channels: 3 } })
    .extract(toPixelRegion(centreBox, { width, height }))
    .resize(MODEL_INPUT_SIZE_PX, MODEL_INPUT_SIZE_PX, { fit: 'fill' })
    .raw()
    .toBuffer();
}

function toPixelRange(
  start: number,
  length: number,
  sizePx: number,
): [start: number, length: number] {
  const startPx = Math.min(Math.round(start * sizePx), sizePx - 1);
  const endPx = Math.min(Math.round((start + length) * sizePx), sizePx);
  return [startPx, Math.max(endPx - startPx, 1)];
}
