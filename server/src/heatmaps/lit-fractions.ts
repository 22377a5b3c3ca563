import { groupBy, range, sortBy } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { CELL_POINT_INDEXES } from './brightness-grid.js';
import { getFiniteMean } from './finite-statistics.js';
import {
  getContrast,
  getLitThreshold,
  correctSample,
  type CorrectedSample,
  type LightSample,
  type LightLevels,
} from './light-levels.js';
import { estimateSurface, getZoneMedian } from './surface-brightness.js';

/** Wet paving and a changing sky reach about 1.4 on overcast days; sun reaches 2 or more. */
const UNMISTAKABLE_SHADOW_CONTRAST = 1.5;
/** The share of the view that a fainter shadow must leave, and also reach, to count as moving. */
const MIN_MOVED_FRACTION = 0.13;
/** A lower sun is behind the skyline of almost every garden. */
const MIN_SUNLIT_ALTITUDE_DEG = 3;
const MOSTLY_LIT_FRACTION = 0.5;
const SAME_TIME_OF_DAY_HOURS = 0.5;
/** The surface fit takes quadratic time, so it uses this many samples at most. */
const MAX_SURFACE_SAMPLE_COUNT = 24;

/** By measurement point: 1 when lit, 0 when shaded and NaN when not shown. */
type LitMask = number[];

/** Returns the fraction of the day for which each cell is lit. */
export function estimateLitFractions(unorderedSamples: LightSample[]): {
  litFractions: number[];
  hasMovingShadows: boolean;
} {
  const orderedSamples = sortBy(unorderedSamples, ['localHour']);
  const surface = estimateSurface(selectAcrossHours(orderedSamples));
  const samples = orderedSamples.map((sample) => correctSample(sample, surface));
  const shadowedSamples = samples.filter(showsShadows);
  const hasMovingShadows = detectMovingShadows(shadowedSamples);
  const masks = hasMovingShadows
    ? samples.map((sample) =>
        showsShadows(sample)
          ? createMask(sample.light, sample.levels)
          : inferMask(sample, shadowedSamples),
      )
    : createUncorrectedMasks(samples);
  return { litFractions: averageByHour(samples, masks), hasMovingShadows };
}

/** Takes one sample from each hour in turn. */
function selectAcrossHours<Sample extends LightSample>(samples: Sample[]): Sample[] {
  const hours = groupByHour(samples);
  return range(MAX_SURFACE_SAMPLE_COUNT)
    .flatMap((index) => hours.flatMap((hourSamples) => hourSamples.slice(index, index + 1)))
    .slice(0, MAX_SURFACE_SAMPLE_COUNT);
}

function showsShadows(sample: CorrectedSample): boolean {
  return getContrast(sample.levels) > 1;
}

/** A phone's tone mapping can make shadows as faint as wet paving, but wet paving stays put. */
function detectMovingShadows(shadowedSamples: CorrectedSample[]): boolean {
  const masks = selectAcrossHours(shadowedSamples).map(({ light, levels }) =>
    createMask(light, levels),
  );
  const getNewlyLitFraction = (before: LitMask, after: LitMask): number =>
    getFiniteMean(after.map((value, point) => value * (1 - before[point])));
  const movedFractions = masks.flatMap((first) =>
    masks.map((second) =>
      Math.min(getNewlyLitFraction(first, second), getNewlyLitFraction(second, first)),
    ),
  );
  return (
    movedFractions.some((fraction) => fraction >= MIN_MOVED_FRACTION) ||
    shadowedSamples.some(({ levels }) => getContrast(levels) >= UNMISTAKABLE_SHADOW_CONTRAST)
  );
}

/**
 * An evenly lit sample is all sun, all shade or overcast, and auto-exposure makes these look alike.
 * The samples with shadows just before and after its time of day decide.
 */
function inferMask(sample: CorrectedSample, shadowedSamples: CorrectedSample[]): LitMask {
  const nextIndex = sortedIndexBy(shadowedSamples, sample, ({ localHour }) => localHour);
  const neighbours = shadowedSamples.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
  const sameTime = neighbours.find(
    ({ localHour }) => Math.abs(localHour - sample.localHour) <= SAME_TIME_OF_DAY_HOURS,
  );
  const sameTimeMask = sameTime ? createMask(sameTime.light, sameTime.levels) : [];
  const masks = neighbours.map(({ light, levels }) => createMask(light, levels));
  const isSunny =
    sample.sunAltitudeDeg >= MIN_SUNLIT_ALTITUDE_DEG &&
    masks.some((mask) => getFiniteMean(mask) > MOSTLY_LIT_FRACTION) &&
    neighbours.some(({ levels }) => sample.levels.sun > getLitThreshold(levels));
  return sample.light.map((value, point) => {
    if (Number.isNaN(value)) return NaN;
    if (Number.isFinite(sameTimeMask[point])) return sameTimeMask[point];
    const isShadedBeforeAndAfter = masks.length === 2 && masks.every((mask) => mask[point] === 0);
    return Number(isSunny && !isShadedBeforeAndAfter);
  });
}

function createUncorrectedMasks(samples: LightSample[]): LitMask[] {
  const zoneMedian = getZoneMedian(samples);
  return samples.map((sample) =>
    createMask(sample.logBrightness, { shade: zoneMedian, sun: zoneMedian }),
  );
}

function createMask(values: number[], levels: LightLevels): LitMask {
  const threshold = getLitThreshold(levels);
  return values.map((value) => (Number.isNaN(value) ? NaN : Number(value > threshold)));
}

/** Each hour has one unit of weight, so 90 noon snapshots do not outweigh one morning photo. */
function averageByHour(samples: LightSample[], masks: LitMask[]): number[] {
  const hours = groupByHour(
    samples.map(({ localHour }, index) => ({ localHour, mask: masks[index] })),
  );
  return CELL_POINT_INDEXES.map((points) => {
    const getLitShare = ({ mask }: { mask: LitMask }): number =>
      getFiniteMean(points.map((point) => mask[point]));
    return getFiniteMean(hours.map((hourSamples) => getFiniteMean(hourSamples.map(getLitShare))));
  });
}

function groupByHour<Sample extends { localHour: number }>(samples: Sample[]): Sample[][] {
  return Object.values(groupBy(samples, (sample) => Math.floor(sample.localHour)));
}
