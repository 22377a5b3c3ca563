import { formatRainfall, formatTemperature, type Units } from '../../alerts/format-measurements.js';
import type { CareContext, PlantCategory } from '../care-context.js';
import type { Advice } from './advice.js';
import { computeWateringIntervalDays } from './watering-interval.js';

/** A smaller amount would be shown as 0.0 in. */
const MIN_QUOTED_RAINFALL_MM = 1.5;

const TEXT_BY_CATEGORY: Partial<Record<PlantCategory, string>> = {
  vegetable: 'Water at the base, keeping the leaves dry',
  herb: 'Water in the morning, at the base',
  fruit: 'Soak the ground around the roots',
  bulb: 'Water only while it is in leaf',
  climber: 'Soak the ground at the foot of the stems',
  shrub: 'Give the roots one deep soak',
  tree: 'Soak slowly out to the edge of the canopy',
  succulent: 'Water once the soil is completely dry',
  lawn: 'Water the lawn deeply, early in the morning',
};

export function suggestWatering(plant: CareContext, units: Units): Advice | undefined {
  const intervalDays = computeWateringIntervalDays(plant);
  if (intervalDays === undefined) return undefined;
  return {
    topic: 'watering',
    text: describeMethod(plant),
    reason: describeNeed(plant, intervalDays, units),
    leadDays: 0,
    intervalDays,
  };
}

function describeMethod({ placement, category, waterNeed }: CareContext): string {
  if (placement === 'ground' || category === 'bulb') {
    return (category && TEXT_BY_CATEGORY[category]) ?? 'Water if the soil is dry a finger deep';
  }
  if (waterNeed === 'low') return 'Water once the compost has dried out';
  return placement === 'indoors'
    ? 'Water if the top of the compost is dry'
    : 'Water until it drains from the pot';
}

function describeNeed(
  { placement, season, weather }: CareContext,
  intervalDays: number,
  units: Units,
): string {
  const frequency = intervalDays === 1 ? 'every day' : `about every ${intervalDays} days`;
  if (placement === 'indoors') return `Indoors in ${season}, it needs water ${frequency}.`;
  if (!weather) {
    return `In a mild ${season} it needs water ${frequency}. Give the zone a location for advice that follows your climate.`;
  }
  const temperature = formatTemperature(weather.meanMaximumC, units);
  const rainfall =
    weather.forecastRainfallMm < MIN_QUOTED_RAINFALL_MM
      ? 'hardly any rain'
      : `${formatRainfall(weather.forecastRainfallMm, units)} of rain a week`;
  const subject = placement === 'container' ? 'in a pot it' : 'it';
  return `Days typically reach ${temperature} now, with ${rainfall}, so ${subject} needs water ${frequency}.`;
}
