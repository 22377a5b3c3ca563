import type { SceneSpecies } from './scene-species.js';

/** Metres: x to the camera's right, y away from it, z up. The camera is above the origin. */
export type Vector = [x: number, y: number, z: number];
export type GroundPoint = [x: number, y: number];
export type Footprint = [left: number, near: number, right: number, far: number];

export interface Surface {
  kind: 'bed' | 'raisedBed' | 'gravel' | 'paving';
  footprint: Footprint;
  colour: string;
}

export interface Fence {
  kind: 'boards' | 'pickets';
  from: GroundPoint;
  to: GroundPoint;
  height: number;
  colour: string;
}

export interface House {
  footprint: Footprint;
  wallHeight: number;
  wallColour: string;
  roofColour: string;
  doorColour: string;
}

export interface Planting {
  species: SceneSpecies;
  position: GroundPoint;
  potColour?: string;
}

export interface SceneLayout {
  /**
   * `pitchDeg` is below the horizontal and `focalLength` in long edges of the photo. `facingDeg` is
   * a compass bearing, mirrored in the south so that a layout gets the same light there.
   * A `gamma` below the default deepens shadows.
   */
  camera: {
    height: number;
    pitchDeg: number;
    facingDeg: number;
    focalLength: number;
    gamma?: number;
  };
  surfaces: Surface[];
  fences: Fence[];
  houses: House[];
  plantings: Planting[];
}
