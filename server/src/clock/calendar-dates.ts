import { DateTime } from 'luxon';
import { addMilliseconds, DAY_MS } from './durations.js';

// Dates are YYYY-MM-DD strings, which sort and compare in calendar order.

export function getLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

export function addDays(date: string, dayCount: number): string {
  return addMilliseconds(new Date(date), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** The days from `date` to the middle of its season's last month, or 0 after that. */
export function countDaysToLateSeason(date: string): number {
  const day = DateTime.fromISO(date, { zone: 'utc' });
  // In both hemispheres, seasons end in February, May, August and November.
  const remainingMonthCount = 2 - (day.month % 3);
  const lateSeasonDay = day.set({ day: 15 }).plus({ months: remainingMonthCount });
  return Math.max(0, lateSeasonDay.diff(day, 'days').days);
}
