// Rebuilds data/species-catalogue.json.gz. docs/species.md lists the source files.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { constants, gzipSync } from 'node:zlib';
import { sortBy } from 'es-toolkit';
import { readCareTable } from '../../src/species/care-table.js';
import { CATALOGUE_URL, readCatalogue } from '../../src/species/catalogue-file.js';
import { getGenusName } from '../../src/species/normalise-name.js';
import { assignIds } from './assign-ids.js';
import { applyCareTableNames, cleanNames, createTaxa, prependCommonNames } from './merge-names.js';
import { readAcceptedTaxa } from './read-inaturalist.js';
import { readNcbiNameGroups } from './read-ncbi.js';
import { readWordNetNameGroups } from './read-wordnet.js';

const sourceDirectory = process.argv[2];
if (!sourceDirectory) throw new Error('usage: build-catalogue.ts SOURCE_DIRECTORY');

const acceptedTaxa = await readAcceptedTaxa(join(sourceDirectory, 'cleaned_taxa.parquet'));
const ncbiGroups = await readNcbiNameGroups({
  nodesPath: join(sourceDirectory, 'nodes.dmp'),
  namesPath: join(sourceDirectory, 'names.dmp'),
  recentNamesPath: join(sourceDirectory, 'specData.csv'),
});
const ncbiTaxa = createTaxa(ncbiGroups, acceptedTaxa);

const genusNames = new Set(
  ncbiTaxa.flatMap((taxon) => [taxon.scientificName, ...taxon.synonyms]).map(getGenusName),
);
const wordNetGroups = await readWordNetNameGroups(join(sourceDirectory, 'data.noun'), genusNames);

const gardenNamedTaxa = applyCareTableNames(ncbiTaxa, await readCareTable());
const taxa = cleanNames(prependCommonNames(gardenNamedTaxa, wordNetGroups));
const previousEntries = existsSync(CATALOGUE_URL) ? await readCatalogue() : [];
const entries = sortBy(assignIds(taxa, previousEntries), ['id']);

// One entry a line keeps the file usable with zgrep and zdiff.
const json = `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`;
await writeFile(CATALOGUE_URL, gzipSync(json, { level: constants.Z_BEST_COMPRESSION }));
console.log(`Wrote ${entries.length} entries to ${CATALOGUE_URL.pathname}`);
