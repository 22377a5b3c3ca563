import { format, parseISO } from 'date-fns';

const LOCAL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm:ss";
const LOCAL_TIME_LENGTH = '2026-12-01T08:00:00'.length;
const UTC_OFFSET_LENGTH = '+11:00'.length;

/** A string keeps its own wall-clock time, wherever the phone is: a photo's date never shifts. */
export function toWallClock(time: Date | string): Date {
  return typeof time === 'string' ? parseISO(time.slice(0, LOCAL_TIME_LENGTH)) : time;
}

export function formatDate(time: Date | string): string {
  return format(toWallClock(time), 'd MMM yyyy');
}

export function formatShortDate(time: Date | string): string {
  return format(toWallClock(time), 'd MMM');
}

export function formatMonth(time: Date | string): string {
  return format(toWallClock(time), 'MMMM yyyy');
}

export function formatTime(time: Date | string): string {
  return format(toWallClock(time), 'HH:mm');
}

export function formatDateTime(time: Date | string): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

export function formatDateRange(fromDate: string, toDate: string): string {
  if (fromDate === toDate) return formatDate(toDate);
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${(isSameYear ? formatShortDate : formatDate)(fromDate)} – ${formatDate(toDate)}`;
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatIsoWithOffset(date: Date): string {
  return format(date, `${LOCAL_TIME_FORMAT}.SSSxxx`);
}

/** A photo from the phone's time zone follows its daylight saving; any other keeps its offset. */
export function replaceWallClock(takenAt: string, wallClock: Date): string {
  const offset = takenAt.slice(-UTC_OFFSET_LENGTH);
  const isFromThisTimeZone = offset === format(parseISO(takenAt), 'xxx');
  return isFromThisTimeZone
    ? formatIsoWithOffset(wallClock)
    : format(wallClock, LOCAL_TIME_FORMAT) + offset;
}

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
