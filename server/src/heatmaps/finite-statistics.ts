import { maxBy, mean, median, minBy } from 'es-toolkit';

// NaN marks a point that a sample does not show. These skip it, and give NaN when nothing is left.

export function getFiniteMean(values: number[]): number {
  return mean(values.filter(Number.isFinite));
}

export function getFiniteMedian(values: number[]): number {
  return median(values.filter(Number.isFinite));
}

export function getFiniteMinimum(values: number[]): number {
  return minBy(values.filter(Number.isFinite), (value) => value) ?? NaN;
}

export function getFiniteMaximum(values: number[]): number {
  return maxBy(values.filter(Number.isFinite), (value) => value) ?? NaN;
}
