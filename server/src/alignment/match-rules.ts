import { meanBy } from 'es-toolkit';
import { fitSimilarityTransform, getResidual, type PointPair } from './fit-similarity-transform.js';
import { IDENTITY_TRANSFORM, type SimilarityTransform } from './similarity-transform.js';

/** Distances are in long edges. */
export const MAX_INLIER_RESIDUAL = 0.003;
export const MIN_INLIER_COUNT = 20;
/** Tilting a phone changes the perspective, which a similarity transform only approximates. */
const MAX_SIMILARITY_RESIDUAL = 0.01;
/** Matches that lie in one small patch or strip, such as a date stamp, say nothing of the view. */
const MIN_INLIER_SPREAD = 0.025;
const MAX_SCALE_RATIO = 1.5;
const MAX_ROTATION_DEG = 15;
const MAX_TRANSLATION = 0.3;
const MAX_STATIONARY_DISPLACEMENT = 0.002;

/**
 * Returns the transform that RANSAC's inliers describe, or null when they are too few or the photos
 * are not of one viewpoint. Motion within measurement noise gives exactly the identity, so that a
 * fixed camera does not drift over a long chain of matches.
 */
export function estimateViewpointTransform(inliers: PointPair[]): SimilarityTransform | null {
  const transform = fitSimilarityTransform(inliers);
  const explained = inliers.filter(
    (pair) => getResidual(pair, transform) < MAX_SIMILARITY_RESIDUAL,
  );
  if (
    explained.length < MIN_INLIER_COUNT ||
    !isWidespread(explained) ||
    !isSameViewpoint(transform)
  )
    return null;

  const isStationary = explained.every(
    ({ source }) =>
      getResidual({ source, target: source }, transform) < MAX_STATIONARY_DISPLACEMENT,
  );
  return isStationary ? IDENTITY_TRANSFORM : transform;
}

function isWidespread(pairs: PointPair[]): boolean {
  return (['x', 'y'] as const).every((axis) => {
    const center = meanBy(pairs, ({ source }) => source[axis]);
    return meanBy(pairs, ({ source }) => Math.abs(source[axis] - center)) >= MIN_INLIER_SPREAD;
  });
}

function isSameViewpoint({
  scale,
  rotationDeg,
  translateX,
  translateY,
}: SimilarityTransform): boolean {
  return (
    Math.max(scale, 1 / scale) <= MAX_SCALE_RATIO &&
    Math.abs(rotationDeg) <= MAX_ROTATION_DEG &&
    Math.hypot(translateX, translateY) <= MAX_TRANSLATION
  );
}
