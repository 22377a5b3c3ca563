import type { AlertContext } from '../alerts/alert-context.js';
import { isRecentScore } from '../alerts/score-alert-rules.js';
import type { WeatherSummary } from '../alerts/weather-summary.js';
import type { Zone } from '../database/schema/zones.js';
import type { LightCategory } from '../heatmaps/light-category.js';
import { getSeason } from '../heatmaps/season.js';
import type { Species } from '../species/species.dto.js';
import type { PlantRecord, ScoreRecord } from './care-context.repository.js';

export type PlantCategory = NonNullable<Species['category']>;
export type Placement = 'ground' | 'container' | 'indoors';

/** Growth forms hold across a genus; uses do not (Solanum has both vegetables and weeds). */
const GENUS_WIDE_CATEGORIES: PlantCategory[] = [
  'tree',
  'shrub',
  'climber',
  'succulent',
  'aquatic',
  'bulb',
];

/** What the advice rules know about a plant. */
export interface CareContext
  extends AlertContext, Pick<Species, 'category' | 'pruningSeason' | 'toleratedLight'> {
  genus: string | null;
  family: string | null;
  placement: Placement;
  /** The plant's heatmap cell, else its zone's median; null without a heatmap for the season. */
  light: LightCategory | null;
  scores: ScoreRecord[];
  /** The newest score, unless its photo is too old to describe the plant now. */
  recentScore: ScoreRecord | null;
  /** The user's date, as YYYY-MM-DD. */
  today: string;
  timeZone: string;
}

export interface CareInputs {
  record: PlantRecord;
  scores: ScoreRecord[];
  light: LightCategory | null;
  zoneWeather: WeatherSummary | null;
  today: string;
  now: Date;
}

export function buildCareContext({
  record,
  scores,
  light,
  zoneWeather,
  today,
  now,
}: CareInputs): CareContext {
  const { plant, needs, zone, species, genusCategory, timeZone } = record;
  const category =
    species?.category ?? GENUS_WIDE_CATEGORIES.find((name) => name === genusCategory) ?? null;
  const placement = getPlacement(zone.type, category);
  return {
    userId: plant.userId,
    plantId: plant.id,
    needsCare: plant.status === 'active' && category !== 'weed',
    category,
    genus: species?.scientificName.split(' ')[0] ?? null,
    family: species?.family ?? null,
    frostHardy: needs.frostHardy,
    waterNeed: needs.waterNeed,
    toleratedLight: plant.lightNeed ? [plant.lightNeed] : (species?.toleratedLight ?? null),
    heatTolerance: species?.heatTolerance ?? null,
    lifeCycle: species?.lifeCycle ?? null,
    evergreen: species?.evergreen ?? null,
    pruningSeason: species?.pruningSeason ?? null,
    placement,
    light,
    season: getSeason(new Date(today).getUTCMonth() + 1, zone.lat),
    weather: placement === 'indoors' ? null : zoneWeather,
    scores,
    recentScore: scores.find((score) => isRecentScore(score, now)) ?? null,
    today,
    timeZone,
  };
}

/** No zone type means "indoors", so a houseplant counts as indoors unless it is in a yard or bed. */
function getPlacement(zoneType: Zone['type'], category: PlantCategory | null): Placement {
  if (category === 'houseplant') {
    return zoneType === 'planter' || zoneType === 'other' ? 'indoors' : 'container';
  }
  return zoneType === 'planter' ? 'container' : 'ground';
}
