import { round } from 'es-toolkit';
import type { Point } from '../alignment/similarity-transform.js';
import { isInWatermark } from '../alignment/watermark.js';
import type { Heatmap } from '../database/schema/heatmaps.js';
import {
  CELL_POINT_INDEXES,
  COLUMN_COUNT,
  MEASUREMENT_POINTS,
  readBrightness,
  ROW_COUNT,
} from './brightness-grid.js';
import {
  getLocalHour,
  getSeasonDayLengthHours,
  getSunAltitudeDeg,
  listDaylightHours,
  type Location,
} from './daylight.js';
import { hasAdequateCoverage, isOneTimeOfDay, type HourCoverage } from './hour-coverage.js';
import type { LightSample } from './light-levels.js';
import { estimateLitFractions } from './lit-fractions.js';
import { isInsidePhoto, projectFractions } from './photo-projection.js';
import {
  listCoveredHours,
  selectSamples,
  type MeasuredPhoto,
  type SeasonSamples,
} from './sample-selection.js';

/** Added before the logarithm, so that noise in near-black pixels is not a large ratio. */
const LUMA_OFFSET = 8;

export interface HeatmapInput {
  /** Oldest first. */
  photos: MeasuredPhoto[];
  location: Location | null;
  coverPhotoId: string | undefined;
}

export type HeatmapValues = Omit<Heatmap, 'id' | 'zoneId' | 'computedAt'>;

export default function buildHeatmaps(input: HeatmapInput): HeatmapValues[] {
  return selectSamples(input.photos, input.location).map((selection) =>
    buildHeatmap(selection, input),
  );
}

function buildHeatmap(
  { season, samples, pool, relaxation }: SeasonSamples,
  { location, coverPhotoId }: HeatmapInput,
): HeatmapValues {
  const latestSample = samples[samples.length - 1];
  const cover = pool.find((photo) => photo.id === coverPhotoId);
  const background = cover && isEveryCellSampled(cover, samples) ? cover : latestSample;
  const { litFractions, hasMovingShadows } = estimateLitFractions(
    samples.map((sample) => readLightSample(sample, background, location)),
  );
  const dayLengthHours = getSeasonDayLengthHours(season, location?.lat ?? null);
  const coverage = {
    daylightHours: listDaylightHours(dayLengthHours, location, latestSample.utcOffsetMinutes),
    coveredHours: listCoveredHours(samples),
  };
  return {
    season,
    backgroundPhotoId: background.id,
    cols: COLUMN_COUNT,
    rows: ROW_COUNT,
    sunHours: litFractions.map((fraction) => round(fraction * dayLengthHours, 1)),
    sampleCount: samples.length,
    dayLengthHours: round(dayLengthHours, 1),
    ...coverage,
    roughEstimateReason: relaxation ?? getRoughEstimateReason(coverage, hasMovingShadows),
    latestSampleAt: latestSample.takenAt,
  };
}

function getRoughEstimateReason(
  coverage: HourCoverage,
  hasMovingShadows: boolean,
): Heatmap['roughEstimateReason'] {
  if (isOneTimeOfDay(coverage)) return 'one_time_of_day';
  if (!hasMovingShadows) return 'no_shadows';
  return hasAdequateCoverage(coverage) ? null : 'few_samples';
}

function isEveryCellSampled(background: MeasuredPhoto, samples: MeasuredPhoto[]): boolean {
  const cells = CELL_POINT_INDEXES.map((indexes) =>
    indexes.map((index) => MEASUREMENT_POINTS[index]),
  );
  return cells.every((cellPoints) =>
    samples.some((sample) =>
      projectFractions(cellPoints, background, sample).some((fraction) =>
        isVisible(fraction, sample),
      ),
    ),
  );
}

function readLightSample(
  sample: MeasuredPhoto,
  background: MeasuredPhoto,
  location: Location | null,
): LightSample {
  return {
    localHour: getLocalHour(sample),
    sunAltitudeDeg: getSunAltitudeDeg(sample, location),
    logBrightness: projectFractions(MEASUREMENT_POINTS, background, sample).map((fraction) =>
      isVisible(fraction, sample)
        ? Math.log(readBrightness(sample.luma, fraction) + LUMA_OFFSET)
        : NaN,
    ),
  };
}

function isVisible(fraction: Point, photo: MeasuredPhoto): boolean {
  return isInsidePhoto(fraction) && !(photo.source === 'camera' && isInWatermark(fraction));
}
