import { sortBy, sumBy } from 'es-toolkit';
import { ADJACENT_POINT_PAIRS, MEASUREMENT_POINTS } from './brightness-grid.js';
import {
  getFiniteMaximum,
  getFiniteMean,
  getFiniteMedian,
  getFiniteMinimum,
} from './finite-statistics.js';
import { correctSample, type LightSample } from './light-levels.js';

const ITERATION_COUNT = 3;
/** Decides between always lit and never lit for a point that fits both equally well. */
const ZONE_MEDIAN_WEIGHT = 0.02;
/**
 * Under auto-exposure, a shadow at noon looks like a patch of sun at all other times. Both fit the
 * samples, but only the true surface is free of the shadow's edge, so the smoother one wins.
 */
const SURFACE_ROUGHNESS_WEIGHT = 0.5;
/** Edges in the light cost too; otherwise dark shrubs would pass for permanent shadows. */
const LIGHT_ROUGHNESS_WEIGHT = 0.4;

/**
 * Estimates each point's log brightness in shade: its surface colour. The fit finds only a local
 * optimum, so it is run from several starts.
 */
export function estimateSurface(samples: LightSample[]): number[] {
  const fits = listStartingSurfaces(samples).map((start) => {
    const surface = fitSurface(samples, start);
    return { surface, cost: getCost(samples, surface) };
  });
  return sortBy(fits, ['cost'])[0].surface;
}

/** The median, over the points, of each point's darkest log brightness: the zone's shade level. */
export function getZoneMedian(samples: LightSample[]): number {
  return getFiniteMedian(
    MEASUREMENT_POINTS.map((_, point) =>
      getFiniteMinimum(samples.map((sample) => sample.logBrightness[point])),
    ),
  );
}

/** The sample with fewest edges, and each point at its darkest, typical and brightest. */
function listStartingSurfaces(samples: LightSample[]): number[][] {
  const images = samples.map((sample) => sample.logBrightness);
  const exposures = images.map(getFiniteMedian);
  const valuesByPoint = MEASUREMENT_POINTS.map((_, point) =>
    images.map((image, index) => image[point] - exposures[index]),
  );
  return [
    sortBy(images, [getRoughness])[0],
    valuesByPoint.map(getFiniteMinimum),
    valuesByPoint.map(getFiniteMedian),
    valuesByPoint.map(getFiniteMaximum),
  ];
}

/** Alternates between the samples' light levels and the surface that explains them best. */
function fitSurface(samples: LightSample[], start: number[]): number[] {
  let surface = start;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const levels = samples.map((sample) => correctSample(sample, surface).levels);
    const zoneMedian = getFiniteMedian(surface);
    surface = surface.map((_, point) => {
      const readings = samples.map((sample, index) => ({
        ifShaded: sample.logBrightness[point] - levels[index].shade,
        ifLit: sample.logBrightness[point] - levels[index].sun,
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

function getCost(samples: LightSample[], surface: number[]): number {
  const sampleCosts = samples.map((sample) => {
    const { light, levels } = correctSample(sample, surface);
    const errors = light.map((value) =>
      Math.min(Math.abs(value - levels.shade), Math.abs(value - levels.sun)),
    );
    return getFiniteMean(errors) + LIGHT_ROUGHNESS_WEIGHT * getRoughness(light);
  });
  return getFiniteMean(sampleCosts) + SURFACE_ROUGHNESS_WEIGHT * getRoughness(surface);
}

function getRoughness(values: number[]): number {
  const steps = ADJACENT_POINT_PAIRS.map(([first, second]) =>
    Math.abs(values[first] - values[second]),
  );
  return getFiniteMean(steps);
}
