import { DateTime, FixedOffsetZone } from 'luxon';

/** An instant, with the UTC offset of the place where a photo was taken. */
export interface CaptureTime {
  takenAt: Date;
  utcOffsetMinutes: number;
}

/** Dates, hours and seasons come from this, never from the server's time zone. */
export function toLocalDateTime({ takenAt, utcOffsetMinutes }: CaptureTime): DateTime {
  return DateTime.fromJSDate(takenAt, { zone: FixedOffsetZone.instance(utcOffsetMinutes) });
}

/** ISO 8601 with a numeric offset, such as 2026-12-01T08:00:00.000+11:00. */
export function formatCaptureTime(captureTime: CaptureTime): string {
  return toLocalDateTime(captureTime).toString().replace('Z', '+00:00');
}

/** `timeZone` supplies the offset when `isoTime` has none or ends in Z (RFC 9557: offset unknown). */
export function parseCaptureTime(isoTime: string, timeZone: string): CaptureTime {
  const time = DateTime.fromISO(isoTime, { zone: timeZone, setZone: !isoTime.endsWith('Z') });
  return { takenAt: time.toJSDate(), utcOffsetMinutes: Math.round(time.offset) };
}
