/** The climate model's grid: 0.25° cells in row-major order, from 90° N and 180° W. */
export const CELLS_PER_DEGREE = 4;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
export const ROW_COUNT = 180 * CELLS_PER_DEGREE;
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;

export interface Coordinates {
  lat: number;
  lon: number;
}

export function getCellIndex({ lat, lon }: Coordinates): number {
  const row = Math.min(Math.floor((90 - lat) * CELLS_PER_DEGREE), ROW_COUNT - 1);
  const column = Math.floor((lon + 180) * CELLS_PER_DEGREE) % COLUMN_COUNT;
  return row * COLUMN_COUNT + column;
}

export function getCellCentre(cellIndex: number): Coordinates {
  return {
    lat: 90 - (Math.floor(cellIndex / COLUMN_COUNT) + 0.5) / CELLS_PER_DEGREE,
    lon: ((cellIndex % COLUMN_COUNT) + 0.5) / CELLS_PER_DEGREE - 180,
  };
}
