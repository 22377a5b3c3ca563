import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import type { Coordinates } from '../../src/weather/climate-grid.js';

export interface Site extends Coordinates {
  elevationM: number;
}

export function computeDistanceKm(first: Coordinates, second: Coordinates): number {
  return distance(first.lon, first.lat, second.lon, second.lat);
}

/** Returns a function that lists the `count` points nearest to a location, nearest first. */
export function createNearestSearch<Point extends Coordinates>(
  points: Point[],
  count: number,
): (location: Coordinates) => Point[] {
  const tree = new KDBush(points.length);
  points.forEach(({ lon, lat }) => tree.add(lon, lat));
  tree.finish();
  return ({ lon, lat }) => around(tree, lon, lat, count).map((index) => points[index]);
}
