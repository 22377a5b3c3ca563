import { groupBy, median, medianBy, sortBy } from 'es-toolkit';
import {
  composeTransforms,
  convertFractionToPoint,
  IDENTITY_TRANSFORM,
  transformPoint,
  type PhotoAlignment,
  type Point,
  type SimilarityTransform,
  type Size,
} from './similarity-transform.js';

/** A photo that would narrow the common crop below this share of a typical photo is not aligned. */
const MIN_CROP_FRACTION = 0.6;

export interface PhotoPlacement {
  /** The photo's centre, in fractions of the canvas width and height. */
  centerX: number;
  centerY: number;
  /** The photo's width as a fraction of the canvas width. */
  width: number;
  /** Clockwise, about the photo's centre. */
  rotationDeg: number;
}

export interface PlaceablePhoto extends Size {
  alignment?: PhotoAlignment;
}

interface ViewpointPhoto extends Size, PhotoAlignment {
  index: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/**
 * Places each photo so that it covers a canvas of `aspectRatio` (width / height). Photos of one
 * viewpoint line up, cropped to the area that all of them show. Any other photo is centred.
 */
export function placePhotos(
  photos: PlaceablePhoto[],
  aspectRatio: number,
): (PhotoPlacement & { isAligned: boolean })[] {
  const viewpointPhotos = photos.flatMap(({ width, height, alignment }, index) =>
    alignment ? [{ index, width, height, ...alignment }] : [],
  );
  const viewpoints = Object.values(groupBy(viewpointPhotos, (photo) => photo.viewpointId));
  const placements = new Map(viewpoints.flatMap((group) => placeViewpoint(group, aspectRatio)));
  return photos.map((photo, index) => ({
    ...(placements.get(index) ?? placeToCover(photo, aspectRatio)),
    isAligned: placements.has(index),
  }));
}

export function placeToCover(size: Size, aspectRatio: number): PhotoPlacement {
  const width = Math.max(1, size.width / size.height / aspectRatio);
  return { centerX: 0.5, centerY: 0.5, width, rotationDeg: 0 };
}

function placeViewpoint(photos: ViewpointPhoto[], aspectRatio: number): [number, PhotoPlacement][] {
  // The canvas takes the median tilt, because the viewpoint's first photo may be the crooked one.
  const rotationDeg = -medianBy(photos, (photo) => photo.transform.rotationDeg);
  const frames = photos.map((photo) => {
    const transform = composeTransforms(photo.transform, { ...IDENTITY_TRANSFORM, rotationDeg });
    return { photo, transform, bounds: getInnerBounds(photo, transform) };
  });
  const { crop, included } = findCommonCrop(
    frames.map((frame) => frame.bounds),
    aspectRatio,
  );
  if (included.size < 2) {
    return [];
  }

  const cropWidth = getFittedWidth(crop, aspectRatio);
  const cropHeight = cropWidth / aspectRatio;
  return frames
    .filter((frame) => included.has(frame.bounds))
    .map(({ photo, transform }) => [
      photo.index,
      {
        centerX: 0.5 + (transform.translateX - (crop.left + crop.right) / 2) / cropWidth,
        centerY: 0.5 + (transform.translateY - (crop.top + crop.bottom) / 2) / cropHeight,
        width: (transform.scale * Math.min(1, photo.width / photo.height)) / cropWidth,
        rotationDeg: transform.rotationDeg,
      },
    ]);
}

/** Intersects the bounds, most typical first, so that outliers are the ones left out. */
function findCommonCrop(
  allBounds: Bounds[],
  aspectRatio: number,
): { crop: Bounds; included: Set<Bounds> } {
  const getMedianEdge = (edge: keyof Bounds): number =>
    median(allBounds.map((bounds) => bounds[edge]));
  const typical = {
    left: getMedianEdge('left'),
    top: getMedianEdge('top'),
    right: getMedianEdge('right'),
    bottom: getMedianEdge('bottom'),
  };
  const minWidth = MIN_CROP_FRACTION * getFittedWidth(typical, aspectRatio);
  const ordered = sortBy(allBounds, [
    (bounds) => -getFittedWidth(intersectBounds(bounds, typical), aspectRatio),
  ]);

  let crop = typical;
  const included = new Set<Bounds>();
  for (const bounds of ordered) {
    const narrowed = intersectBounds(crop, bounds);
    if (getFittedWidth(narrowed, aspectRatio) > minWidth) {
      crop = narrowed;
      included.add(bounds);
    }
  }
  return { crop, included };
}

/** Returns an upright rectangle that lies inside the transformed photo. */
function getInnerBounds(size: Size, transform: SimilarityTransform): Bounds {
  const getCorner = (x: number, y: number): Point =>
    transformPoint(convertFractionToPoint({ x, y }, size), transform);
  return {
    left: Math.max(getCorner(0, 0).x, getCorner(0, 1).x),
    top: Math.max(getCorner(0, 0).y, getCorner(1, 0).y),
    right: Math.min(getCorner(1, 0).x, getCorner(1, 1).x),
    bottom: Math.min(getCorner(0, 1).y, getCorner(1, 1).y),
  };
}

function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** Returns the width of the largest rectangle of `aspectRatio` inside `bounds`. */
function getFittedWidth(bounds: Bounds, aspectRatio: number): number {
  const width = Math.min(bounds.right - bounds.left, (bounds.bottom - bounds.top) * aspectRatio);
  return Math.max(0, width);
}
