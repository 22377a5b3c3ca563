import { readFile } from 'node:fs/promises';
import { partition, range } from 'es-toolkit';
import { getGenusName } from '../../src/species/normalise-name.js';
import { extractBinomial } from './extract-binomial.js';
import type { NameGroup } from './merge-names.js';

const PLANT_LEXICOGRAPHER_FILE = '20';

// A synset line is: offset, lexicographer file, type, hexadecimal lemma count, (lemma, ID) pairs.
function parsePlantLemmas(line: string): string[] {
  const [, lexicographerFile, , lemmaCount, ...fields] = line.split(' ');
  if (lexicographerFile !== PLANT_LEXICOGRAPHER_FILE) return [];
  return range(parseInt(lemmaCount, 16)).map((index) => fields[2 * index].replaceAll('_', ' '));
}

/**
 * Returns one name group for each plant synset. `genusNames` separates a binomial such as
 * "Quercus robur" from a common name of the same shape such as "English oak".
 */
export async function readWordNetNameGroups(
  nounPath: string,
  genusNames: ReadonlySet<string>,
): Promise<NameGroup[]> {
  const lines = (await readFile(nounPath, 'utf8')).split('\n');
  return lines.map(parsePlantLemmas).map((lemmas) => {
    const [latinNames, commonNames] = partition(lemmas, (lemma) =>
      genusNames.has(getGenusName(lemma)),
    );
    return {
      binomials: latinNames.flatMap((name) => extractBinomial(name) ?? []),
      commonNames,
      isBotanical: true,
    };
  });
}
