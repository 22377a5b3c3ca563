import { inRange } from 'es-toolkit';
import sharp, { type Region, type Sharp } from 'sharp';
import type { PhotoPlacement } from '../../alignment/photo-placement.js';
import {
  composeTransforms,
  IDENTITY_TRANSFORM,
  invertTransform,
  transformPoint,
  type Point,
  type SimilarityTransform,
  type Size,
} from '../../alignment/similarity-transform.js';
import { applyGain, createRgbImage, cropToTopLeft } from './rgb-image.js';

/** Bicubic interpolation reads this far around each sample. */
const INTERPOLATION_RADIUS_PX = 2;
/** Outside this range the photo is resized first: `affine` aliases below it and wastes memory above. */
const MIN_AFFINE_SCALE = 0.7;
const MAX_AFFINE_SCALE = 8;

export interface RenderableFrame extends Size {
  jpeg: Buffer;
  placement: PhotoPlacement;
  brightnessGain: number;
}

/** Draws the photo at its placement with sub-pixel accuracy. Returns the canvas's RGB pixels. */
export async function renderFrame(frame: RenderableFrame, canvas: Size): Promise<Buffer> {
  const { scale } = getPixelTransform(frame, frame.placement, canvas);
  const resizeFactor = inRange(scale, MIN_AFFINE_SCALE, MAX_AFFINE_SCALE) ? 1 : scale;
  const size = {
    width: Math.round(frame.width * resizeFactor),
    height: Math.round(frame.height * resizeFactor),
  };
  const transform = getPixelTransform(size, frame.placement, canvas);
  const region = getSourceRegion(transform, canvas);
  const regionTransform = composeTransforms(createTranslation(region.left, region.top), transform);

  const source = await extractPaddedRegion(frame, size, region);
  const warped = await warpImage(source, region, regionTransform)
    .raw()
    .toBuffer({ resolveWithObject: true });
  // The remaining steps work in place, because each new frame buffer hastens a full garbage collection.
  const pixels = cropToTopLeft(warped.data, warped.info.width, canvas);
  await applyGain(pixels, frame.brightnessGain);
  return pixels;
}

/** Maps photo pixels to canvas pixels, both measured from the top left corner. */
function getPixelTransform(
  photo: Size,
  placement: PhotoPlacement,
  canvas: Size,
): SimilarityTransform {
  return composeTransforms(createTranslation(-photo.width / 2, -photo.height / 2), {
    scale: (placement.width * canvas.width) / photo.width,
    rotationDeg: placement.rotationDeg,
    translateX: placement.centerX * canvas.width,
    translateY: placement.centerY * canvas.height,
  });
}

/** Returns the photo pixels that the canvas needs. They can extend slightly past the photo. */
function getSourceRegion(transform: SimilarityTransform, canvas: Size): Region {
  const { min, max } = getTransformedBounds(canvas, invertTransform(transform));
  const left = Math.floor(min.x) - INTERPOLATION_RADIUS_PX;
  const top = Math.floor(min.y) - INTERPOLATION_RADIUS_PX;
  const right = Math.ceil(max.x) + INTERPOLATION_RADIUS_PX;
  const bottom = Math.ceil(max.y) + INTERPOLATION_RADIUS_PX;
  return { left, top, width: right - left, height: bottom - top };
}

/** Repeats the edge pixels where `region` leaves the image, which would otherwise read as black. */
async function extractPaddedRegion(
  frame: RenderableFrame,
  size: Size,
  region: Region,
): Promise<Sharp> {
  const padding = {
    left: Math.max(0, -region.left),
    top: Math.max(0, -region.top),
    right: Math.max(0, region.left + region.width - size.width),
    bottom: Math.max(0, region.top + region.height - size.height),
  };
  const isInsidePhoto = Object.values(padding).every((length) => length === 0);
  const isResized = size.width !== frame.width || size.height !== frame.height;
  if (isInsidePhoto && !isResized) return sharp(frame.jpeg).extract(region);

  // Sharing a pipeline with `affine`, `extend` would run last and `resize` would misreport the size.
  const padded = sharp(frame.jpeg)
    .resize({ ...size, fit: 'fill' })
    .extract({
      left: region.left + padding.left,
      top: region.top + padding.top,
      width: region.width - padding.left - padding.right,
      height: region.height - padding.top - padding.bottom,
    })
    .extend({ ...padding, extendWith: 'copy' });
  return createRgbImage(await padded.raw().toBuffer(), region);
}

/** Applies `transform`, with the origin of its target at the top left corner of the output. */
function warpImage(image: Sharp, size: Size, transform: SimilarityTransform): Sharp {
  const linearPart = { ...transform, translateX: 0, translateY: 0 };
  const xAxis = transformPoint({ x: 1, y: 0 }, linearPart);
  // libvips starts its output at the rounded corner of these bounds, and addresses pixel centres.
  const { min } = getTransformedBounds(size, linearPart);
  const firstPixelCenter = transformPoint({ x: 0.5, y: 0.5 }, transform);
  return image.affine([xAxis.x, -xAxis.y, xAxis.y, xAxis.x], {
    odx: Math.round(min.x) + firstPixelCenter.x - 0.5,
    ody: Math.round(min.y) + firstPixelCenter.y - 0.5,
  });
}

function getTransformedBounds(
  size: Size,
  transform: SimilarityTransform,
): { min: Point; max: Point } {
  const corners = [0, size.width].flatMap((x) =>
    [0, size.height].map((y) => transformPoint({ x, y }, transform)),
  );
  const xValues = corners.map((corner) => corner.x);
  const yValues = corners.map((corner) => corner.y);
  return {
    min: { x: Math.min(...xValues), y: Math.min(...yValues) },
    max: { x: Math.max(...xValues), y: Math.max(...yValues) },
  };
}

function createTranslation(translateX: number, translateY: number): SimilarityTransform {
  return { ...IDENTITY_TRANSFORM, translateX, translateY };
}
