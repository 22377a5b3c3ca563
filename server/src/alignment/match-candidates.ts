import { groupBy, sortBy, union } from 'es-toolkit';
import { DAY_MS } from '../clock/durations.js';
import {
  composeTransforms,
  type PhotoAlignment,
  type SimilarityTransform,
} from './similarity-transform.js';

const LARGEST_VIEWPOINT_COUNT = 2;
const NEAREST_VIEWPOINT_COUNT = 3;
const NEAREST_PHOTO_COUNT = 2;
const MAX_MATCH_ATTEMPTS = 12;

export interface NeighbourPhoto {
  id: string;
  takenAt: Date;
  alignment: PhotoAlignment;
}

/** By neighbour ID: the transform from the new photo to it, or null when they do not match. */
export type MatchResults = Map<string, SimilarityTransform | null>;

/**
 * Returns the next neighbour to match a new photo against, or undefined when none is left. The
 * search goes on after a first match, because a photo that matches two viewpoints joins them: a
 * September photo links June's to December's, whichever was imported first.
 */
export function selectNextCandidate<Neighbour extends NeighbourPhoto>(
  takenAt: Date,
  neighbours: Neighbour[],
  results: MatchResults,
): Neighbour | undefined {
  if (results.size >= MAX_MATCH_ATTEMPTS) return undefined;

  const getDistanceMs = (photo: Neighbour): number =>
    Math.abs(photo.takenAt.getTime() - takenAt.getTime());
  const getTimeOfDayDistanceMs = (photo: Neighbour): number =>
    Math.min(getDistanceMs(photo) % DAY_MS, DAY_MS - (getDistanceMs(photo) % DAY_MS));

  const nearestViewpoints = groupByViewpoint(sortBy(neighbours, [getDistanceMs]));
  const largestViewpoints = sortBy(nearestViewpoints, [(photos) => -photos.length]);
  return union(
    largestViewpoints.slice(0, LARGEST_VIEWPOINT_COUNT),
    nearestViewpoints.slice(0, NEAREST_VIEWPOINT_COUNT),
  )
    .filter((photos) => !photos.some((photo) => results.get(photo.id)))
    .flatMap((photos) => [
      ...photos.slice(0, NEAREST_PHOTO_COUNT),
      // At the same time of day the shadows fall alike.
      sortBy(photos, [getTimeOfDayDistanceMs])[0],
    ])
    .find((photo) => !results.has(photo.id));
}

/** Returns the new photo's alignment in each viewpoint that it matched, the largest first. */
export function listMatchedAlignments(
  neighbours: NeighbourPhoto[],
  results: MatchResults,
): PhotoAlignment[] {
  return sortBy(groupByViewpoint(neighbours), [(photos) => -photos.length]).flatMap((photos) =>
    photos
      .flatMap(({ id, alignment }) => {
        const toNeighbour = results.get(id);
        return toNeighbour
          ? [{ ...alignment, transform: composeTransforms(toNeighbour, alignment.transform) }]
          : [];
      })
      .slice(0, 1),
  );
}

export function groupByViewpoint<Photo extends { alignment: PhotoAlignment }>(
  photos: Photo[],
): Photo[][] {
  return Object.values(groupBy(photos, (photo) => photo.alignment.viewpointId));
}
