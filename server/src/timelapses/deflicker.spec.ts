import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { computeBrightnessGains } from './deflicker.js';

describe('computeBrightnessGains', () => {
  it('brings alternating brightness to its mean', () => {
    const gains = computeBrightnessGains(range(6).flatMap(() => [0.4, 0.6]));

    expect([0.6 * gains[5], 0.4 * gains[6]]).toEqual([expect.closeTo(0.5), expect.closeTo(0.5)]);
  });

  it('keeps a gradual change', () => {
    const gains = computeBrightnessGains(range(13).map((index) => 0.3 + 0.02 * index));

    expect(gains.slice(5, 8)).toEqual(Array(3).fill(expect.closeTo(1)));
  });

  it('neither changes a dark frame nor darkens its neighbours', () => {
    expect(computeBrightnessGains([0.5, 0, 0.5])).toEqual([1, 1, 1]);
  });

  it('limits the gain', () => {
    expect(computeBrightnessGains([0.9, 0.2, 0.9])[1]).toBe(1.4);
  });
});
