import { mean, median, range } from 'es-toolkit';
import type { Point } from '../../src/alignment/similarity-transform.js';
import type { GreyFrame } from './video-frames.js';

/** Fractions of the frame's width and height. */
const PATCH_CENTERS = [0.3, 0.5, 0.7].flatMap((x) => [0.3, 0.5, 0.7].map((y) => ({ x, y })));
const PATCH_RADIUS_FRACTION = 0.05;
const SEARCH_RADIUS_FRACTION = 0.12;
const SAMPLES_PER_PATCH_EDGE = 12;

/**
 * Returns the median displacement between consecutive frames, as a fraction of the frame's width.
 * It uses exhaustive block matching, which shares no code or method with the server's alignment.
 */
export function measureMedianMotion(frames: GreyFrame[]): number {
  const displacements = frames
    .slice(1)
    .map((frame, index) =>
      median(PATCH_CENTERS.map((center) => measureDisplacement(frames[index], frame, center))),
    );
  return median(displacements) / frames[0].width;
}

function measureDisplacement(previous: GreyFrame, next: GreyFrame, center: Point): number {
  const { width, height } = previous;
  const [centerX, centerY] = [Math.round(center.x * width), Math.round(center.y * height)];
  const radius = Math.round(PATCH_RADIUS_FRACTION * width);
  const steps = range(-radius, radius, Math.ceil((2 * radius) / SAMPLES_PER_PATCH_EDGE));
  const offsets = Int32Array.from(steps.flatMap((y) => steps.map((x) => y * width + x)));
  const samples = Array.from(
    offsets,
    (offset) => previous.pixels[centerY * width + centerX + offset],
  );
  const meanLuma = mean(samples);
  const patch = Float64Array.from(samples, (luma) => luma - meanLuma);

  const searchRadius = Math.round(SEARCH_RADIUS_FRACTION * width);
  const listCandidates = (origin: number, length: number): number[] =>
    range(
      Math.max(radius, origin - searchRadius),
      Math.min(length - radius, origin + searchRadius),
    );
  let best = { correlation: -Infinity, distance: 0 };
  for (const y of listCandidates(centerY, height)) {
    for (const x of listCandidates(centerX, width)) {
      const correlation = correlatePatch(patch, offsets, next.pixels, y * width + x);
      if (correlation > best.correlation) {
        best = { correlation, distance: Math.hypot(x - centerX, y - centerY) };
      }
    }
  }
  return best.distance;
}

/** Normalised cross-correlation with a zero-mean `patch`, without the patch's own constant norm. */
function correlatePatch(
  patch: Float64Array,
  offsets: Int32Array,
  pixels: Buffer,
  centerIndex: number,
): number {
  let sum = 0;
  let squareSum = 0;
  let productSum = 0;
  for (let index = 0; index < offsets.length; index++) {
    const luma = pixels[centerIndex + offsets[index]];
    sum += luma;
    squareSum += luma * luma;
    productSum += luma * patch[index];
  }
  return productSum / Math.sqrt(squareSum - (sum * sum) / offsets.length + 1);
}
