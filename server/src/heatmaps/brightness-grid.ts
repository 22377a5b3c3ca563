import { clamp, range } from 'es-toolkit';
import sharp from 'sharp';
import type { Point } from '../alignment/similarity-transform.js';

export const COLUMN_COUNT = 8;
export const ROW_COUNT = 6;
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;
const POINTS_PER_CELL_EDGE = 3;
const POINT_COLUMN_COUNT = COLUMN_COUNT * POINTS_PER_CELL_EDGE;
const POINT_ROW_COUNT = ROW_COUNT * POINTS_PER_CELL_EDGE;
/** Finer than the points, so that a handheld photo can be read at shifted positions. */
const GRID_WIDTH = 48;
const GRID_HEIGHT = 36;

/** Where a heatmap reads brightness, in fractions of its background photo, in row-major order. */
export const MEASUREMENT_POINTS: Point[] = range(POINT_ROW_COUNT).flatMap((row) =>
  range(POINT_COLUMN_COUNT).map((column) => ({
    x: (column + 0.5) / POINT_COLUMN_COUNT,
    y: (row + 0.5) / POINT_ROW_COUNT,
  })),
);

const POINT_INDEXES = range(MEASUREMENT_POINTS.length);

export const CELL_POINT_INDEXES: number[][] = range(CELL_COUNT).map((cellIndex) =>
  POINT_INDEXES.filter((index) => getCellIndex(MEASUREMENT_POINTS[index]) === cellIndex),
);

export const ADJACENT_POINT_PAIRS: number[][] = [
  ...POINT_INDEXES.filter((index) => index % POINT_COLUMN_COUNT > 0).map((index) => [
    index - 1,
    index,
  ]),
  ...POINT_INDEXES.slice(POINT_COLUMN_COUNT).map((index) => [index - POINT_COLUMN_COUNT, index]),
];

/** Returns the photo's luma, 0-255, in row-major order. */
export function measureBrightnessGrid(image: Uint8Array): Promise<Uint8Array> {
  return sharp(image)
    .resize(GRID_WIDTH, GRID_HEIGHT, { fit: 'fill', kernel: 'linear' })
    .greyscale()
    .raw()
    .toBuffer();
}

/** Interpolates the grid at a position in fractions of its photo. */
export function readBrightness(luma: Uint8Array, fraction: Point): number {
  const x = clamp(fraction.x * GRID_WIDTH - 0.5, 0, GRID_WIDTH - 1);
  const y = clamp(fraction.y * GRID_HEIGHT - 0.5, 0, GRID_HEIGHT - 1);
  const readRow = (row: number): number =>
    interpolateLinearly(
      luma[row * GRID_WIDTH + Math.floor(x)],
      luma[row * GRID_WIDTH + Math.ceil(x)],
      x % 1,
    );
  return interpolateLinearly(readRow(Math.floor(y)), readRow(Math.ceil(y)), y % 1);
}

export function getCellIndex({ x, y }: Point): number {
  return Math.floor(y * ROW_COUNT) * COLUMN_COUNT + Math.floor(x * COLUMN_COUNT);
}

function interpolateLinearly(start: number, end: number, amount: number): number {
  return start + (end - start) * amount;
}
