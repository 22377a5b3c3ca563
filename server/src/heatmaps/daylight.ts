import { clamp, meanBy, range } from 'es-toolkit';
import { getPosition } from 'suncalc';
import { RADIANS_PER_DEGREE } from '../alignment/similarity-transform.js';
import { toLocalDateTime, type CaptureTime } from '../clock/local-time.js';
import { getSeason, type Season } from './season.js';

const DAYS_PER_YEAR = 365;
const DEGREES_PER_HOUR = 15;

export interface Location {
  lat: number;
  lon: number;
}

/** Hours from sunrise to sunset, by equations 24, 25 and 34 of FAO paper 56. */
export function getDayLengthHours(latitude: number, dayOfYear: number): number {
  const declination = 0.409 * Math.sin((2 * Math.PI * dayOfYear) / DAYS_PER_YEAR - 1.39);
  const sunsetCosine = -Math.tan(latitude * RADIANS_PER_DEGREE) * Math.tan(declination);
  return (24 * Math.acos(clamp(sunsetCosine, -1, 1))) / Math.PI;
}

/** The season's mean. Without a latitude it is the equator's 12 hours. */
export function getSeasonDayLengthHours(season: Season, latitude: number | null): number {
  const days = range(1, DAYS_PER_YEAR + 1).filter(
    (day) => getSeason(Math.ceil((day * 12) / DAYS_PER_YEAR), latitude) === season,
  );
  return meanBy(days, (day) => getDayLengthHours(latitude ?? 0, day));
}

/** Without a location, the sun is that of the equator, with noon at 12:00 on the local clock. */
export function getSunAltitudeDeg(time: CaptureTime, location: Location | null): number {
  return location
    ? getPosition(time.takenAt, location.lat, location.lon).altitude
    : 90 - getHourDistance(getLocalHour(time), 12) * DEGREES_PER_HOUR;
}

/** Returns the clock hours (0-23) for most of which the sun is up. */
export function listDaylightHours(
  dayLengthHours: number,
  location: Location | null,
  utcOffsetMinutes: number,
): number[] {
  const solarNoon = location ? 12 + utcOffsetMinutes / 60 - location.lon / DEGREES_PER_HOUR : 12;
  return range(24).filter((hour) => getHourDistance(hour + 0.5, solarNoon) < dayLengthHours / 2);
}

/** Returns the time on the local clock, in hours with a fraction. */
export function getLocalHour(time: CaptureTime): number {
  const { hour, minute } = toLocalDateTime(time);
  return hour + minute / 60;
}

export function getHourDistance(first: number, second: number): number {
  const difference = Math.abs(first - second) % 24;
  return Math.min(difference, 24 - difference);
}
