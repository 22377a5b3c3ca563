import { readFile } from 'node:fs/promises';
import { groupBy, sumBy } from 'es-toolkit';
import { getCellCentre, getCellIndex } from '../../src/weather/climate-grid.js';
import { computeDistanceKm, createNearestSearch, type Site } from './nearest-search.js';

const GEONAMES_COLUMNS = { lat: 4, lon: 5, population: 14, elevationM: 16 };
const MISSING_ELEVATION = -9999;
const MINIMUM_POPULATION = 1000;
const NEAREST_TOWN_COUNT = 6;

export interface Town extends Site {
  population: number;
}

/** Reads a GeoNames dump such as cities1000.txt. */
export async function readTowns(path: string): Promise<Town[]> {
  const lines = (await readFile(path, 'utf8')).trimEnd().split('\n');
  return lines.map((line) => {
    const fields = line.split('\t');
    const elevationM = Number(fields[GEONAMES_COLUMNS.elevationM]);
    return {
      lat: Number(fields[GEONAMES_COLUMNS.lat]),
      lon: Number(fields[GEONAMES_COLUMNS.lon]),
      population: Math.max(Number(fields[GEONAMES_COLUMNS.population]), MINIMUM_POPULATION),
      // The elevation model behind GeoNames has no data over the sea, so such a town is coastal.
      elevationM: elevationM === MISSING_ELEVATION ? 0 : elevationM,
    };
  });
}

function averageSites(towns: Town[], getWeight: (town: Town) => number): Site {
  const totalWeight = sumBy(towns, getWeight);
  const averageField = (field: keyof Site): number =>
    sumBy(towns, (town) => town[field] * getWeight(town)) / totalWeight;
  return {
    lat: averageField('lat'),
    lon: averageField('lon'),
    elevationM: averageField('elevationM'),
  };
}

/**
 * Returns a function that gives the site which represents a grid cell. Gardens are where people
 * live, so this is the population-weighted mean of the cell's towns, not its mean terrain. A cell
 * without a town takes its centre and the elevation of the nearest towns.
 */
export function createCellSiteLookup(towns: Town[]): (cellIndex: number) => Site {
  const townsByCell = groupBy(towns, getCellIndex);
  const findNearestTowns = createNearestSearch(towns, NEAREST_TOWN_COUNT);

  return (cellIndex) => {
    const cellTowns = townsByCell[cellIndex];
    if (cellTowns) return averageSites(cellTowns, (town) => town.population);
    const centre = getCellCentre(cellIndex);
    const { elevationM } = averageSites(
      findNearestTowns(centre),
      (town) => computeDistanceKm(centre, town) ** -2,
    );
    return { ...centre, elevationM };
  };
}
