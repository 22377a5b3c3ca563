import { clamp } from 'es-toolkit';
import type { Point } from '../../src/alignment/similarity-transform.js';

export type RandomNumberGenerator = (min?: number, max?: number) => number;

/** A seeded generator (mulberry32), so that every photo of a scene has the same texture. */
export function createRandom(seed: number): RandomNumberGenerator {
  let state = Math.round(seed * 1000);
  return (min = 0, max = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return min + (((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}

/** Blends two `#rrggbb` colours; `amount` 0 gives `first` and 1 gives `second`. */
export function mixColours(first: string, second: string, amount: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(first.slice(offset, offset + 2), 16);
    const end = parseInt(second.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * clamp(amount, 0, 1));
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** A positive `amount` adds warm light and a negative one adds cool shade. */
export function lightenColour(colour: string, amount: number): string {
  return mixColours(colour, amount > 0 ? '#fffbc8' : '#0c2230', Math.abs(amount));
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(3)},${y.toFixed(3)}`;
}

export function drawPolygon(points: Point[], fill: string): string {
  return `<polygon points="${points.map(formatPoint).join(' ')}" fill="${fill}"/>`;
}

export function drawEllipse(center: Point, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${center.x}" cy="${center.y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(center: Point, radius: number, fill: string): string {
  return drawEllipse(center, radius, radius, fill);
}

/** Draws a stroke that leaves `base` vertically and bends towards `tip`. */
export function drawStem(base: Point, tip: Point, width: number, stroke: string): string {
  const control = { x: base.x, y: (base.y + tip.y) / 2 };
  const path = `M${formatPoint(base)}Q${formatPoint(control)} ${formatPoint(tip)}`;
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** Draws a pointed oval from `base`; `angle` is in radians clockwise from straight up. */
export function drawLeaf(
  base: Point,
  angle: number,
  length: number,
  fill: string,
  roundness = 0.75,
): string {
  const tip = formatPoint(movePoint(base, angle, length));
  const left = formatPoint(movePoint(base, angle - roundness, length * 0.75));
  const right = formatPoint(movePoint(base, angle + roundness, length * 0.75));
  return `<path d="M${formatPoint(base)}Q${left} ${tip}Q${right} ${formatPoint(base)}" fill="${fill}"/>`;
}

export function movePoint(point: Point, angle: number, distance: number): Point {
  return { x: point.x + Math.sin(angle) * distance, y: point.y - Math.cos(angle) * distance };
}

export function drawRepeated(count: number, draw: (index: number) => string): string {
  return Array.from({ length: Math.round(count) }, (_, index) => draw(index)).join('');
}
