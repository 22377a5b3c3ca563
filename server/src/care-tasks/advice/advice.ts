import type { Units } from '../../alerts/format-measurements.js';
import type { CareTopic } from '../../database/schema/care-tasks.js';
import type { CareContext } from '../care-context.js';

/** Long enough to outlast a season, and short enough for the advice to return next year. */
export const ONCE_A_YEAR_INTERVAL_DAYS = 180;

/** Most plants barely grow or draw water while typical afternoons are colder than this. */
const MIN_GROWING_MAXIMUM_C = 12;

export interface Advice {
  topic: CareTopic;
  /** What to do. It contains no measurement, so it reads the same in both unit systems. */
  text: string;
  /** Why it is suggested. */
  reason: string;
  /** Days from the task's creation to its due date. */
  leadDays: number;
  /** Days after a completion or a skip before the topic is suggested again. */
  intervalDays: number;
}

export type AdviceRule = (plant: CareContext, units: Units) => Advice | undefined;

export function isGrowingWeather({ weather, season }: CareContext): boolean {
  return weather ? weather.meanMaximumC >= MIN_GROWING_MAXIMUM_C : season !== 'winter';
}
