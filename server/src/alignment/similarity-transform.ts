/**
 * Photo coordinates have their origin at the centre of the upright photo, with x to the right and
 * y down. The unit is the photo's long edge, so a transform holds for every resolution of a photo.
 */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in fractions of a photo's width and height, measured from its top left corner. */
export type Box = Point & Size;

/** Scales and rotates (clockwise) about the origin of photo coordinates, then translates. */
export interface SimilarityTransform {
  scale: number;
  rotationDeg: number;
  translateX: number;
  translateY: number;
}

export interface PhotoAlignment {
  viewpointId: string;
  /** Maps the photo's coordinates to the frame that all photos of the viewpoint share. */
  transform: SimilarityTransform;
}

export const IDENTITY_TRANSFORM: SimilarityTransform = {
  scale: 1,
  rotationDeg: 0,
  translateX: 0,
  translateY: 0,
};

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function transformPoint(point: Point, transform: SimilarityTransform): Point {
  const cos = transform.scale * Math.cos(transform.rotationDeg * RADIANS_PER_DEGREE);
  const sin = transform.scale * Math.sin(transform.rotationDeg * RADIANS_PER_DEGREE);
  return {
    x: cos * point.x - sin * point.y + transform.translateX,
    y: sin * point.x + cos * point.y + transform.translateY,
  };
}

/** Returns the transform that applies `first` and then `second`. */
export function composeTransforms(
  first: SimilarityTransform,
  second: SimilarityTransform,
): SimilarityTransform {
  const translation = transformPoint({ x: first.translateX, y: first.translateY }, second);
  return {
    scale: first.scale * second.scale,
    rotationDeg: first.rotationDeg + second.rotationDeg,
    translateX: translation.x,
    translateY: translation.y,
  };
}

export function invertTransform(transform: SimilarityTransform): SimilarityTransform {
  return composeTransforms(
    { ...IDENTITY_TRANSFORM, translateX: -transform.translateX, translateY: -transform.translateY },
    { ...IDENTITY_TRANSFORM, scale: 1 / transform.scale, rotationDeg: -transform.rotationDeg },
  );
}

/** Converts fractions of a photo's width and height to photo coordinates. */
export function convertFractionToPoint(fraction: Point, size: Size): Point {
  const longEdge = Math.max(size.width, size.height);
  return {
    x: ((fraction.x - 0.5) * size.width) / longEdge,
    y: ((fraction.y - 0.5) * size.height) / longEdge,
  };
}

export function convertPointToFraction(point: Point, size: Size): Point {
  const longEdge = Math.max(size.width, size.height);
  return {
    x: (point.x * longEdge) / size.width + 0.5,
    y: (point.y * longEdge) / size.height + 0.5,
  };
}

/**
 * Moves a box from one photo to another. The box stays upright and keeps its shape, so one that is
 * carried from photo to photo does not grow. The result may extend past the target's edges.
 */
export function transformBox(
  box: Box,
  transform: SimilarityTransform,
  sourceSize: Size,
  targetSize: Size,
): Box {
  const topLeft = convertFractionToPoint(box, sourceSize);
  const sourceCenter = convertFractionToPoint(getBoxCenter(box), sourceSize);
  const halfWidth = (sourceCenter.x - topLeft.x) * transform.scale;
  const halfHeight = (sourceCenter.y - topLeft.y) * transform.scale;
  const { x, y } = transformPoint(sourceCenter, transform);
  const start = convertPointToFraction({ x: x - halfWidth, y: y - halfHeight }, targetSize);
  const end = convertPointToFraction({ x: x + halfWidth, y: y + halfHeight }, targetSize);
  return { ...start, width: end.x - start.x, height: end.y - start.y };
}

export function getBoxCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns the transform from `source`'s photo to `target`'s, or null across viewpoints. */
export function getRelativeTransform(
  source: PhotoAlignment,
  target: PhotoAlignment,
): SimilarityTransform | null {
  return source.viewpointId === target.viewpointId
    ? composeTransforms(source.transform, invertTransform(target.transform))
    : null;
}
