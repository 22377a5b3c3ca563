import { parseCaptureTime, type CaptureTime } from '../clock/local-time.js';

export interface CaptureTimeSources {
  requestTime: string | undefined;
  exifTime: string | null;
  now: Date;
  userTimeZone: string;
}

/** A camera whose clock was never set writes 0000:00:00, which parses as 1899. */
export function hasPlausibleYear(isoTime: string): boolean {
  return /^(19|20|21)\d\d-/.test(isoTime);
}

export function resolveCaptureTime({
  requestTime,
  exifTime,
  now,
  userTimeZone,
}: CaptureTimeSources): CaptureTime & { isDateEstimated: boolean } {
  const knownTime = requestTime ?? (exifTime && hasPlausibleYear(exifTime) ? exifTime : null);
  return {
    ...parseCaptureTime(knownTime ?? now.toISOString(), userTimeZone),
    isDateEstimated: knownTime === null,
  };
}
