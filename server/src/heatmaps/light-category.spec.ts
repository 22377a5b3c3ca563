import { describe, expect, it } from 'vitest';
import { getLightCategory } from './light-category.js';

describe('getLightCategory', () => {
  it.each([
    [2.9, 'shade'],
    [3, 'part'],
    [5.9, 'part'],
    [6, 'full'],
  ])('gives %d hours the category %s', (sunHours, expectedCategory) => {
    expect(getLightCategory(sunHours)).toBe(expectedCategory);
  });
});
