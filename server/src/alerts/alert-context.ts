import type { Season } from '../heatmaps/season.js';
import type { Species } from '../species/species.dto.js';
import type { WeatherSummary } from './weather-summary.js';

type AlertTraits = Pick<
  Species,
  'frostHardy' | 'heatTolerance' | 'waterNeed' | 'lifeCycle' | 'evergreen'
>;

/** What the alert rules know about a plant. Traits include the user's overrides; null is unknown. */
export interface AlertContext extends AlertTraits {
  userId: string;
  plantId: string;
  /** False for dormant and archived plants and for weeds, which get no alerts and no tasks. */
  needsCare: boolean;
  season: Season;
  /** Null indoors, at sea, and in a zone without a location. */
  weather: WeatherSummary | null;
  /** The two newest scores, newest first. */
  scores: { score: number; takenAt: Date }[];
}

/** Whether yellowing and leaf loss are normal for the plant now. */
export function isDiebackSeason({ season, lifeCycle, evergreen }: AlertContext): boolean {
  const isDeciduous = lifeCycle === 'perennial' && evergreen === false;
  return isDeciduous && (season === 'autumn' || season === 'winter');
}
