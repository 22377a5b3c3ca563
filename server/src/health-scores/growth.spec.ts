import { describe, expect, it } from 'vitest';
import { IDENTITY_TRANSFORM } from '../alignment/similarity-transform.js';
import { computeGrowth } from './growth.js';

function createSample({
  greenFraction = 0.4,
  boxEdge = 0.25,
  scale = 1,
  viewpointId = 'patio',
  width = 2000,
} = {}) {
  return {
    greenFraction,
    box: { x: 0, y: 0, width: boxEdge, height: boxEdge },
    photo: { width, height: 0.75 * width },
    alignment: { viewpointId, transform: { ...IDENTITY_TRANSFORM, scale } },
  };
}

describe('computeGrowth', () => {
  it.each([
    ['an unchanged plant', {}, 0.5],
    ['half as much green again', { greenFraction: 0.6 }, 0.75],
    ['more than twice the green', { greenFraction: 0.9 }, 1],
    ['no green left', { greenFraction: 0 }, 0],
    ['a larger plant in a larger box', { boxEdge: 0.3 }, 0.72],
    ['the same plant in a looser box', { boxEdge: 0.5, greenFraction: 0.1 }, 0.5],
    ['a step closer', { boxEdge: 0.3125, scale: 0.8 }, 0.5],
    ['a close-up from another viewpoint', { boxEdge: 1, viewpointId: 'other' }, 0.5],
    ['half the resolution', { width: 1000 }, 0.5],
  ])('rates %s', (_description, changes, expectedGrowth) => {
    expect(computeGrowth(createSample(changes), createSample()).growth).toBeCloseTo(expectedGrowth);
  });

  it('is 0.5 for a first score', () => {
    expect(computeGrowth(createSample(), undefined)).toEqual({ growth: 0.5, greenAreaRatio: null });
  });

  it.each([
    [0.019, 0.5],
    [0.02, 1],
  ])('after a green fraction of %f is %f', (greenFraction, expectedGrowth) => {
    expect(computeGrowth(createSample(), createSample({ greenFraction })).growth).toBe(
      expectedGrowth,
    );
  });
});
