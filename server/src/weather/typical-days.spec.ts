import { describe, expect, it } from 'vitest';
import { computeTypicalDays } from './typical-days.js';

const CONTINENTAL_NORMALS = {
  minimumC: [-10, -8, -2, 4, 10, 16, 18, 17, 12, 5, -2, -6],
  maximumC: [0, 2, 8, 14, 20, 26, 28, 27, 22, 15, 8, 4],
  rainfallMm: [31, 58, 40, 60, 80, 90, 93, 90, 70, 60, 40, 30],
};
const EQUATORIAL_NORMALS = {
  minimumC: Array(12).fill(25),
  maximumC: Array(12).fill(32),
  rainfallMm: Array(12).fill(186),
};

describe('computeTypicalDays', () => {
  it("gives the month's normal temperatures in the middle of the month", () => {
    expect(computeTypicalDays(CONTINENTAL_NORMALS, '2027-07-16', 1)).toMatchObject([
      { minimumC: 18, maximumC: 28 },
    ]);
  });

  it('interpolates temperatures across the end of the year', () => {
    expect(computeTypicalDays(CONTINENTAL_NORMALS, '2026-12-31', 2)).toMatchObject([
      { date: '2026-12-31', minimumC: -7.9 },
      { date: '2027-01-01', minimumC: -8.1 },
    ]);
  });

  it("divides February's rainfall by 29 in a leap year", () => {
    expect(computeTypicalDays(CONTINENTAL_NORMALS, '2028-02-29', 1)).toMatchObject([
      { rainfallMm: 2 },
    ]);
  });

  it('uses the widest bounds where the seasons are strong', () => {
    expect(computeTypicalDays(CONTINENTAL_NORMALS, '2027-07-16', 1)).toMatchObject([
      { lowBoundC: 13, highBoundC: 32 },
    ]);
  });

  it('uses the narrowest bounds where there are no seasons', () => {
    expect(computeTypicalDays(EQUATORIAL_NORMALS, '2027-07-16', 1)).toMatchObject([
      { lowBoundC: 23, highBoundC: 33 },
    ]);
  });
});
