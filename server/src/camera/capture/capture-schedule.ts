import { DateTime } from 'luxon';
import { addDays, getLocalDate } from '../../clock/calendar-dates.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock/durations.js';
import type { TimeRange } from '../ring/ring-client.js';

/** Counted from the scheduled time, not from the previous failure. */
const ATTEMPT_OFFSETS_MS = [0, 30 * MINUTE_MS, 90 * MINUTE_MS];
const MAX_IMAGE_AGE_MS = 3 * HOUR_MS;

export interface CaptureSchedule {
  /** HH:mm. */
  captureTime: string;
  timeZone: string;
}

export interface CaptureAttempt {
  /** YYYY-MM-DD. A retry after midnight still belongs to the day on which it was scheduled. */
  captureDate: string;
  nextAttemptAt: Date;
}

/** The attempt that follows a change of settings or a reconnection. */
export function planFirstAttempt(
  schedule: CaptureSchedule,
  now: Date,
  lastCaptureAt: Date | null,
): CaptureAttempt {
  const today = getLocalDate(now, schedule.timeZone);
  const hasPhotoToday = lastCaptureAt && getLocalDate(lastCaptureAt, schedule.timeZone) === today;
  return hasPhotoToday ? planNextDay(schedule, today) : planNextAttempt(schedule, today, now);
}

/** The first attempt for `captureDate` after `now`, or the next day's if none remains. */
export function planNextAttempt(
  schedule: CaptureSchedule,
  captureDate: string,
  now: Date,
): CaptureAttempt {
  const scheduledAt = getScheduledTime(schedule, captureDate);
  const attemptTimes = ATTEMPT_OFFSETS_MS.map((offsetMs) => addMilliseconds(scheduledAt, offsetMs));
  const nextAttemptAt = attemptTimes.find((attemptTime) => attemptTime > now);
  return nextAttemptAt ? { captureDate, nextAttemptAt } : planNextDay(schedule, captureDate);
}

export function planNextDay(schedule: CaptureSchedule, previousDate: string): CaptureAttempt {
  const captureDate = addDays(previousDate, 1);
  return { captureDate, nextAttemptAt: getScheduledTime(schedule, captureDate) };
}

/**
 * The hours before the attempt was due, within its local date. An attempt that runs late therefore
 * fetches the same image as one that runs on time.
 */
export function getImageRange(attempt: CaptureAttempt, timeZone: string): TimeRange {
  const day = DateTime.fromISO(attempt.captureDate, { zone: timeZone });
  const endMs = Math.min(attempt.nextAttemptAt.getTime(), day.endOf('day').toMillis());
  const startMs = Math.max(endMs - MAX_IMAGE_AGE_MS, day.toMillis());
  return { start: new Date(startMs), end: new Date(endMs) };
}

/** A time that daylight saving skips moves forward; a time that it repeats is the first of the two. */
function getScheduledTime({ captureTime, timeZone }: CaptureSchedule, date: string): Date {
  const localTime = DateTime.fromISO(`${date}T${captureTime}`, { zone: timeZone });
  return new Date(Math.min(...localTime.getPossibleOffsets().map((time) => time.toMillis())));
}
