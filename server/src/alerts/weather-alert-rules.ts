import type { AlertCondition } from '../database/schema/alerts.js';
import type { AlertContext } from './alert-context.js';
import type { WeatherSummary } from './weather-summary.js';

const FROST_THRESHOLD_C = 0;
const HEAT_THRESHOLD_C = 35;
export const DRY_SPELL_THRESHOLD_MM = 2;

export function isFrostPossible(weather: WeatherSummary): boolean {
  return weather.lowBoundC <= FROST_THRESHOLD_C;
}

export function isHeatPossible(weather: WeatherSummary): boolean {
  return weather.highBoundC >= HEAT_THRESHOLD_C;
}

export function detectFrost({ weather, frostHardy }: AlertContext): AlertCondition | undefined {
  if (!weather || !isFrostPossible(weather) || frostHardy) return undefined;
  return { reason: 'frost', lowBoundC: weather.lowBoundC, isKnownTender: frostHardy === false };
}

export function detectHeat({ weather, heatTolerance }: AlertContext): AlertCondition | undefined {
  if (!weather || !isHeatPossible(weather)) return undefined;
  return { reason: 'heat', highBoundC: weather.highBoundC, heatTolerance };
}

export function detectDrySpell({ weather, waterNeed }: AlertContext): AlertCondition | undefined {
  if (!weather || weather.recentRainfallMm >= DRY_SPELL_THRESHOLD_MM) return undefined;
  return { reason: 'dry_spell', isDroughtTolerant: waterNeed === 'low' };
}
