import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { estimateViewpointTransform } from './match-rules.js';
import { IDENTITY_TRANSFORM, transformPoint } from './similarity-transform.js';

function createPairs(motion, { count = 20, radius = 0.3 } = {}) {
  return range(count)
    .map((index) => ({ x: radius * Math.cos(index), y: radius * Math.sin(index) }))
    .map((source) => ({
      source,
      target: transformPoint(source, { ...IDENTITY_TRANSFORM, ...motion }),
    }));
}

describe('estimateViewpointTransform', () => {
  it('keeps a small real movement', () => {
    expect(estimateViewpointTransform(createPairs({ translateX: 0.003 })).translateX).toBeCloseTo(
      0.003,
      6,
    );
  });

  it('treats measurement noise as no movement', () => {
    expect(estimateViewpointTransform(createPairs({ translateX: 0.001 }))).toEqual(
      IDENTITY_TRANSFORM,
    );
  });

  it.each([
    ['no inlier', []],
    ['19 inliers', createPairs({}, { count: 19 })],
    ['inliers in one small patch', createPairs({}, { radius: 0.03 })],
    ['a close-up', createPairs({ scale: 1.6 })],
    ['a much wider view', createPairs({ scale: 0.6 })],
    ['a strong tilt', createPairs({ rotationDeg: 16 })],
    ['a turn to the side', createPairs({ translateX: 0.31 })],
  ])('rejects %s', (_description, pairs) => {
    expect(estimateViewpointTransform(pairs)).toBeNull();
  });
});
