import { expect, it } from 'vitest';
import { isDaytime } from './daytime.js';

it.each([
  ['2027-01-15T07:59:00+05:45', false],
  ['2027-01-15T08:00:00+05:45', true],
  ['2027-01-15T19:59:00+05:45', true],
  ['2027-01-15T20:00:00+05:45', false],
])('isDaytime at %s in Kathmandu is %s', (time, expectedResult) => {
  expect(isDaytime(new Date(time), 'Asia/Kathmandu')).toBe(expectedResult);
});
