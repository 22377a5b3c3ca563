import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getSamplePath } from './sample-data.js';

/** Returns the JPEGs of a series, oldest first. Each has its capture time in EXIF. */
export async function readPhotoSeries(name: string): Promise<Buffer[]> {
  const directory = getSamplePath('photo-series', name);
  const fileNames = (await readdir(directory)).sort();
  return Promise.all(fileNames.map((fileName) => readFile(path.join(directory, fileName))));
}
