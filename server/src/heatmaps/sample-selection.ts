import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { groupByViewpoint } from '../alignment/match-candidates.js';
import type { PhotoAlignment } from '../alignment/similarity-transform.js';
import { toLocalDateTime } from '../clock/local-time.js';
import type { Photo } from '../database/schema/photos.js';
import { getSunAltitudeDeg, type Location } from './daylight.js';
import { getSeason, SEASONS, type Season } from './season.js';

const MIN_CAMERA_DAY_COUNT = 3;
const MIN_MANUAL_TIME_COUNT = 5;
const MIN_BRIGHTNESS = 0.15;
const SUNSET_ALTITUDE_DEG = -1;
/** A lamp-lit garden measures about 0.21. */
const MAX_LAMP_LIT_BRIGHTNESS = 0.25;

export interface MeasuredPhoto extends Pick<
  Photo,
  'id' | 'takenAt' | 'utcOffsetMinutes' | 'source' | 'brightness' | 'width' | 'height'
> {
  alignment: PhotoAlignment;
  luma: Uint8Array;
}

export interface SeasonSamples {
  season: Season;
  samples: MeasuredPhoto[];
  /** The photos of all seasons that `samples` were taken from. */
  pool: MeasuredPhoto[];
  /** Names the filter that had to be dropped to reach enough photos. */
  relaxation: 'mixed_viewpoints' | 'outside_daylight' | null;
}

export function hasEnoughPhotos(photos: MeasuredPhoto[]): boolean {
  const { camera = [], manual = [] } = groupBy(photos, (photo) => photo.source);
  return (
    uniqBy(manual, (photo) => photo.takenAt.getTime()).length >= MIN_MANUAL_TIME_COUNT ||
    uniqBy(camera, (photo) => toLocalDateTime(photo).toISODate()).length >= MIN_CAMERA_DAY_COUNT
  );
}

/** Returns, for each season that has any, the samples of the viewpoint that covers most hours. */
export function selectSamples(photos: MeasuredPhoto[], location: Location | null): SeasonSamples[] {
  const { pools, relaxation } = selectPools(photos, location);
  const options = pools.flatMap((pool) => {
    const samplesBySeason = groupBy(pool, (photo) =>
      getSeason(toLocalDateTime(photo).month, location?.lat ?? null),
    );
    return SEASONS.filter((season) => season in samplesBySeason).map((season) => ({
      season,
      samples: samplesBySeason[season],
      pool,
      relaxation,
    }));
  });
  const bestFirst = sortBy(options, [
    ({ samples }) => -listCoveredHours(samples).length,
    ({ samples }) => -samples.length,
  ]);
  return uniqBy(bestFirst, (option) => option.season);
}

export function listCoveredHours(samples: MeasuredPhoto[]): number[] {
  const hours = new Set(samples.map((sample) => toLocalDateTime(sample).hour));
  return [...hours].sort((first, second) => first - second);
}

function selectPools(
  photos: MeasuredPhoto[],
  location: Location | null,
): { pools: MeasuredPhoto[][]; relaxation: SeasonSamples['relaxation'] } {
  const brightPhotos = photos.filter((photo) => photo.brightness >= MIN_BRIGHTNESS);
  const daylightPhotos = brightPhotos.filter((photo) => isDaylight(photo, location));
  const viewpoints = groupByViewpoint(daylightPhotos).filter(hasEnoughPhotos);
  if (viewpoints.length > 0) return { pools: viewpoints, relaxation: null };
  if (hasEnoughPhotos(daylightPhotos))
    return { pools: [daylightPhotos], relaxation: 'mixed_viewpoints' };
  return { pools: [brightPhotos].filter(hasEnoughPhotos), relaxation: 'outside_daylight' };
}

function isDaylight(photo: MeasuredPhoto, location: Location | null): boolean {
  if (getSunAltitudeDeg(photo, location) > SUNSET_ALTITUDE_DEG) return true;
  // Without a location, the day may be longer than the assumed 12 hours.
  return location === null && photo.brightness > MAX_LAMP_LIT_BRIGHTNESS;
}
