import {
  convertFractionToPoint,
  convertPointToFraction,
  getRelativeTransform,
  transformPoint,
  type PhotoAlignment,
  type Point,
  type Size,
} from '../alignment/similarity-transform.js';

export interface AlignedPhoto extends Size {
  alignment: PhotoAlignment;
}

/** Maps fractions of `source` to fractions of `target`. Across viewpoints they stay unchanged. */
export function projectFractions(
  fractions: Point[],
  source: AlignedPhoto,
  target: AlignedPhoto,
): Point[] {
  const transform = getRelativeTransform(source.alignment, target.alignment);
  if (!transform) return fractions;
  return fractions.map((fraction) =>
    convertPointToFraction(
      transformPoint(convertFractionToPoint(fraction, source), transform),
      target,
    ),
  );
}

export function isInsidePhoto({ x, y }: Point): boolean {
  return x >= 0 && x < 1 && y >= 0 && y < 1;
}
