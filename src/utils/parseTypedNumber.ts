const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Accepts spaces, a decimal comma, a degree sign and any dash as the minus sign. NaN if invalid. */
export function parseTypedNumber(text: string): number {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/^[-‐‑‒–—−]\s*/, '-')
    .replace(/\s*°$/, '')
    .replace(',', '.');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
}

/** Also accepts a hemisphere letter, as maps apps write it: "33.9° S" is -33.9. */
export function parseCoordinate(
  text: string,
  [positiveLetter, negativeLetter]: [string, string],
): number {
  const trimmed = text.trim();
  const letter = trimmed.slice(-1).toUpperCase();
  if (letter !== positiveLetter && letter !== negativeLetter) return parseTypedNumber(trimmed);
  const magnitude = parseTypedNumber(trimmed.slice(0, -1));
  // A sign and a letter together are ambiguous.
  if (magnitude < 0) return NaN;
  return letter === negativeLetter ? -magnitude : magnitude;
}
