import { asyncBufferFromFile, parquetReadObjects } from 'hyparquet';
import { compressors } from 'hyparquet-compressors';
import { normaliseName } from '../../src/species/normalise-name.js';
import { extractBinomial } from './extract-binomial.js';

const LAND_PLANT_PHYLA = ['Tracheophyta', 'Bryophyta', 'Marchantiophyta', 'Anthocerotophyta'];

interface TaxonRow {
  phylum: string | null;
  family: string | null;
  scientificName: string;
  taxonRank: string;
}

export interface AcceptedTaxa {
  /** Accepted spelling of each land plant species, by normalised name. */
  speciesNames: Map<string, string>;
  familyByGenus: Map<string, string>;
}

export async function readAcceptedTaxa(parquetPath: string): Promise<AcceptedTaxa> {
  const rows = (await parquetReadObjects({
    file: await asyncBufferFromFile(parquetPath),
    columns: ['phylum', 'family', 'scientificName', 'taxonRank'],
    compressors,
  })) as TaxonRow[];

  const speciesNames = new Map<string, string>();
  const familyByGenus = new Map<string, string>();
  for (const { phylum, family, scientificName, taxonRank } of rows) {
    if (phylum === null || family === null || !LAND_PLANT_PHYLA.includes(phylum)) continue;
    if (taxonRank === 'genus') {
      familyByGenus.set(scientificName, family);
    } else if (extractBinomial(scientificName) === scientificName) {
      speciesNames.set(normaliseName(scientificName), scientificName);
    }
  }
  return { speciesNames, familyByGenus };
}
