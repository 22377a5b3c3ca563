import { difference, minBy, sumBy } from 'es-toolkit';
import { getHourDistance } from './daylight.js';

const MIN_COVERED_HOUR_COUNT = 4;
/** The furthest that a daylight hour may be from a covered one, for each level of coverage. */
const MAX_GAP_HOURS = { adequate: 5, complete: 1 };

export interface HourCoverage {
  daylightHours: number[];
  coveredHours: number[];
}

/** Snapshots that are due at noon fall on either side of 12:00, so adjacent hours count as one. */
export function isOneTimeOfDay({ coveredHours }: HourCoverage): boolean {
  return Math.max(...coveredHours) - Math.min(...coveredHours) <= 1;
}

export function hasAdequateCoverage(coverage: HourCoverage): boolean {
  return (
    coverage.coveredHours.length >= MIN_COVERED_HOUR_COUNT &&
    isCovered(coverage, MAX_GAP_HOURS.adequate)
  );
}

/** Returns the hour that brings the rest of the day closest to a sample. */
export function suggestNextHour(coverage: HourCoverage): number | null {
  if (isCovered(coverage, MAX_GAP_HOURS.complete)) return null;
  const { daylightHours, coveredHours } = coverage;
  const getTotalGap = (addedHour: number): number =>
    sumBy(daylightHours, (hour) => getGapHours(hour, [...coveredHours, addedHour]));
  return minBy(difference(daylightHours, coveredHours), getTotalGap) ?? null;
}

function isCovered({ daylightHours, coveredHours }: HourCoverage, maxGapHours: number): boolean {
  return daylightHours.every((hour) => getGapHours(hour, coveredHours) <= maxGapHours);
}

function getGapHours(hour: number, coveredHours: number[]): number {
  return Math.min(...coveredHours.map((coveredHour) => getHourDistance(hour, coveredHour)));
}
