import { meanBy, round, sumBy } from 'es-toolkit';
import type { WeatherDay } from '../weather/weather.dto.js';

export const DRY_SPELL_DAY_COUNT = 10;

/** Typical weather around today. Every field but `recentRainfallMm` describes the forecast days. */
export interface WeatherSummary {
  lowBoundC: number;
  highBoundC: number;
  meanMinimumC: number;
  meanMaximumC: number;
  forecastRainfallMm: number;
  /** The total of the `DRY_SPELL_DAY_COUNT` days before today. */
  recentRainfallMm: number;
}

/** `days` are the `DRY_SPELL_DAY_COUNT` days before today, followed by the forecast days. */
export function summariseWeather(days: WeatherDay[]): WeatherSummary {
  const recentDays = days.slice(0, DRY_SPELL_DAY_COUNT);
  const forecastDays = days.slice(DRY_SPELL_DAY_COUNT);
  return {
    lowBoundC: Math.min(...forecastDays.map((day) => day.lowBoundC)),
    highBoundC: Math.max(...forecastDays.map((day) => day.highBoundC)),
    meanMinimumC: meanBy(forecastDays, (day) => day.minimumC),
    meanMaximumC: meanBy(forecastDays, (day) => day.maximumC),
    forecastRainfallMm: sumRainfallMm(forecastDays),
    recentRainfallMm: sumRainfallMm(recentDays),
  };
}

function sumRainfallMm(days: WeatherDay[]): number {
  const totalMm = sumBy(days, (day) => day.rainfallMm);
  // In floating point, ten days of 0.2 mm sum to just under the dry-spell threshold of 2 mm.
  return round(totalMm, 2);
}
