import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import type { MonthlyNormals } from '../../src/weather/climate-model.js';
import type { Site } from './nearest-search.js';

/** A variable is absent unless the station reports all twelve months of it. */
export type Station = Site & Partial<MonthlyNormals>;

type StationRow = Partial<Record<string, string>>;

function parseMonths(row: StationRow, columnPrefix: string): number[] | undefined {
  const values = range(1, 13).map((month) =>
    parseFloat(row[`${columnPrefix}_${String(month).padStart(2, '0')}`] ?? ''),
  );
  return values.every(Number.isFinite) ? values : undefined;
}

/** Reads the stations that have an elevation and are not flagged as outliers. */
export async function readStations(gzippedCsvPath: string): Promise<Station[]> {
  return parse<StationRow>(gunzipSync(await readFile(gzippedCsvPath)), { columns: true })
    .filter((row) => row.is_outlier !== '1' && row.elevation_m !== '')
    .map((row) => ({
      lat: Number(row.latitude),
      lon: Number(row.longitude),
      elevationM: Number(row.elevation_m),
      minimumC: parseMonths(row, 'tmin_c'),
      maximumC: parseMonths(row, 'tmax_c'),
      rainfallMm: parseMonths(row, 'precipitation_mm'),
    }));
}
