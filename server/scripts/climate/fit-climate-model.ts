// Refits data/climate-model.bin.br and prints its errors. docs/weather.md lists the source files.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { CELL_COUNT, getCellIndex } from '../../src/weather/climate-grid.js';
import {
  CLIMATE_MODEL_URL,
  encodeNormals,
  serialiseClimateModel,
} from '../../src/weather/climate-model.js';
import { predictHeldOutStations, summariseErrors } from './cross-validate.js';
import { createNormalsInterpolator } from './interpolate-normals.js';
import { renderLandMask } from './land-mask.js';
import { readStations } from './stations.js';
import { createCellSiteLookup, readTowns } from './towns.js';

const sourceDirectory = process.argv[2];
if (!sourceDirectory) throw new Error('usage: fit-climate-model.ts SOURCE_DIRECTORY');

const stations = await readStations(join(sourceDirectory, 'wmo_station_normals.csv.gz'));
const towns = await readTowns(join(sourceDirectory, 'cities1000.txt'));
const getCellSite = createCellSiteLookup(towns);

// A held-out station gets its cell's value, as a garden would: its own elevation is not used.
const predictions = predictHeldOutStations(stations, (station) =>
  getCellSite(getCellIndex(station)),
);
console.table({
  minimumC: summariseErrors(predictions, 'minimumC'),
  maximumC: summariseErrors(predictions, 'maximumC'),
  rainfallMm: summariseErrors(predictions, 'rainfallMm'),
});

const landMask = await renderLandMask({
  polygonsPath: join(sourceDirectory, 'land-50m.json'),
  coastlinesPath: join(sourceDirectory, 'land-10m.json'),
  landPoints: [...towns, ...stations],
});
const interpolateNormals = createNormalsInterpolator(stations);
const records = range(CELL_COUNT)
  .filter((cellIndex) => landMask[cellIndex] === 1)
  .map((cellIndex) => encodeNormals(interpolateNormals(getCellSite(cellIndex))));
await writeFile(CLIMATE_MODEL_URL, serialiseClimateModel(landMask, records));
console.log(`Wrote ${records.length} land cells to ${CLIMATE_MODEL_URL.pathname}`);
