import { clamp } from 'es-toolkit';
import type { Point } from '../../src/alignment/similarity-transform.js';
import type { Bloom } from './scene-species.js';
import { drawCircle, drawLeaf, drawRepeated, lightenColour, mixColours, movePoint } from './svg.js';

export const GOLDEN_ANGLE = 2.39996;
const OPENING_MONTHS = 0.6;

/** Draws the flowers and fruit that are out in `month`. Each takes the next of `positions`. */
export function drawBlooms(blooms: Bloom[], positions: Point[], month: number): string {
  const layers = blooms.map((bloom, index) => {
    const [start, end] = bloom.months;
    const openness = clamp(Math.min(month - start, end - month) / OPENING_MONTHS, 0, 1);
    return positions
      .filter((_, positionIndex) => positionIndex % blooms.length === index)
      .slice(0, Math.round(bloom.count * openness))
      .map((center) => drawBloom(bloom, center, bloom.radius * (0.6 + 0.4 * openness)))
      .join('');
  });
  return layers.join('');
}

function drawBloom({ shape, colour }: Bloom, center: Point, radius: number): string {
  const getTint = (amount: number): string => mixColours(colour, '#ffffff', amount);
  switch (shape) {
    case 'daisy':
      return (
        drawRepeated(14, (index) =>
          drawLeaf(center, index * 0.449, radius, getTint((index % 2) * 0.2), 0.4),
        ) +
        drawCircle(center, radius * 0.38, '#8a4f1d') +
        drawCircle(center, radius * 0.24, '#5f3516')
      );
    case 'rose':
      return (
        drawRepeated(5, (index) =>
          drawCircle(movePoint(center, index * 1.257, radius / 2), radius * 0.55, getTint(0.3)),
        ) +
        drawCircle(center, radius * 0.6, colour) +
        drawCircle(center, radius * 0.26, lightenColour(colour, -0.2))
      );
    case 'cup':
      return drawRepeated(3, (index) =>
        drawLeaf(center, (((index + 2) % 3) - 1) * 0.35, radius * 2.2, getTint(index * 0.12)),
      );
    case 'spike':
      return drawRepeated(5, (index) =>
        drawCircle(
          movePoint(center, center.x, (index - 2) * radius * 1.3),
          radius * (1 - index / 9),
          getTint(index * 0.08),
        ),
      );
    case 'cluster':
      return (
        drawCircle(center, radius * 0.95, lightenColour(colour, -0.2)) +
        drawRepeated(22, (index) => {
          const floret = movePoint(center, index * GOLDEN_ANGLE, radius * Math.sqrt(index / 26));
          return drawCircle(
            floret,
            radius * 0.22,
            getTint(0.15 + ((center.y - floret.y) / radius) * 0.3),
          );
        })
      );
    case 'fruit':
      return (
        drawCircle(center, radius, lightenColour(colour, -0.2)) +
        drawCircle(movePoint(center, -0.6, radius * 0.14), radius * 0.84, colour) +
        drawCircle(movePoint(center, -0.6, radius * 0.5), radius * 0.2, getTint(0.65))
      );
  }
}
