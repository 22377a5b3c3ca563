import { meanBy, sumBy } from 'es-toolkit';
import type { Species } from '../species/species.dto.js';
import type { WeatherDay } from '../weather/weather.dto.js';
import { evaluateRamp } from './linear-ramp.js';

export const WEATHER_DAY_COUNT = 7;

export type Tolerances = Pick<Species, 'frostHardy' | 'heatTolerance' | 'waterNeed'>;
type StressDay = Pick<WeatherDay, 'minimumC' | 'maximumC' | 'rainfallMm'>;

// Each range runs from no stress to full stress.
const COLD_RANGES_C = { tender: [10, 0], unknown: [2, -8], hardy: [-10, -25] } as const;
const HEAT_RANGES_C = { low: [25, 33], medium: [30, 38], high: [35, 43] } as const;
const WEEKLY_RAINFALL_RANGE_MM = [7, 0] as const;
/** A rainless week counts for less than frost or heat, because the gardener may have watered. */
const MAX_DROUGHT_STRESS = { low: 0, medium: 0.3, high: 0.5 };

/** The worse of the week's mean temperature stress and its drought stress, 0-1. */
export function computeWeatherStress(days: StressDay[], tolerances: Tolerances): number {
  const temperatureStress = meanBy(days, (day) => computeTemperatureStress(day, tolerances));
  const dryness = evaluateRamp(
    sumBy(days, (day) => day.rainfallMm),
    WEEKLY_RAINFALL_RANGE_MM,
  );
  return Math.max(
    temperatureStress,
    dryness * MAX_DROUGHT_STRESS[tolerances.waterNeed ?? 'medium'],
  );
}

function computeTemperatureStress(
  day: StressDay,
  { frostHardy, heatTolerance }: Tolerances,
): number {
  return Math.max(
    evaluateRamp(day.minimumC, COLD_RANGES_C[getHardiness(frostHardy)]),
    evaluateRamp(day.maximumC, HEAT_RANGES_C[heatTolerance ?? 'medium']),
  );
}

function getHardiness(frostHardy: boolean | null): keyof typeof COLD_RANGES_C {
  if (frostHardy === null) return 'unknown';
  return frostHardy ? 'hardy' : 'tender';
}
