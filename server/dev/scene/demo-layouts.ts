import type { GroundPoint, Planting, SceneLayout } from './scene-layout.js';
import { SCENE_SPECIES } from './scene-species.js';

type SpeciesName = keyof typeof SCENE_SPECIES;

const SOIL = '#6b4a33';
const TERRACOTTA = '#d2764a';
const BLUE_GLAZE = '#3f7fae';
const CEDAR_FENCE = { kind: 'boards', height: 1.6, colour: '#d0a26c' } as const;
const PICKET_FENCE = { kind: 'pickets', height: 1, colour: '#fbf8ef' } as const;
const COTTAGE = {
  wallHeight: 2.8,
  wallColour: '#f7ead0',
  roofColour: '#c2603f',
  doorColour: '#2f7f86',
};
/** Stands outside the picture and casts its shadow into it. */
const SHADING_HOUSE = { ...COTTAGE, wallHeight: 5.4 };
const SHED = {
  wallHeight: 2.3,
  wallColour: '#7fb0b8',
  roofColour: '#66707c',
  doorColour: '#f0c04e',
};

function createPlantings(name: SpeciesName, ...positions: GroundPoint[]): Planting[] {
  return positions.map((position) => ({ species: SCENE_SPECIES[name], position }));
}

function createPot(name: SpeciesName, position: GroundPoint, potColour: string): Planting {
  return { species: SCENE_SPECIES[name], position, potColour };
}

const backyard: SceneLayout = {
  camera: { height: 2.5, pitchDeg: 11, facingDeg: 310, focalLength: 0.85, gamma: 1.8 },
  surfaces: [
    { kind: 'bed', footprint: [-6.4, 11.2, 0.2, 13.4], colour: SOIL },
    { kind: 'paving', footprint: [0.8, 10.8, 7, 13], colour: '#dccdb2' },
    { kind: 'paving', footprint: [0.8, 2, 1.9, 10.8], colour: '#dccdb2' },
    { kind: 'bed', footprint: [2.05, 4, 4.8, 8.8], colour: SOIL },
    { kind: 'bed', footprint: [-4.6, 4.7, -1.3, 6.6], colour: SOIL },
  ],
  fences: [
    { ...CEDAR_FENCE, from: [-6.5, 13.5], to: [12, 13.5] },
    { ...CEDAR_FENCE, from: [-6.5, 2], to: [-6.5, 13.5] },
  ],
  houses: [
    { ...COTTAGE, footprint: [1, 13, 7, 17.5] },
    { ...SHADING_HOUSE, wallHeight: 8, footprint: [-11, -1, -5.6, 8] },
    { ...SHADING_HOUSE, wallHeight: 8, footprint: [-4.9, -6, 6, -0.3] },
  ],
  plantings: [
    ...createPlantings('apple', [-3.7, 10.2]),
    ...createPlantings('maple', [-0.9, 15.5], [9, 15]),
    ...createPlantings('sunflower', [-0.4, 12.8], [-1.5, 12.9]),
    ...createPlantings('hydrangea', [-2.9, 6], [-2.6, 12], [-5.6, 11.9]),
    ...createPlantings('rose', [3.1, 7], [-0.9, 11.7]),
    ...createPlantings('coneflower', [-1.8, 6], [4, 8.2], [2.5, 8.3]),
    ...createPlantings('hosta', [-2, 5.05]),
    ...createPlantings('tulip', [-2.8, 5], [-1.6, 5.5], [2.5, 6.4], [-1.8, 11.5]),
    ...createPlantings('lavender', [2.55, 5.7], [2.55, 4.8], [3.5, 5.8]),
    createPot('box', [3, 12.5], TERRACOTTA),
    createPot('geranium', [5, 12.4], BLUE_GLAZE),
  ],
};

const vegetableGarden: SceneLayout = {
  camera: { height: 2.1, pitchDeg: 14, facingDeg: 30, focalLength: 0.85 },
  surfaces: [
    { kind: 'gravel', footprint: [-3, 2, 3, 7.6], colour: '#dccba6' },
    { kind: 'bed', footprint: [-6, 8.9, 1.4, 9.9], colour: SOIL },
    { kind: 'raisedBed', footprint: [-2.5, 3.5, -0.35, 6.4], colour: SOIL },
    { kind: 'raisedBed', footprint: [0.45, 3.5, 2.5, 6.4], colour: SOIL },
  ],
  fences: [{ ...PICKET_FENCE, from: [-10, 10], to: [10, 10] }],
  houses: [
    { ...SHED, footprint: [2.2, 9.4, 4.8, 11.8] },
    { ...SHADING_HOUSE, footprint: [4.2, -1, 9, 5.6] },
  ],
  plantings: [
    ...createPlantings('tomato', [-0.8, 5.1], [-1.5, 5.2], [-2.2, 5.1]),
    ...createPlantings('basil', [-0.75, 3.85], [-1.35, 3.85], [-1.95, 3.85]),
    ...createPlantings('lettuce', [0.85, 3.85], [1.45, 3.85], [2.05, 3.85]),
    ...createPlantings('lettuce', [0.85, 4.7], [1.45, 4.7], [2.05, 4.7]),
    ...createPlantings('geranium', [0.95, 5.8], [1.95, 5.8]),
    ...createPlantings('sunflower', [0.7, 9.4], [-0.5, 9.5]),
    ...createPlantings('coneflower', [-4.9, 9.3]),
    ...createPlantings('tulip', [0.1, 9.1], [-1.2, 9.1]),
    ...createPlantings('apple', [-5.4, 15]),
    ...createPlantings('maple', [7.6, 14]),
  ],
};

const frontBorder: SceneLayout = {
  camera: { height: 1.7, pitchDeg: 9, facingDeg: 340, focalLength: 0.9 },
  surfaces: [
    { kind: 'bed', footprint: [-5, 3.7, 5, 6.2], colour: SOIL },
    { kind: 'paving', footprint: [-16, 9, 16, 11.2], colour: '#cfcac0' },
  ],
  fences: [{ ...PICKET_FENCE, from: [-6, 6.3], to: [6, 6.3] }],
  houses: [
    { ...COTTAGE, footprint: [-9.5, 17, -3.5, 21.5], wallColour: '#f3cf9a', doorColour: '#476f52' },
    { ...SHED, footprint: [-1.4, 19, 4.4, 23.5], wallHeight: 2.8, doorColour: '#b8473c' },
  ],
  plantings: [
    ...createPlantings('rose', [0.1, 5.3], [-2.7, 5.6]),
    ...createPlantings('hydrangea', [-1.3, 5.2]),
    ...createPlantings('coneflower', [1.2, 5.1]),
    ...createPlantings('box', [2.15, 5]),
    ...createPlantings('lavender', [-0.45, 4.1], [-1.55, 4.1]),
    ...createPlantings('hosta', [0.75, 4.05]),
    ...createPlantings('geranium', [1.7, 4.05]),
    ...createPlantings('tulip', [0.2, 4.4], [1.3, 4.45], [-1, 4.5]),
    ...createPlantings('maple', [3, 7.8]),
  ],
};

const patio: SceneLayout = {
  camera: { height: 1.6, pitchDeg: 9, facingDeg: 35, focalLength: 0.95 },
  surfaces: [{ kind: 'paving', footprint: [-5, 1.6, 5, 6], colour: '#d9c3a5' }],
  fences: [],
  houses: [{ ...COTTAGE, footprint: [-4.3, 6, 4.9, 11] }],
  plantings: [
    createPot('tomato', [1.25, 5.4], TERRACOTTA),
    createPot('hydrangea', [-1.65, 4.9], BLUE_GLAZE),
    createPot('lavender', [-0.4, 3.8], TERRACOTTA),
    createPot('geranium', [1.5, 3.85], BLUE_GLAZE),
    createPot('basil', [0.45, 3.3], TERRACOTTA),
  ],
};

export const SCENE_LAYOUTS = { backyard, vegetableGarden, frontBorder, patio };
export type SceneLayoutName = keyof typeof SCENE_LAYOUTS;
