import type { CatalogueEntry } from '../../src/species/catalogue-file.js';
import { normaliseName } from '../../src/species/normalise-name.js';
import type { Taxon } from './merge-names.js';

/**
 * Gives each taxon the ID that it had in `previousEntries`, found by its name or, after a
 * renaming, by a synonym. A new taxon gets a slug of its name that no previous entry used.
 */
export function assignIds(taxa: Taxon[], previousEntries: CatalogueEntry[]): CatalogueEntry[] {
  const unclaimedIds = new Map(
    previousEntries.map((entry) => [normaliseName(entry.scientificName), entry.id]),
  );
  const reservedIds = new Set(unclaimedIds.values());

  function claimPreviousId(taxon: Taxon): string | undefined {
    for (const key of [taxon.scientificName, ...taxon.synonyms].map(normaliseName)) {
      const id = unclaimedIds.get(key);
      if (unclaimedIds.delete(key)) return id;
    }
    return undefined;
  }

  function createId(taxon: Taxon): string {
    const slug = normaliseName(taxon.scientificName).replaceAll(' ', '-');
    let id = slug;
    for (let suffix = 2; reservedIds.has(id); suffix++) id = `${slug}-${suffix}`;
    return id;
  }

  return taxa.map((taxon) => ({ id: claimPreviousId(taxon) ?? createId(taxon), ...taxon }));
}
