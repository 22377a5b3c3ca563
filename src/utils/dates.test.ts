import { formatDateRange, formatDateTime, replaceWallClock } from './dates';

it.each([
  ['2026-12-01T08:00:00.000+11:00', '1 Dec 2026, 08:00'],
  ['2026-11-30T23:30:00.000-08:00', '30 Nov 2026, 23:30'],
])("shows %s in the photo's own time", (takenAt, expectedText) => {
  expect(formatDateTime(takenAt)).toBe(expectedText);
});

it('keeps the offset of a photo from another time zone when its date is corrected', () => {
  expect(replaceWallClock('2026-12-01T08:00:00.000+12:45', new Date(2026, 10, 5, 9, 30))).toBe(
    '2026-11-05T09:30:00+12:45',
  );
});

it.each([
  ['2026-04-01', '2026-04-01', '1 Apr 2026'],
  ['2026-04-01', '2026-06-09', '1 Apr – 9 Jun 2026'],
  ['2025-04-01', '2026-06-09', '1 Apr 2025 – 9 Jun 2026'],
])('formats %s to %s as %s', (fromDate, toDate, expectedText) => {
  expect(formatDateRange(fromDate, toDate)).toBe(expectedText);
});
