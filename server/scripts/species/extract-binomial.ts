const BINOMIAL_PATTERN = /^([A-Z][a-z]+) ([x×] )?([a-z][a-z-]+)(?: (?:var|subsp|f)\. [a-z-]+)*$/;
const PLACEHOLDER_EPITHETS = ['hybrid', 'cultivar', 'complex', 'group', 'clade', 'sp', 'spp'];

/**
 * Returns the species name of a species, subspecies, variety or form. Returns undefined for any
 * other name, such as a hybrid formula, an unnamed specimen or a name with its author.
 */
export function extractBinomial(name: string): string | undefined {
  const [, genus, hybridSign, epithet] = BINOMIAL_PATTERN.exec(name) ?? [];
  if (!genus || !epithet || PLACEHOLDER_EPITHETS.includes(epithet)) return undefined;
  return hybridSign ? `${genus} × ${epithet}` : `${genus} ${epithet}`;
}
