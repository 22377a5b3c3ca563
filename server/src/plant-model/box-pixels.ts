import sharp, { type Region, type Sharp } from 'sharp';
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
  const region = toPixelRegion(box, await photo.metadata());
  return toRgbImage(
    photo.extract(region).resize(MODEL_INPUT_SIZE_PX, MODEL_INPUT_SIZE_PX, {
      fit: 'outside',
      withoutEnlargement: true,
    }),
  );
}

/** Crops an elongated image around its centre, so that `createModelInput` keeps leaf shapes. */
export function limitAspectRatio(image: RgbImage): Promise<RgbImage> {
  const width = Math.min(1, (MAX_ASPECT_RATIO * image.height) / image.width);
  const height = Math.min(1, (MAX_ASPECT_RATIO * image.width) / image.height);
  const centreBox = { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
  return toRgbImage(fromRgbImage(image).extract(toPixelRegion(centreBox, image)));
}

export function createModelInput(image: RgbImage): Promise<RgbImage> {
  return toRgbImage(
    fromRgbImage(image).resize(MODEL_INPUT_SIZE_PX, MODEL_INPUT_SIZE_PX, { fit: 'fill' }),
  );
}

function fromRgbImage({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

async function toRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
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
