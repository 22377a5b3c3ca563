export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

/** Returns the meteorological season of `month` (1-12). No latitude counts as northern. */
export function getSeason(month: number, latitude: number | null): Season {
  const isSouthern = latitude !== null && latitude < 0;
  const northernMonth = isSouthern ? ((month + 5) % 12) + 1 : month;
  if (northernMonth <= 2 || northernMonth === 12) {
    return 'winter';
  }
  if (northernMonth <= 5) {
    return 'spring';
  }
  return northernMonth <= 8 ? 'summer' : 'autumn';
}
