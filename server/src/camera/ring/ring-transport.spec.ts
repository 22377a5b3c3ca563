import { describe, expect, it } from 'vitest';
import { getRetryDelayMs } from './ring-transport.js';

describe('getRetryDelayMs', () => {
  it.each([
    [429, { 'Retry-After': '3' }, 3000],
    [429, { 'Retry-After': 'Tue, 01 Jun 2027 12:00:05 GMT' }, 5000],
    [429, { 'Retry-After': 'later' }, 1000],
    [429, {}, 1000],
    [503, { 'Retry-After': '2' }, 2000],
    [503, {}, null],
    [200, { 'Retry-After': '2' }, null],
  ])('for status %i with %j is %s', (status, headers, expectedDelayMs) => {
    const response = { status, headers: new Headers(headers) };

    expect(getRetryDelayMs(response, new Date('2027-06-01T12:00Z'))).toBe(expectedDelayMs);
  });
});
