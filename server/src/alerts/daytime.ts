import { DateTime } from 'luxon';

const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 20;

/** The hours in which the daily refresh runs and weather pushes are sent. */
export function isDaytime(instant: Date, timeZone: string): boolean {
  const { hour } = DateTime.fromJSDate(instant, { zone: timeZone });
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}
