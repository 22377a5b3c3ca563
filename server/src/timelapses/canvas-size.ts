import { clamp } from 'es-toolkit';
import type { PhotoPlacement } from '../alignment/photo-placement.js';
import type { Size } from '../alignment/similarity-transform.js';

const MAX_LONG_EDGE_PX = 1920;
const MAX_SHORT_EDGE_PX = 1080;
/** Keeps the date stamp legible on a small photo or a tight crop. */
const MIN_LONG_EDGE_PX = 640;
const MAX_ASPECT_RATIO = 3;
const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Returns the width / height of the typical photo, which then needs no cropping. */
export function chooseAspectRatio(photos: Size[]): number {
  if (photos.length === 0) return DEFAULT_ASPECT_RATIO;
  const aspectRatio = getUpperMedian(photos.map((photo) => photo.width / photo.height));
  return clamp(aspectRatio, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

/** Returns even dimensions, as yuv420p requires, at the resolution of the typical frame. */
export function chooseCanvasSize(
  frames: (Size & { placement: PhotoPlacement })[],
  aspectRatio: number,
): Size {
  const longEdgePerWidth = Math.max(1, 1 / aspectRatio);
  const shortEdgePerWidth = Math.min(1, 1 / aspectRatio);
  const width = clamp(
    getUpperMedian(frames.map((frame) => frame.width / frame.placement.width)),
    MIN_LONG_EDGE_PX / longEdgePerWidth,
    Math.min(MAX_LONG_EDGE_PX / longEdgePerWidth, MAX_SHORT_EDGE_PX / shortEdgePerWidth),
  );
  return { width: roundToEven(width), height: roundToEven(width / aspectRatio) };
}

/** Unlike the mean of the two middle values, this is always the value of a real photo. */
function getUpperMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)];
}

function roundToEven(value: number): number {
  return 2 * Math.round(value / 2);
}
