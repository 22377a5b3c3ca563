import { getPosition } from 'suncalc';
import { RADIANS_PER_DEGREE, type Point } from '../../src/alignment/similarity-transform.js';
import type { SceneLayout, Vector } from './scene-layout.js';
import { drawPolygon } from './svg.js';

/** SVG user units in the photo's long edge. The origin is the photo's centre. */
export const VIEW_UNITS = 1000;
const NEAR_PLANE_DEPTH = 0.3;
/** Direct light on level ground under a vertical sun, as a multiple of the light from the sky. */
const DIRECT_LIGHT_RATIO = 3.5;
const DEFAULT_GAMMA = 2.2;

/** A drawn object, and the polygons of it that block the sun. */
export interface SceneObject {
  distance: number;
  svg: string;
  occluders: Vector[][];
}

/** The camera's projection, and the sun and time of year, for one photo. */
export class SceneView {
  /** Unit vector towards the sun. */
  readonly sun: Vector;
  /** Months since 1 January (1 July in the southern hemisphere), from 0 up to 12. */
  readonly month: number;

  constructor(
    private readonly camera: SceneLayout['camera'],
    takenAt: Date,
    location: { lat: number; lon: number },
  ) {
    const position = getPosition(takenAt, location.lat, location.lon);
    const isSouthern = location.lat < 0;
    const azimuthDeg = isSouthern ? 180 - position.azimuth : position.azimuth;
    const bearing = (azimuthDeg - camera.facingDeg) * RADIANS_PER_DEGREE;
    const altitude = position.altitude * RADIANS_PER_DEGREE;
    const level = Math.cos(altitude);
    this.sun = [Math.sin(bearing) * level, Math.cos(bearing) * level, Math.sin(altitude)];
    const calendarMonth = takenAt.getUTCMonth() + (takenAt.getUTCDate() - 1) / 31;
    this.month = (calendarMonth + (isSouthern ? 6 : 0)) % 12;
  }

  /** The share of its sunlit brightness that the ground loses in shadow. */
  get shadowOpacity(): number {
    const { gamma = DEFAULT_GAMMA } = this.camera;
    return 1 - (1 + DIRECT_LIGHT_RATIO * Math.max(0, this.sun[2])) ** (-1 / gamma);
  }

  /** Interpolates a table of twelve values, one for the first day of each month. */
  interpolateMonths(values: number[]): number {
    const index = Math.floor(this.month);
    const [start = 0, end = 0] = [values[index], values[(index + 1) % 12]];
    return start + (end - start) * (this.month - index);
  }

  /** Returns view units per metre at `vector`. */
  getScale(vector: Vector): number {
    const depth = Math.max(NEAR_PLANE_DEPTH, this.getDepth(vector));
    return (VIEW_UNITS * this.camera.focalLength) / depth;
  }

  projectVector(vector: Vector): Point {
    const [x, y, z] = vector;
    const pitch = this.camera.pitchDeg * RADIANS_PER_DEGREE;
    const down = (this.camera.height - z) * Math.cos(pitch) - y * Math.sin(pitch);
    return { x: x * this.getScale(vector), y: down * this.getScale(vector) };
  }

  drawFace(vertices: Vector[], fill: string): string {
    const points = this.clipToNearPlane(vertices).map((vertex) => this.projectVector(vertex));
    return drawPolygon(points, fill);
  }

  drawShadow(occluder: Vector[], fill: string): string {
    return this.drawFace(
      occluder.map((vertex) => this.castToGround(vertex)),
      fill,
    );
  }

  /** Tells whether one of the convex `occluders` lies on the sun's ray to a position. */
  isShaded([x, y, z]: Vector, occluders: Vector[][]): boolean {
    return occluders.some((occluder) => {
      const outline = occluder.map((vertex) =>
        this.castToGround([vertex[0], vertex[1], Math.max(0, vertex[2] - z)]),
      );
      const sides = outline.map((start, index) => {
        const end = outline[(index + 1) % outline.length] ?? start;
        return (end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]);
      });
      return sides.every((side) => side > 0) || sides.every((side) => side < 0);
    });
  }

  private castToGround([x, y, z]: Vector): Vector {
    const [sunX, sunY, sunZ] = this.sun;
    return [x - (z * sunX) / sunZ, y - (z * sunY) / sunZ, 0];
  }

  private getDepth([, y, z]: Vector): number {
    const pitch = this.camera.pitchDeg * RADIANS_PER_DEGREE;
    return y * Math.cos(pitch) + (this.camera.height - z) * Math.sin(pitch);
  }

  private clipToNearPlane(vertices: Vector[]): Vector[] {
    return vertices.flatMap((start, index) => {
      const end = vertices[(index + 1) % vertices.length] ?? start;
      const startDistance = this.getDepth(start) - NEAR_PLANE_DEPTH;
      const endDistance = this.getDepth(end) - NEAR_PLANE_DEPTH;
      const visible = startDistance >= 0 ? [start] : [];
      return startDistance * endDistance < 0
        ? [...visible, mixVectors(start, end, startDistance / (startDistance - endDistance))]
        : visible;
    });
  }
}

export function mixVectors(start: Vector, end: Vector, amount: number): Vector {
  const mixAxis = (axis: 0 | 1 | 2): number => start[axis] + (end[axis] - start[axis]) * amount;
  return [mixAxis(0), mixAxis(1), mixAxis(2)];
}
