import { formatTemperature, type Units } from '../../alerts/format-measurements.js';
import { isFrostPossible, isHeatPossible } from '../../alerts/weather-alert-rules.js';
import type { LightCategory } from '../../heatmaps/light-category.js';
import type { CareContext } from '../care-context.js';
import { ONCE_A_YEAR_INTERVAL_DAYS, type Advice } from './advice.js';

const HEAT_LEAD_DAYS = 2;
const LIGHT_LEAD_DAYS = 14;
/** A gardener who has decided where a plant stands is not asked again that year. */
const LIGHT_INTERVAL_DAYS = 365;

const LIGHT_LEVELS: Record<LightCategory, { rank: number; name: string }> = {
  shade: { rank: 0, name: 'shade' },
  part: { rank: 1, name: 'part sun' },
  full: { rank: 2, name: 'full sun' },
};

export function suggestFrostProtection(plant: CareContext, units: Units): Advice | undefined {
  const { weather, season, frostHardy, placement } = plant;
  const isFrostSeason = weather ? isFrostPossible(weather) : season === 'winter';
  if (!isFrostSeason || frostHardy !== false || placement === 'indoors' || !canMoveOrCover(plant))
    return undefined;
  return {
    topic: 'frost_protection',
    text: describeFrostProtection(plant),
    reason: weather
      ? `It is not frost-hardy, and cold nights can fall to ${formatTemperature(weather.lowBoundC, units)} at this time of year.`
      : 'It is not frost-hardy. Give the zone a location to see whether your winters bring frost.',
    leadDays: 0,
    intervalDays: ONCE_A_YEAR_INTERVAL_DAYS,
  };
}

function describeFrostProtection({ placement, category, lifeCycle, genus }: CareContext): string {
  if (placement === 'container') return 'Move the pot somewhere bright and frost-free';
  if (category === 'bulb' || genus === 'Dahlia')
    return 'Lift it and store it dry, or mulch it deeply';
  if (lifeCycle === 'annual') return 'Cover it with fleece on cold nights, or pot it up indoors';
  return 'Mulch the roots and wrap it in fleece on cold nights';
}

export function suggestHeatProtection(plant: CareContext, units: Units): Advice | undefined {
  const { weather, heatTolerance, light, placement, category } = plant;
  // Bulbs that dislike heat spend the summer underground.
  const isAtRisk = heatTolerance === 'low' && light !== 'shade' && category !== 'bulb';
  if (!weather || !isHeatPossible(weather) || !isAtRisk || !canMoveOrCover(plant)) return undefined;
  return {
    topic: 'heat_protection',
    text:
      placement === 'container'
        ? 'Move the pot into afternoon shade'
        : 'Shade it from the afternoon sun',
    reason: `It suffers in heat, and hot days can reach ${formatTemperature(weather.highBoundC, units)} at this time of year.`,
    leadDays: HEAT_LEAD_DAYS,
    intervalDays: ONCE_A_YEAR_INTERVAL_DAYS,
  };
}

export function suggestBetterLight(plant: CareContext): Advice | undefined {
  const { light, toleratedLight, season } = plant;
  // Long winter shadows say little about the light in which a plant grows.
  if (!light || !toleratedLight || season === 'winter' || !canMoveOrCover(plant)) return undefined;

  const { rank, name } = LIGHT_LEVELS[light];
  const toleratedLevels = toleratedLight.map((category) => LIGHT_LEVELS[category]);
  const needsMoreSun = toleratedLevels.every((level) => level.rank > rank);
  const needsLessSun = toleratedLevels.every((level) => level.rank < rank);
  if (!needsMoreSun && !needsLessSun) return undefined;
  return {
    topic: 'light',
    text: describeMove(plant, needsMoreSun ? 'a sunnier spot' : 'a shadier spot'),
    reason: `It needs ${toleratedLevels.map((level) => level.name).join(' or ')}, but your sunlight map shows ${name} here in ${season}.`,
    leadDays: LIGHT_LEAD_DAYS,
    intervalDays: LIGHT_INTERVAL_DAYS,
  };
}

function describeMove({ placement, lifeCycle, season }: CareContext, destination: string): string {
  if (placement !== 'ground') return `Move the pot to ${destination}`;
  if (lifeCycle === 'annual') return `Choose ${destination} for the next sowing`;
  return season === 'summer'
    ? `Pick ${destination} to move it to in autumn`
    : `Replant it in ${destination}`;
}

/** Trees, lawns and pond plants in the ground can be neither moved nor covered. */
function canMoveOrCover({ placement, category }: CareContext): boolean {
  return (
    placement !== 'ground' || (category !== 'tree' && category !== 'lawn' && category !== 'aquatic')
  );
}
