import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { getSamplePath } from './sample-data.js';

export const ORNAMENTAL_CATEGORIES = [
  'flower',
  'bulb',
  'foliage',
  'climber',
  'shrub',
  'succulent',
  'houseplant',
];

/** A row of the sample photos' manifest. */
export interface PlantPhotoRow {
  path: string;
  source: string;
  /** A species, a genus or `non_plant`. */
  scientific_name: string;
  common_name: string;
  condition: 'healthy' | 'diseased' | 'unknown';
  split: 'train' | 'val' | 'test';
}

export async function readPlantPhotoManifest(): Promise<PlantPhotoRow[]> {
  return parse<PlantPhotoRow>(await readFile(getSamplePath('plant-photos', 'manifest.csv')), {
    columns: true,
  });
}

export function readPlantPhoto(row: Pick<PlantPhotoRow, 'path'>): Promise<Buffer> {
  return readFile(getSamplePath('plant-photos', row.path));
}
