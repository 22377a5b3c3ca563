import { meanBy, sumBy } from 'es-toolkit';
import {
  IDENTITY_TRANSFORM,
  RADIANS_PER_DEGREE,
  transformPoint,
  type Point,
  type SimilarityTransform,
} from './similarity-transform.js';

export interface PointPair {
  source: Point;
  target: Point;
}

/** Returns the transform from sources to targets with the least squared error. */
export function fitSimilarityTransform(pairs: PointPair[]): SimilarityTransform {
  const sourceCentroid = getCentroid(pairs.map((pair) => pair.source));
  const targetCentroid = getCentroid(pairs.map((pair) => pair.target));
  const centered = pairs.map(({ source, target }) => ({
    source: subtractPoints(source, sourceCentroid),
    target: subtractPoints(target, targetCentroid),
  }));
  const dot = sumBy(centered, ({ source, target }) => source.x * target.x + source.y * target.y);
  const cross = sumBy(centered, ({ source, target }) => source.x * target.y - source.y * target.x);
  const sumOfSquares = sumBy(centered, ({ source }) => source.x ** 2 + source.y ** 2);

  const linearPart = {
    ...IDENTITY_TRANSFORM,
    scale: Math.hypot(dot, cross) / sumOfSquares,
    rotationDeg: Math.atan2(cross, dot) / RADIANS_PER_DEGREE,
  };
  const translation = subtractPoints(targetCentroid, transformPoint(sourceCentroid, linearPart));
  return { ...linearPart, translateX: translation.x, translateY: translation.y };
}

/** Returns the distance between the transformed source and the target. */
export function getResidual({ source, target }: PointPair, transform: SimilarityTransform): number {
  const { x, y } = subtractPoints(transformPoint(source, transform), target);
  return Math.hypot(x, y);
}

function getCentroid(points: Point[]): Point {
  return { x: meanBy(points, (point) => point.x), y: meanBy(points, (point) => point.y) };
}

function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}
