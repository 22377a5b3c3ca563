import type { Point } from './similarity-transform.js';

const WATERMARK_HEIGHT = 0.11;
const LOGO_WIDTH = 0.25;
const CAPTION_WIDTH = 0.45;

/**
 * Ring stamps its logo at the top left of a snapshot and a caption at the top right. `fraction` is
 * a position in fractions of the photo's width and height.
 */
export function isInWatermark(fraction: Point): boolean {
  return (
    fraction.y < WATERMARK_HEIGHT && (fraction.x < LOGO_WIDTH || fraction.x > 1 - CAPTION_WIDTH)
  );
}
