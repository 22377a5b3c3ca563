import { range, sum } from 'es-toolkit';
import { Matrix, solve } from 'ml-matrix';
import type { MonthlyNormals } from '../../src/weather/climate-model.js';
import { computeDistanceKm, createNearestSearch, type Site } from './nearest-search.js';
import type { Station } from './stations.js';

const NEIGHBOUR_COUNT = 16;
const CORRELATION_LENGTH_KM = 800;
// Variances are relative to that of the spatially correlated term.
const STATION_NOISE_VARIANCE = 0.03;
const LAPSE_RATE_VARIANCE_PER_SQUARE_KM = 0.3;
const LATITUDE_SLOPE_VARIANCE_PER_SQUARE_DEGREE = 0.02;
const MEAN_VARIANCE = 1e4;
// Prior lapse rates; the neighbours correct them where their elevations differ.
const MINIMUM_LAPSE_RATE_C_PER_M = 0.0055;
const MAXIMUM_LAPSE_RATE_C_PER_M = 0.006;

type Observation = Site & { values: number[] };

/** Kriging weights with a local mean, and linear trends in elevation and latitude about `target`. */
function computeKrigingWeights(target: Site, neighbours: Site[]): number[] {
  const getHeightKm = (site: Site): number => (site.elevationM - target.elevationM) / 1000;
  const getPolewardDegrees = (site: Site): number => Math.abs(site.lat) - Math.abs(target.lat);
  const computeCovariance = (first: Site, second: Site): number =>
    MEAN_VARIANCE +
    Math.exp(-computeDistanceKm(first, second) / CORRELATION_LENGTH_KM) +
    LAPSE_RATE_VARIANCE_PER_SQUARE_KM * getHeightKm(first) * getHeightKm(second) +
    LATITUDE_SLOPE_VARIANCE_PER_SQUARE_DEGREE *
      getPolewardDegrees(first) *
      getPolewardDegrees(second) +
    (first === second ? STATION_NOISE_VARIANCE : 0);

  const covariances = neighbours.map((first) =>
    neighbours.map((second) => computeCovariance(first, second)),
  );
  const targetCovariances = neighbours.map((neighbour) => computeCovariance(neighbour, target));
  return solve(covariances, Matrix.columnVector(targetCovariances)).to1DArray();
}

function createInterpolator(
  observations: Observation[],
  lapseRatePerM: number,
): (site: Site) => number[] {
  const findNeighbours = createNearestSearch(observations, NEIGHBOUR_COUNT);
  return (site) => {
    const neighbours = findNeighbours(site);
    const weights = computeKrigingWeights(site, neighbours);
    return range(12).map((month) =>
      sum(
        neighbours.map(({ values, elevationM }, index) => {
          const valueAtSite = values[month] + lapseRatePerM * (elevationM - site.elevationM);
          return weights[index] * valueAtSite;
        }),
      ),
    );
  };
}

function selectObservations(
  stations: Station[],
  getValues: (station: Station) => number[] | undefined,
): Observation[] {
  return stations.flatMap((station) => {
    const values = getValues(station);
    return values ? { ...station, values } : [];
  });
}

/** Returns a function that estimates the normals at any site from `stations`. */
export function createNormalsInterpolator(stations: Station[]): (site: Site) => MonthlyNormals {
  const interpolateMinima = createInterpolator(
    selectObservations(stations, (station) => station.minimumC),
    MINIMUM_LAPSE_RATE_C_PER_M,
  );
  const interpolateMaxima = createInterpolator(
    selectObservations(stations, (station) => station.maximumC),
    MAXIMUM_LAPSE_RATE_C_PER_M,
  );
  // Square roots stop one wet station from hiding a neighbour's dry season.
  const interpolateRainfallRoots = createInterpolator(
    selectObservations(stations, (station) => station.rainfallMm?.map(Math.sqrt)),
    0,
  );

  return (site) => {
    const minimumC = interpolateMinima(site);
    return {
      minimumC,
      // The two fits are independent, so they can cross far from any station.
      maximumC: interpolateMaxima(site).map((value, month) => Math.max(value, minimumC[month])),
      rainfallMm: interpolateRainfallRoots(site).map((root) => Math.max(root, 0) ** 2),
    };
  };
}
