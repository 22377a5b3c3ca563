import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { extractBinomial } from './extract-binomial.js';
import type { NameGroup } from './merge-names.js';

const PLANTS_AND_FUNGI_DIVISION = '4';
const DUMP_SEPARATOR = /\t\|\t?/;
const RECENT_NAME_PATTERN = /^(\d+),"([^"]+)","([^"]+)"$/;

export interface NcbiPaths {
  /** nodes.dmp and names.dmp of the 2013 release, which has common names. */
  nodesPath: string;
  namesPath: string;
  /** CSV of taxon ID, genus and epithet from the 2022 release, which has newer binomials. */
  recentNamesPath: string;
}

function readLines(path: string): AsyncIterable<string> {
  return createInterface({ input: createReadStream(path) });
}

async function readDivisions(nodesPath: string): Promise<Map<string, string>> {
  const divisionByTaxonId = new Map<string, string>();
  for await (const line of readLines(nodesPath)) {
    const [taxonId, , , , division] = line.split(DUMP_SEPARATOR, 5);
    divisionByTaxonId.set(taxonId, division);
  }
  return divisionByTaxonId;
}

/** Returns one name group for each NCBI taxon that may be a plant. */
export async function readNcbiNameGroups(paths: NcbiPaths): Promise<NameGroup[]> {
  const divisionByTaxonId = await readDivisions(paths.nodesPath);
  const groups = new Map<string, NameGroup>();

  function addBinomial(taxonId: string, name: string, isPreferred = false): void {
    // A binomial can name both a plant and an animal. Taxa added after 2013 have no division.
    const division = divisionByTaxonId.get(taxonId);
    const isBotanical = division === PLANTS_AND_FUNGI_DIVISION;
    if (division !== undefined && !isBotanical) return;
    const binomial = extractBinomial(name);
    if (binomial === undefined) return;
    const group = groups.get(taxonId) ?? { binomials: [], commonNames: [], isBotanical };
    if (isPreferred) group.binomials.unshift(binomial);
    else group.binomials.push(binomial);
    groups.set(taxonId, group);
  }

  const commonNames: { taxonId: string; name: string; isPreferred: boolean }[] = [];
  for await (const line of readLines(paths.namesPath)) {
    const [taxonId, name, , nameClass] = line.split(DUMP_SEPARATOR);
    if (nameClass === 'scientific name' || nameClass.endsWith('synonym')) {
      addBinomial(taxonId, name, nameClass === 'scientific name');
    } else if (nameClass.endsWith('common name')) {
      commonNames.push({ taxonId, name, isPreferred: nameClass === 'genbank common name' });
    }
  }
  for (const { taxonId, name, isPreferred } of commonNames) {
    if (isPreferred) groups.get(taxonId)?.commonNames.unshift(name);
    else groups.get(taxonId)?.commonNames.push(name);
  }
  for await (const line of readLines(paths.recentNamesPath)) {
    const [, taxonId, genus, epithet] = RECENT_NAME_PATTERN.exec(line) ?? [];
    if (taxonId) addBinomial(taxonId, `${genus} ${epithet}`);
  }
  return [...groups.values()];
}
