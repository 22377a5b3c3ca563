import { clamp } from 'es-toolkit';
import {
  getRelativeTransform,
  type Box,
  type PhotoAlignment,
  type Size,
} from '../alignment/similarity-transform.js';

export const UNCHANGED_GROWTH = 0.5;
/** Below this share of the box, a green area is mostly noise and no basis for a ratio. */
const MIN_GREEN_FRACTION = 0.02;

export interface GreenAreaSample {
  /** The green share of `box`. */
  greenFraction: number;
  box: Box;
  photo: Size;
  alignment: PhotoAlignment | null;
}

export interface Growth {
  growth: number;
  /** Null when there is nothing to compare with. */
  greenAreaRatio: number | null;
}

export function computeGrowth(
  current: GreenAreaSample,
  previous: GreenAreaSample | undefined,
): Growth {
  if (!previous || previous.greenFraction < MIN_GREEN_FRACTION) {
    return { growth: UNCHANGED_GROWTH, greenAreaRatio: null };
  }
  const greenAreaRatio =
    (current.greenFraction / previous.greenFraction) * computeBoxAreaRatio(current, previous);
  return { growth: clamp(UNCHANGED_GROWTH * greenAreaRatio, 0, 1), greenAreaRatio };
}

/** Compares the boxes in a common frame. Without one they count as equal, so stepping closer is not growth. */
function computeBoxAreaRatio(current: GreenAreaSample, previous: GreenAreaSample): number {
  const transform =
    current.alignment &&
    previous.alignment &&
    getRelativeTransform(current.alignment, previous.alignment);
  return transform
    ? (computeBoxArea(current) * transform.scale ** 2) / computeBoxArea(previous)
    : 1;
}

/** In units of the photo's long edge, squared. */
function computeBoxArea({ box, photo: { width, height } }: GreenAreaSample): number {
  return (box.width * width * box.height * height) / Math.max(width, height) ** 2;
}
