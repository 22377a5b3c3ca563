import { uniqBy, upperFirst } from 'es-toolkit';
import type { species, speciesNames } from '../database/schema/species.js';
import type { CareRow } from './care-table.js';
import type { CatalogueEntry } from './catalogue-file.js';
import { getGenusName, normaliseName } from './normalise-name.js';
import { computeNameWeight } from './search-ranking.js';

type SpeciesRow = typeof species.$inferInsert;
type NameRow = typeof speciesNames.$inferInsert;

/** Joins the catalogue to the care table. A species without a care row takes its genus's traits. */
export function buildSpeciesRows(entries: CatalogueEntry[], careRows: CareRow[]): SpeciesRow[] {
  const careRowsByName = new Map(careRows.map((row) => [row.scientificName, row]));

  return entries.map((entry) => {
    const genusName = getGenusName(entry.scientificName);
    const careRow = careRowsByName.get(entry.scientificName);
    const traitRow = careRow ?? careRowsByName.get(genusName);
    const commonNames = uniqBy(
      [...(careRow?.commonNames ?? []), ...entry.commonNames],
      normaliseName,
    ).map(upperFirst);
    return {
      id: entry.id,
      rank: entry.scientificName === genusName ? 'genus' : 'species',
      scientificName: entry.scientificName,
      displayName: commonNames[0] ?? entry.scientificName,
      family: entry.family,
      commonNames,
      synonyms: entry.synonyms,
      category: careRow?.category,
      popularity: careRow?.popularity,
      careRowIndex: careRow && careRows.indexOf(careRow),
      traitRank: traitRow && (traitRow.scientificName === genusName ? 'genus' : 'species'),
      ...traitRow?.traits,
    };
  });
}

/** Lists the searchable names of each species, each once. */
export function buildNameRows(speciesRows: SpeciesRow[], careRows: CareRow[]): NameRow[] {
  const careNames = new Map(
    careRows.map((row) => [row.scientificName, new Set(row.commonNames.map(normaliseName))]),
  );

  return speciesRows.flatMap((row) => {
    const scientificNames = [row.scientificName, ...row.synonyms].map(normaliseName);
    const names = new Set([...scientificNames, ...row.commonNames.map(normaliseName)]);
    return [...names].map((name) => ({
      speciesId: row.id,
      name,
      isScientific: scientificNames.includes(name),
      weight: computeNameWeight({
        popularity: row.popularity ?? 0,
        hasCommonName: row.commonNames.length > 0,
        isPreferredName:
          name === scientificNames[0] || careNames.get(row.scientificName)?.has(name) === true,
      }),
    }));
  });
}
