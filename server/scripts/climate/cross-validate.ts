import { median, partition, range, zipWith } from 'es-toolkit';
import {
  decodeNormals,
  encodeNormals,
  type MonthlyNormals,
} from '../../src/weather/climate-model.js';
import { createNormalsInterpolator } from './interpolate-normals.js';
import type { Site } from './nearest-search.js';
import type { Station } from './stations.js';

const FOLD_COUNT = 10;

export interface ErrorSummary {
  stationCount: number;
  median: number;
  percentile90: number;
}

export interface Prediction {
  station: Station;
  normals: MonthlyNormals;
}

/** Summarises the absolute error of `variable` over all station-months. */
export function summariseErrors(
  predictions: Prediction[],
  variable: keyof MonthlyNormals,
): ErrorSummary {
  const errors = predictions
    .flatMap(({ station, normals }) => {
      const observedValues = station[variable];
      if (!observedValues) return [];
      return zipWith(observedValues, normals[variable], (observed, predicted) =>
        Math.abs(predicted - observed),
      );
    })
    .sort((first, second) => first - second);
  return {
    stationCount: errors.length / 12,
    median: median(errors),
    percentile90: errors[Math.floor(0.9 * errors.length)],
  };
}

/**
 * Predicts each station from a fit that excludes its fold, with the model file's quantisation.
 * `getSite` gives the site at which a station is predicted.
 */
export function predictHeldOutStations(
  stations: Station[],
  getSite: (station: Station) => Site,
): Prediction[] {
  return range(FOLD_COUNT).flatMap((fold) => {
    const [heldOut, training] = partition(stations, (_, index) => index % FOLD_COUNT === fold);
    const interpolateNormals = createNormalsInterpolator(training);
    return heldOut.map((station) => ({
      station,
      normals: decodeNormals(encodeNormals(interpolateNormals(getSite(station)))),
    }));
  });
}
