import type { LightNeed } from '../species/species.dto.js';

const MIN_FULL_SUN_HOURS = 6;
const MIN_PART_SUN_HOURS = 3;

export type LightCategory = LightNeed;

export function getLightCategory(sunHours: number): LightCategory {
  if (sunHours >= MIN_FULL_SUN_HOURS) return 'full';
  return sunHours >= MIN_PART_SUN_HOURS ? 'part' : 'shade';
}
