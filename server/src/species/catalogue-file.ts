import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

export const CATALOGUE_URL = new URL('../../data/species-catalogue.json.gz', import.meta.url);

export interface CatalogueEntry {
  id: string;
  /** A binomial, or a single word for a genus. */
  scientificName: string;
  family: string;
  /** The preferred name comes first. */
  commonNames: string[];
  synonyms: string[];
}

export async function readCatalogue(): Promise<CatalogueEntry[]> {
  return JSON.parse(gunzipSync(await readFile(CATALOGUE_URL)).toString()) as CatalogueEntry[];
}
