import { range, round, zipWith } from 'es-toolkit';
import { DAY_MS } from '../clock/durations.js';
import type { MonthlyNormals } from './climate-model.js';
import type { WeatherDay } from './weather.dto.js';

interface MarginRule {
  baseC: number;
  perDegreeOfAnnualRange: number;
  maximumC: number;
}

// Day-to-day variation grows with the annual temperature range. A fixed 5 °C margin suits
// temperate frosts, but would put every tropical afternoon above the heat threshold.
const LOW_MARGIN: MarginRule = { baseC: 2, perDegreeOfAnnualRange: 0.3, maximumC: 5 };
const HIGH_MARGIN: MarginRule = { baseC: 1, perDegreeOfAnnualRange: 0.15, maximumC: 4 };

function computeAnnualRangeC({ minimumC, maximumC }: MonthlyNormals): number {
  const meansC = zipWith(minimumC, maximumC, (minimum, maximum) => (minimum + maximum) / 2);
  return Math.max(...meansC) - Math.min(...meansC);
}

function computeMarginC(rule: MarginRule, annualRangeC: number): number {
  return Math.min(rule.baseC + rule.perDegreeOfAnnualRange * annualRangeC, rule.maximumC);
}

function getMonthlyValue(values: number[], monthIndex: number): number {
  return values.at(monthIndex % values.length) ?? NaN;
}

/** Interpolates linearly; `monthPosition` is 0 in mid-January and 11 in mid-December. */
function interpolateMonths(values: number[], monthPosition: number): number {
  const monthIndex = Math.floor(monthPosition);
  const fraction = monthPosition - monthIndex;
  return (
    (1 - fraction) * getMonthlyValue(values, monthIndex) +
    fraction * getMonthlyValue(values, monthIndex + 1)
  );
}

/** Returns the typical weather of `dayCount` consecutive days from `firstDate` (YYYY-MM-DD). */
export function computeTypicalDays(
  normals: MonthlyNormals,
  firstDate: string,
  dayCount: number,
): WeatherDay[] {
  const annualRangeC = computeAnnualRangeC(normals);
  const lowMarginC = computeMarginC(LOW_MARGIN, annualRangeC);
  const highMarginC = computeMarginC(HIGH_MARGIN, annualRangeC);
  const firstDateMs = Date.parse(firstDate);

  return range(dayCount).map((dayIndex) => {
    const date = new Date(firstDateMs + dayIndex * DAY_MS);
    const monthIndex = date.getUTCMonth();
    const monthDayCount = new Date(Date.UTC(date.getUTCFullYear(), monthIndex + 1, 0)).getUTCDate();
    const monthPosition = monthIndex + (date.getUTCDate() - 0.5) / monthDayCount - 0.5;
    const minimumC = interpolateMonths(normals.minimumC, monthPosition);
    const maximumC = interpolateMonths(normals.maximumC, monthPosition);
    return {
      date: date.toISOString().slice(0, 10),
      minimumC: round(minimumC, 1),
      maximumC: round(maximumC, 1),
      lowBoundC: round(minimumC - lowMarginC, 1),
      highBoundC: round(maximumC + highMarginC, 1),
      rainfallMm: round(getMonthlyValue(normals.rainfallMm, monthIndex) / monthDayCount, 2),
    };
  });
}
