import { isLowScore } from '../../alerts/score-alert-rules.js';
import { detectFrost } from '../../alerts/weather-alert-rules.js';
import type { Season } from '../../heatmaps/season.js';
import type { CareContext, PlantCategory } from '../care-context.js';
import { isGrowingWeather, ONCE_A_YEAR_INTERVAL_DAYS, type Advice } from './advice.js';

const LEAD_DAYS = 7;
/** Fertiliser scorches roots that are short of water. */
const MAX_FEEDING_MAXIMUM_C = 35;

interface FeedingPlan extends Pick<Advice, 'text' | 'reason' | 'intervalDays'> {
  seasons: Season[];
}

const SPRING_DRESSING: FeedingPlan = {
  seasons: ['spring'],
  intervalDays: ONCE_A_YEAR_INTERVAL_DAYS,
  text: 'Scatter a general fertiliser, then mulch',
  reason: 'One feed as spring growth starts lasts the year.',
};

const ROSE_FEED: FeedingPlan = {
  seasons: ['spring', 'summer'],
  // Allows two feeds in the 184 days of spring and summer.
  intervalDays: 95,
  text: 'Work a rose feed into the soil and water it in',
  reason: 'Roses flower best with one feed in spring and another after the first flush.',
};

const CONTAINER_FEED: FeedingPlan = {
  seasons: ['spring', 'summer'],
  intervalDays: 21,
  text: 'Add a liquid feed when you next water',
  reason: 'In the growing season, watering washes the nutrients out of a pot.',
};

const POTTED_SUCCULENT_FEED: FeedingPlan = {
  seasons: ['spring', 'summer'],
  intervalDays: 60,
  text: 'Give a half-strength cactus feed',
  reason: 'Succulents need little food, and only while they are growing.',
};

/** Established trees, herbs, succulents and pond plants in the ground do better unfed. */
const PLAN_BY_CATEGORY: Partial<Record<PlantCategory, FeedingPlan>> = {
  vegetable: {
    seasons: ['spring', 'summer'],
    intervalDays: 28,
    text: 'Water in a balanced liquid feed',
    reason: 'Vegetables grow fast at this time of year and use up what the soil holds.',
  },
  fruit: {
    ...SPRING_DRESSING,
    text: 'Spread a high-potash fertiliser over the roots',
    reason: 'Potash in spring helps this year’s flowers and fruit.',
  },
  bulb: {
    ...SPRING_DRESSING,
    text: 'Give a high-potash feed while it is in leaf',
    reason: 'The leaves build up the bulb for its next flowers.',
  },
  lawn: {
    seasons: ['spring', 'autumn'],
    intervalDays: 120,
    text: 'Spread a lawn feed made for this season',
    reason: 'A spring feed thickens the grass, and an autumn feed strengthens its roots.',
  },
  houseplant: {
    seasons: ['spring', 'summer'],
    intervalDays: 30,
    text: 'Add a half-strength houseplant feed when you water',
    reason: 'Houseplants use food only in spring and summer, while they are growing.',
  },
  flower: SPRING_DRESSING,
  foliage: SPRING_DRESSING,
  climber: SPRING_DRESSING,
  shrub: SPRING_DRESSING,
};

const FRUITING_CROP_FAMILIES = ['Solanaceae', 'Cucurbitaceae'];
const FRUITING_CROP_FEED: FeedingPlan = {
  seasons: ['summer'],
  intervalDays: 14,
  text: 'Give a high-potash liquid feed, such as tomato feed',
  reason: 'Once it flowers, potash every fortnight improves the crop.',
};

export function suggestFeeding(plant: CareContext): Advice | undefined {
  const plan = findFeedingPlan(plant);
  if (!plan?.seasons.includes(plant.season) || !canUseFeed(plant)) return undefined;
  const { text, reason, intervalDays } = plan;
  return { topic: 'feeding', text, reason, intervalDays, leadDays: LEAD_DAYS };
}

/** Feeding harms a plant that is ill, or held back by cold or heat. */
function canUseFeed(plant: CareContext): boolean {
  const { recentScore, weather } = plant;
  const isIll = recentScore !== null && isLowScore(recentScore.score);
  const isTooHot = weather !== null && weather.meanMaximumC >= MAX_FEEDING_MAXIMUM_C;
  return isGrowingWeather(plant) && !detectFrost(plant) && !isTooHot && !isIll;
}

function findFeedingPlan(plant: CareContext): FeedingPlan | undefined {
  const { category, genus, family, lifeCycle, placement, waterNeed } = plant;
  const isAnnualCrop = lifeCycle === 'annual' && (category === 'vegetable' || category === 'fruit');
  if (isAnnualCrop && FRUITING_CROP_FAMILIES.some((name) => name === family))
    return FRUITING_CROP_FEED;
  if (category === 'houseplant' || category === 'bulb' || category === 'aquatic')
    return PLAN_BY_CATEGORY[category];
  if (placement === 'container') {
    return category === 'succulent' ? POTTED_SUCCULENT_FEED : CONTAINER_FEED;
  }
  if (genus === 'Rosa') return ROSE_FEED;
  // Legumes fix their own nitrogen, and plants of dry, poor soils grow soft when fed.
  if (!category || family === 'Fabaceae' || waterNeed === 'low') return undefined;
  return PLAN_BY_CATEGORY[category];
}
