import { uniq, uniqBy } from 'es-toolkit';
import type { CareRow } from '../../src/species/care-table.js';
import type { CatalogueEntry } from '../../src/species/catalogue-file.js';
import { getGenusName, normaliseName } from '../../src/species/normalise-name.js';
import type { AcceptedTaxa } from './read-inaturalist.js';

// Older sources record common names that contain ethnic slurs.
const OFFENSIVE_NAME_PATTERN =
  /kaff?ir|nigger|negro|squaw|hottentot|\bjew(s|'s|bush|\b)|g[iy]psy|digger pine/i;

/** Names that a source gives to one taxon. */
export interface NameGroup {
  binomials: string[];
  commonNames: string[];
  /** False where the source gives no kingdom, so the names may be an animal's. */
  isBotanical: boolean;
}

export type Taxon = Omit<CatalogueEntry, 'id'>;

function listAcceptedNames(group: NameGroup, accepted: AcceptedTaxa): string[] {
  return uniq(
    group.binomials.flatMap((name) => accepted.speciesNames.get(normaliseName(name)) ?? []),
  );
}

/** Extends the accepted genera with outdated ones, which take the family of a renamed species. */
function mapGeneraToFamilies(groups: NameGroup[], accepted: AcceptedTaxa): Map<string, string> {
  const inferredFamilies = groups.flatMap((group) => {
    const [acceptedName = ''] = listAcceptedNames(group, accepted);
    const family = accepted.familyByGenus.get(getGenusName(acceptedName));
    return family ? group.binomials.map((name) => [getGenusName(name), family] as const) : [];
  });
  return new Map([...inferredFamilies, ...accepted.familyByGenus]);
}

/** Returns a taxon for each of NCBI's land plant species and genera, under its accepted name if any. */
export function createTaxa(ncbiGroups: NameGroup[], accepted: AcceptedTaxa): Taxon[] {
  const familyByGenus = mapGeneraToFamilies(
    ncbiGroups.filter((group) => group.isBotanical),
    accepted,
  );
  const taxa = new Map<string, Taxon>();

  function findOrAddTaxon(scientificName: string, family: string): Taxon {
    const key = normaliseName(scientificName);
    const taxon = taxa.get(key) ?? { scientificName, family, commonNames: [], synonyms: [] };
    taxa.set(key, taxon);
    return taxon;
  }

  for (const group of ncbiGroups) {
    const acceptedNames = listAcceptedNames(group, accepted);
    // Plant labels still carry names such as Anemone nemorosa, which no source links to a new one.
    const keepsOutdatedName = acceptedNames.length === 0 && group.isBotanical;
    const speciesNames = keepsOutdatedName ? group.binomials.slice(0, 1) : acceptedNames;
    for (const speciesName of speciesNames) {
      const family = familyByGenus.get(getGenusName(speciesName));
      if (family === undefined) continue;
      findOrAddTaxon(getGenusName(speciesName), family);
      const taxon = findOrAddTaxon(speciesName, family);
      taxon.commonNames.push(...group.commonNames);
      // Where iNaturalist splits an NCBI taxon, its synonyms cannot be attributed.
      if (speciesNames.length === 1) taxon.synonyms.push(...group.binomials);
    }
  }
  return [...taxa.values()];
}

/** Puts the common names of `groups` ahead of those that each matching taxon already has. */
export function prependCommonNames(taxa: Taxon[], groups: NameGroup[]): Taxon[] {
  const namesByBinomial = new Map<string, string[]>();
  for (const { binomials, commonNames } of groups) {
    for (const key of binomials.map(normaliseName)) {
      namesByBinomial.set(key, [...(namesByBinomial.get(key) ?? []), ...commonNames]);
    }
  }
  return taxa.map((taxon) => {
    const addedNames = [taxon.scientificName, ...taxon.synonyms].flatMap(
      (name) => namesByBinomial.get(normaliseName(name)) ?? [],
    );
    return { ...taxon, commonNames: [...addedNames, ...taxon.commonNames] };
  });
}

function findFamily(taxa: Taxon[], scientificName: string): string {
  const isInGenus = (name: string): boolean => getGenusName(name) === getGenusName(scientificName);
  const relatedTaxon =
    taxa.find((taxon) => isInGenus(taxon.scientificName)) ??
    taxa.find((taxon) => taxon.synonyms.some(isInGenus));
  if (!relatedTaxon)
    throw new Error(`no source has the genus of care table row "${scientificName}"`);
  return relatedTaxon.family;
}

/** Gives each care row exactly one taxon under the row's name, merging the taxa of its synonyms. */
export function applyCareTableNames(taxa: Taxon[], careRows: CareRow[]): Taxon[] {
  const taxaByName = new Map(taxa.map((taxon) => [normaliseName(taxon.scientificName), taxon]));
  for (const { scientificName, synonyms } of careRows) {
    const keys = [scientificName, ...synonyms].map(normaliseName);
    const matches = keys.flatMap((key) => taxaByName.get(key) ?? []);
    keys.forEach((key) => taxaByName.delete(key));
    taxaByName.set(normaliseName(scientificName), {
      scientificName,
      family: matches[0]?.family ?? findFamily(taxa, scientificName),
      commonNames: matches.flatMap((taxon) => taxon.commonNames),
      synonyms: [...synonyms, ...matches.flatMap((taxon) => taxon.synonyms)],
    });
  }
  return [...taxaByName.values()];
}

/** Removes repeated and offensive names, and synonyms that are another taxon's scientific name. */
export function cleanNames(taxa: Taxon[]): Taxon[] {
  const scientificNames = new Set(taxa.map((taxon) => normaliseName(taxon.scientificName)));
  return taxa.map((taxon) => ({
    ...taxon,
    commonNames: uniqBy(taxon.commonNames, normaliseName).filter(
      (name) => !OFFENSIVE_NAME_PATTERN.test(name),
    ),
    synonyms: uniqBy(taxon.synonyms, normaliseName).filter(
      (name) => !scientificNames.has(normaliseName(name)),
    ),
  }));
}
