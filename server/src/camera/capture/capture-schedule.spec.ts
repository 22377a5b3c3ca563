import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getLocalDate } from '../../clock/calendar-dates.js';
import {
  getImageRange,
  planFirstAttempt,
  planNextAttempt,
  planNextDay,
} from './capture-schedule.js';

const NOON_UTC = { captureTime: '12:00', timeZone: 'UTC' };

describe('planNextAttempt', () => {
  it.each([
    ['2027-06-01T08:00Z', '2027-06-01', '2027-06-01T12:00Z'],
    ['2027-06-01T12:00Z', '2027-06-01', '2027-06-01T12:30Z'],
    ['2027-06-01T12:20Z', '2027-06-01', '2027-06-01T12:30Z'],
    ['2027-06-01T12:30Z', '2027-06-01', '2027-06-01T13:30Z'],
    ['2027-06-01T13:30Z', '2027-06-02', '2027-06-02T12:00Z'],
  ])('at %s plans the photo of %s for %s', (now, expectedDate, expectedTime) => {
    expect(planNextAttempt(NOON_UTC, '2027-06-01', new Date(now))).toEqual({
      captureDate: expectedDate,
      nextAttemptAt: new Date(expectedTime),
    });
  });

  it('keeps the date for a retry after midnight', () => {
    const schedule = { captureTime: '23:45', timeZone: 'UTC' };

    expect(planNextAttempt(schedule, '2027-06-01', new Date('2027-06-01T23:45Z'))).toEqual({
      captureDate: '2027-06-01',
      nextAttemptAt: new Date('2027-06-02T00:15Z'),
    });
  });
});

describe('planNextDay', () => {
  it.each([
    ['a skipped time', 'America/New_York', '02:30', '2027-03-13', '2027-03-14T03:30-04:00'],
    ['a repeated time', 'America/New_York', '01:30', '2027-11-06', '2027-11-07T01:30-04:00'],
    ['a repeated time', 'Australia/Sydney', '02:30', '2027-04-03', '2027-04-04T02:30+11:00'],
    ['the new year', 'Asia/Kathmandu', '00:00', '2027-12-31', '2028-01-01T00:00+05:45'],
  ])('resolves %s in %s', (_description, timeZone, captureTime, previousDate, expectedTime) => {
    const attempt = planNextDay({ captureTime, timeZone }, previousDate);

    expect(attempt.nextAttemptAt).toEqual(new Date(expectedTime));
  });
});

describe('planFirstAttempt', () => {
  it.each([
    ['no photo', null, '2027-06-01'],
    ['a photo yesterday', new Date('2027-05-31T12:00Z'), '2027-06-01'],
    ['a photo today', new Date('2027-06-01T07:00Z'), '2027-06-02'],
  ])('chooses the date for a link with %s', (_description, lastCaptureAt, expectedDate) => {
    const attempt = planFirstAttempt(NOON_UTC, new Date('2027-06-01T08:00Z'), lastCaptureAt);

    expect(attempt.captureDate).toBe(expectedDate);
  });

  it('is in the future, with an image range inside its local date', () => {
    const schedules = fc.record({
      captureTime: fc.constantFrom('00:00', '00:30', '02:30', '12:00', '23:30', '23:59'),
      timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    });
    const instants = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2028-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(schedules, instants, (schedule, now) => {
        const attempt = planFirstAttempt(schedule, now, null);
        const { start, end } = getImageRange(attempt, schedule.timeZone);

        expect(attempt.nextAttemptAt.getTime()).toBeGreaterThan(now.getTime());
        expect(getLocalDate(start, schedule.timeZone)).toBe(attempt.captureDate);
        expect(getLocalDate(end, schedule.timeZone)).toBe(attempt.captureDate);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getImageRange', () => {
  it.each([
    ['2027-06-01T12:00Z', '2027-06-01T09:00Z', '2027-06-01T12:00Z'],
    ['2027-06-01T01:00Z', '2027-06-01T00:00Z', '2027-06-01T01:00Z'],
    ['2027-06-02T00:15Z', '2027-06-01T20:59:59.999Z', '2027-06-01T23:59:59.999Z'],
  ])('for an attempt at %s runs from %s to %s', (attemptTime, expectedStart, expectedEnd) => {
    const attempt = { captureDate: '2027-06-01', nextAttemptAt: new Date(attemptTime) };

    expect(getImageRange(attempt, 'UTC')).toEqual({
      start: new Date(expectedStart),
      end: new Date(expectedEnd),
    });
  });
});
