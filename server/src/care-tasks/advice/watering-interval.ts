import type { WeatherSummary } from '../../alerts/weather-summary.js';
import type { Season } from '../../heatmaps/season.js';
import type { WaterNeed } from '../../species/species.dto.js';
import type { CareContext, PlantCategory } from '../care-context.js';
import { isGrowingWeather } from './advice.js';

type WeekWeather = Pick<WeatherSummary, 'meanMaximumC' | 'forecastRainfallMm'>;

/** A temperate climate, for a zone without weather. */
const ASSUMED_WEATHER: Record<Season, WeekWeather> = {
  spring: { meanMaximumC: 18, forecastRainfallMm: 10 },
  summer: { meanMaximumC: 26, forecastRainfallMm: 10 },
  autumn: { meanMaximumC: 17, forecastRainfallMm: 12 },
  winter: { meanMaximumC: 7, forecastRainfallMm: 12 },
};

// Weekly evaporation as a line through 25 mm at 23 °C and 50 mm at 41 °C.
const EVAPORATION_BASE_C = 5;
const WEEKLY_EVAPORATION_MM_PER_C = 1.4;

/** The share of that evaporation which a plant needs replaced. */
const DEMAND_FACTOR: Record<WaterNeed, number> = { low: 0.35, medium: 0.75, high: 1 };

interface RootZone {
  /** The water that the roots can draw from the ground before the plant suffers. */
  reserveMm: number;
  minIntervalDays: number;
}

const DEFAULT_ROOT_ZONE: RootZone = { reserveMm: 12, minIntervalDays: 3 };
const ROOT_ZONES: Partial<Record<PlantCategory, RootZone>> = {
  vegetable: { reserveMm: 8, minIntervalDays: 2 },
  herb: { reserveMm: 8, minIntervalDays: 2 },
  lawn: { reserveMm: 20, minIntervalDays: 4 },
  fruit: { reserveMm: 20, minIntervalDays: 5 },
  climber: { reserveMm: 25, minIntervalDays: 5 },
  shrub: { reserveMm: 25, minIntervalDays: 5 },
  succulent: { reserveMm: 40, minIntervalDays: 14 },
  tree: { reserveMm: 90, minIntervalDays: 14 },
};

const CONTAINER_ROOT_ZONE: RootZone = { reserveMm: 6, minIntervalDays: 1 };
const CONTAINER_SUCCULENT_ROOT_ZONE: RootZone = { reserveMm: 15, minIntervalDays: 10 };
/** Leaves shed most rain outside the rim. */
const CONTAINER_RAIN_FRACTION = 0.25;

/** A reserve that lasts longer is refilled by rain in practice. */
const MAX_INTERVAL_DAYS = 30;
const DAYS_PER_WEEK = 7;

const INDOOR_INTERVAL_DAYS: Record<WaterNeed, number> = { low: 14, medium: 7, high: 4 };
const INDOOR_WINTER_FACTOR = 2;

/** The days that the plant's water reserve lasts, or undefined when it needs no watering. */
export function computeWateringIntervalDays(plant: CareContext): number | undefined {
  const waterNeed = plant.waterNeed ?? 'medium';
  if (plant.placement === 'indoors') {
    return INDOOR_INTERVAL_DAYS[waterNeed] * (plant.season === 'winter' ? INDOOR_WINTER_FACTOR : 1);
  }
  if (plant.category === 'aquatic' || isRestingBulb(plant) || !isGrowingWeather(plant))
    return undefined;

  const { meanMaximumC, forecastRainfallMm } = plant.weather ?? ASSUMED_WEATHER[plant.season];
  const evaporationMm = (meanMaximumC - EVAPORATION_BASE_C) * WEEKLY_EVAPORATION_MM_PER_C;
  const rainFraction = plant.placement === 'container' ? CONTAINER_RAIN_FRACTION : 1;
  const weeklyDeficitMm =
    evaporationMm * DEMAND_FACTOR[waterNeed] - forecastRainfallMm * rainFraction;
  if (weeklyDeficitMm <= 0) return undefined;

  const { reserveMm, minIntervalDays } = getRootZone(plant);
  const intervalDays = Math.round((DAYS_PER_WEEK * reserveMm) / weeklyDeficitMm);
  return intervalDays > MAX_INTERVAL_DAYS ? undefined : Math.max(intervalDays, minIntervalDays);
}

/** Tulips and their like, which leave no stems to prune, rot if watered outside spring. */
function isRestingBulb({ category, frostHardy, pruningSeason, season }: CareContext): boolean {
  const isSpringBulb = category === 'bulb' && frostHardy === true && pruningSeason === 'none';
  return isSpringBulb && season !== 'spring';
}

function getRootZone({ placement, category, lifeCycle, genus }: CareContext): RootZone {
  if (placement === 'container') {
    return category === 'succulent' ? CONTAINER_SUCCULENT_ROOT_ZONE : CONTAINER_ROOT_ZONE;
  }
  const rootZone = (category && ROOT_ZONES[category]) ?? DEFAULT_ROOT_ZONE;
  // Melons, sweet peas and strawberries lack the woody roots of the rest of their categories.
  const isShallowRooted = lifeCycle === 'annual' || genus === 'Fragaria';
  return isShallowRooted && rootZone.reserveMm > DEFAULT_ROOT_ZONE.reserveMm
    ? DEFAULT_ROOT_ZONE
    : rootZone;
}
