import openCvModule, { type KeyPointVector, type Mat, type ORB } from '@techstark/opencv-js';
import { groupBy, range, sortBy, uniqBy } from 'es-toolkit';
import sharp from 'sharp';
import type { PointPair } from './fit-similarity-transform.js';
import {
  estimateViewpointTransform,
  MAX_INLIER_RESIDUAL,
  MIN_INLIER_COUNT,
} from './match-rules.js';
import {
  convertFractionToPoint,
  type Point,
  type SimilarityTransform,
} from './similarity-transform.js';
import { isInWatermark } from './watermark.js';

const WORKING_SIZE_PX = 768;
const MAX_CORNER_COUNT = 20_000;
const TILES_PER_EDGE = 10;
const FEATURES_PER_TILE = 15;
const PYRAMID_SCALE_FACTOR = 1.2;
const PYRAMID_LEVEL_COUNT = 4;
const BORDER_PX = 16;
const DESCRIPTOR_BYTE_COUNT = 32;
/** Lowe's ratio test: a match counts when it is clearly better than the second best. */
const MAX_DISTANCE_RATIO = 0.85;

// The package exports a promise that resolves once its WebAssembly is compiled.
const cv = await Promise.resolve(openCvModule);

export interface FeatureSource {
  image: Uint8Array;
  hasWatermark: boolean;
}

export interface Features {
  /** In photo coordinates. */
  points: Point[];
  descriptors: Uint8Array;
}

export interface FeaturePair {
  source: Features;
  target: Features;
}

// The package's type declarations lack these members.
interface KeyPoint {
  pt: Point;
  response: number;
}

interface Detector extends ORB {
  detect(image: Mat, keyPoints: KeyPointVector): void;
  compute(image: Mat, keyPoints: KeyPointVector, descriptors: Mat): void;
}

interface NativeObject {
  delete(): void;
}

export async function extractFeatures({ image, hasWatermark }: FeatureSource): Promise<Features> {
  const { data, info } = await sharp(image)
    .resize(WORKING_SIZE_PX, WORKING_SIZE_PX, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  return withNativeObjects((track) => {
    const pixels = track(new cv.Mat(info.height, info.width, cv.CV_8UC1));
    pixels.data.set(data);
    // Equalising local contrast finds the same corners in sun and in shadow.
    track(new cv.CLAHE(2, new cv.Size(8, 8))).apply(pixels, pixels);
    const detector = track(
      new cv.ORB(
        MAX_CORNER_COUNT,
        PYRAMID_SCALE_FACTOR,
        PYRAMID_LEVEL_COUNT,
        BORDER_PX,
      ) as Detector,
    );
    const corners = track(new cv.KeyPointVector());
    detector.detect(pixels, corners);

    const getFraction = ({ pt }: KeyPoint): Point => ({
      x: (pt.x + 0.5) / info.width,
      y: (pt.y + 0.5) / info.height,
    });
    const usableCorners = listKeyPoints(corners).filter(
      (corner) => !(hasWatermark && isInWatermark(getFraction(corner))),
    );
    const keyPoints = track(new cv.KeyPointVector());
    for (const corner of selectEvenly(usableCorners, getFraction)) {
      // A corner's measured orientation turns with the light, and garden photos are near level.
      keyPoints.push_back({ ...corner, angle: 0 });
    }
    const descriptors = track(new cv.Mat());
    detector.compute(pixels, keyPoints, descriptors);
    return {
      points: listKeyPoints(keyPoints).map((keyPoint) =>
        convertFractionToPoint(getFraction(keyPoint), info),
      ),
      descriptors: descriptors.data.slice(),
    };
  });
}

function listKeyPoints(vector: KeyPointVector): KeyPoint[] {
  return range(vector.size()).map((index) => vector.get(index) as KeyPoint);
}

/** Keeps the strongest corners of each tile; otherwise foliage, which grows, would have them all. */
function selectEvenly(corners: KeyPoint[], getFraction: (corner: KeyPoint) => Point): KeyPoint[] {
  const tiles = groupBy(sortBy(corners, [(corner) => -corner.response]), (corner) => {
    const { x, y } = getFraction(corner);
    return Math.floor(y * TILES_PER_EDGE) * TILES_PER_EDGE + Math.floor(x * TILES_PER_EDGE);
  });
  return Object.values(tiles).flatMap((tile) => tile.slice(0, FEATURES_PER_TILE));
}

/** Returns the transform from the source photo to the target, or null for another viewpoint. */
export function matchFeatures({ source, target }: FeaturePair): SimilarityTransform | null {
  if (Math.min(source.points.length, target.points.length) < MIN_INLIER_COUNT) return null;
  const pairs = findMatchingPairs(source, target);
  return pairs.length < MIN_INLIER_COUNT ? null : estimateViewpointTransform(findInliers(pairs));
}

function findMatchingPairs(source: Features, target: Features): PointPair[] {
  return withNativeObjects((track) => {
    const [query, train] = [source, target].map(({ points, descriptors }) =>
      track(cv.matFromArray(points.length, DESCRIPTOR_BYTE_COUNT, cv.CV_8UC1, descriptors)),
    );
    const matches = track(new cv.DMatchVectorVector());
    track(new cv.BFMatcher(cv.NORM_HAMMING as number)).knnMatch(query, train, matches, 2);
    const pairs = source.points.flatMap((point, index) => {
      const nearest = track(matches.get(index));
      const [best, second] = [0, 1].map(
        (rank) => nearest.get(rank) as { distance: number; trainIdx: number },
      );
      return best.distance < MAX_DISTANCE_RATIO * second.distance
        ? [{ source: point, target: target.points[best.trainIdx] }]
        : [];
    });
    // Many matches to one target would let a transform that collapses the photo win RANSAC.
    return uniqBy(pairs, (pair) => pair.target);
  });
}

function findInliers(pairs: PointPair[]): PointPair[] {
  return withNativeObjects((track) => {
    const [from, to] = (['source', 'target'] as const).map((side) => {
      const coordinates = pairs.flatMap((pair) => [pair[side].x, pair[side].y]);
      return track(cv.matFromArray(pairs.length, 1, cv.CV_32FC2, coordinates));
    });
    const inlierMask = track(new cv.Mat());
    track(cv.estimateAffine2D(from, to, inlierMask, cv.RANSAC as number, MAX_INLIER_RESIDUAL));
    return pairs.filter((_, index) => inlierMask.data[index] === 1);
  });
}

/** OpenCV's objects live in WebAssembly memory, which the garbage collector does not free. */
function withNativeObjects<Result>(
  run: (track: <Tracked extends NativeObject>(object: Tracked) => Tracked) => Result,
): Result {
  const objects: NativeObject[] = [];
  try {
    return run((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    for (const object of objects) object.delete();
  }
}
