import { isDiebackSeason } from '../../alerts/alert-context.js';
import type { Season } from '../../heatmaps/season.js';
import type { CareContext, PlantCategory } from '../care-context.js';
import type { Advice } from './advice.js';

/** Applies to colour and leaf condition. */
const MIN_HEALTHY_FACTOR = 0.6;
/** A loss of 30% of the green area. */
const MIN_HEALTHY_GROWTH = 0.35;

const HEALTH_CHECK_SCHEDULE = { topic: 'health_check', leadDays: 1, intervalDays: 14 } as const;
const SEASONAL_CHECK_SCHEDULE = {
  topic: 'seasonal_check',
  leadDays: 14,
  intervalDays: 92,
} as const;

const UNCHECKED_CATEGORIES: PlantCategory[] = ['tree', 'lawn', 'aquatic', 'bulb', 'succulent'];
/** Where typical afternoons are this warm, summer's pests are active in any season. */
const MIN_WARM_MAXIMUM_C = 24;

type Wording = Pick<Advice, 'text' | 'reason'>;

const OUTDOOR_CHECKS: Record<Season, Wording> = {
  spring: {
    text: 'Check the new growth for aphids and slugs',
    reason: 'Soft spring shoots attract pests, which are easiest to stop early.',
  },
  summer: {
    text: 'Look under the leaves for pests and mildew',
    reason: 'Both spread quickly in warm weather.',
  },
  autumn: {
    text: 'Clear fallen and spotted leaves from around it',
    reason: 'Pests and diseases spend the winter in leaf litter.',
  },
  winter: {
    text: 'Check that it is firm in the soil and not waterlogged',
    reason: 'Winter winds loosen roots, and cold, wet soil rots them.',
  },
};

const INDOOR_CHECK: Wording = {
  text: 'Dust the leaves and check for mites and mealybugs',
  reason: 'Dust cuts the light that it gets, and pests thrive in dry indoor air.',
};

export function suggestHealthCheck(plant: CareContext): Advice | undefined {
  const wording = describeSymptom(plant);
  return wording && { ...HEALTH_CHECK_SCHEDULE, ...wording };
}

function describeSymptom(plant: CareContext): Wording | undefined {
  if (!plant.recentScore || isDiebackSeason(plant)) return undefined;
  const { colour, leafCondition, growth } = plant.recentScore;
  if (leafCondition < MIN_HEALTHY_FACTOR && leafCondition <= colour) {
    return {
      text: 'Look for pests, spots and mildew, and remove the worst leaves',
      reason: 'The leaves look damaged or diseased in the latest photo.',
    };
  }
  if (colour < MIN_HEALTHY_FACTOR) {
    return {
      text: 'Check whether the roots are too dry or too wet',
      reason: 'The leaves look yellow or brown in the latest photo.',
    };
  }
  if (growth < MIN_HEALTHY_GROWTH) {
    return {
      text: 'Look for wilting or eaten leaves, unless you cut it back',
      reason: 'It has much less green growth than in the photo before.',
    };
  }
  return undefined;
}

/** A routine look, at most once a season, at the plants whose troubles a gardener can treat. */
export function suggestSeasonalCheck(plant: CareContext): Advice | undefined {
  const { placement, category, lifeCycle, season, weather } = plant;
  if (placement === 'indoors') return { ...SEASONAL_CHECK_SCHEDULE, ...INDOOR_CHECK };
  if (UNCHECKED_CATEGORIES.some((name) => name === category)) return undefined;
  const isWarm = weather !== null && weather.meanMaximumC >= MIN_WARM_MAXIMUM_C;
  const checkSeason = isWarm ? 'summer' : season;
  if (checkSeason === 'winter' && lifeCycle === 'annual') return undefined;
  return { ...SEASONAL_CHECK_SCHEDULE, ...OUTDOOR_CHECKS[checkSeason] };
}
