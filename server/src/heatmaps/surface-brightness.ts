import { sortBy, sumBy } from 'es-toolkit';
import { ADJACENT_POINT_PAIRS, MEASUREMENT_POINTS } from './brightness-grid.js';
import { getFiniteMean, getFiniteMedian, getFiniteMinimum } from './finite-statistics.js';
import { measureLightLevels } from './light-levels.js';

const ITERATION_COUNT = 3;
/** Decides between always lit and never lit for a point that fits both equally well. */
const ZONE_MEDIAN_WEIGHT = 0.02;
/**
 * Under auto-exposure, a shadow at noon looks like a patch of sun at all other times. Both fit the
 * samples, but only the true surface is free of the shadow's edge, so the smoother one wins.
 */
const ROUGHNESS_WEIGHT = 0.5;

/**
 * Estimates each point's log brightness in shade: its surface colour. `samples` holds log
 * brightness by sample and point, with NaN where a sample does not show the point. The fit finds
 * only a local optimum, so it is run from three starts.
 */
export function estimateSurface(samples: number[][]): number[] {
  const smoothestSample = sortBy(samples, [getRoughness])[0];
  const exposures = samples.map(getFiniteMedian);
  const typicalValues = MEASUREMENT_POINTS.map((_, point) =>
    getFiniteMedian(samples.map((sample, index) => sample[point] - exposures[index])),
  );
  const fits = [smoothestSample, typicalValues, getDarkestValues(samples)].map((start) => {
    const surface = fitSurface(samples, start);
    return {
      surface,
      cost: getFitError(samples, surface) + ROUGHNESS_WEIGHT * getRoughness(surface),
    };
  });
  return sortBy(fits, ['cost'])[0].surface;
}

/** The median, over the points, of each point's darkest log brightness: the zone's shade level. */
export function getZoneMedian(samples: number[][]): number {
  return getFiniteMedian(getDarkestValues(samples));
}

export function subtractSurface(sample: number[], surface: number[]): number[] {
  return sample.map((value, point) => value - surface[point]);
}

/** Alternates between the samples' light levels and the surface that explains them best. */
function fitSurface(samples: number[][], start: number[]): number[] {
  let surface = start;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const levels = samples.map((sample) => measureLightLevels(subtractSurface(sample, surface)));
    const zoneMedian = getFiniteMedian(surface);
    surface = surface.map((_, point) => {
      const readings = samples.map((sample, index) => ({
        ifShaded: sample[point] - levels[index].shade,
        ifLit: sample[point] - levels[index].sun,
      }));
      return fitPoint(
        readings.filter((reading) => Number.isFinite(reading.ifShaded)),
        zoneMedian,
      );
    });
  }
  return surface;
}

/** Each sample offers two values for the point's surface. Returns the one that most agree with. */
function fitPoint(readings: { ifShaded: number; ifLit: number }[], zoneMedian: number): number {
  const candidates = [zoneMedian, ...readings.flatMap(({ ifShaded, ifLit }) => [ifShaded, ifLit])];
  const errors = candidates.map((value) =>
    sumBy(
      readings,
      ({ ifShaded, ifLit }) =>
        Math.min(Math.abs(ifShaded - value), Math.abs(ifLit - value)) +
        ZONE_MEDIAN_WEIGHT * Math.abs(zoneMedian - value),
    ),
  );
  return candidates[errors.indexOf(Math.min(...errors))];
}

function getFitError(samples: number[][], surface: number[]): number {
  const errors = samples.flatMap((sample) => {
    const light = subtractSurface(sample, surface);
    const { shade, sun } = measureLightLevels(light);
    return light.map((value) => Math.min(Math.abs(value - shade), Math.abs(value - sun)));
  });
  return getFiniteMean(errors);
}

function getDarkestValues(samples: number[][]): number[] {
  return MEASUREMENT_POINTS.map((_, point) =>
    getFiniteMinimum(samples.map((sample) => sample[point])),
  );
}

function getRoughness(values: number[]): number {
  const steps = ADJACENT_POINT_PAIRS.map(([first, second]) =>
    Math.abs(values[first] - values[second]),
  );
  return getFiniteMean(steps);
}
