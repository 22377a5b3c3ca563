/**
 * Reduces a plant name to lower-case ASCII words, without accents, apostrophes or hybrid signs.
 * Stored names and queries both pass through it, so the result is safe in a LIKE pattern.
 */
export function normaliseName(name: string): string {
  return name
    .replace(/[™®]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'‘’]/gu, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && word !== 'x')
    .join(' ');
}

/** Returns the first word of a scientific name. */
export function getGenusName(scientificName: string): string {
  return scientificName.replace(/ .*/, '');
}
