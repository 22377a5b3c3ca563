import { sum } from 'es-toolkit';
import sharp from 'sharp';
import { renderScene, type SceneLayout, type SceneOptions } from '../../dev/scene/index.js';

const AUTO_EXPOSURE_MEAN = 115;

const FENCE = { kind: 'boards', height: 2, colour: '#d0a26c' } as const;
const HOUSE = {
  wallHeight: 5.4,
  wallColour: '#f7ead0',
  roofColour: '#c2603f',
  doorColour: '#2f7f86',
};

/** Seen from an upstairs window, so that every cell shows ground: lawn, soil, stone and brick. */
const OPEN_YARD: SceneLayout = {
  camera: { height: 6, pitchDeg: 62, facingDeg: 0, focalLength: 0.95, gamma: 1.6 },
  surfaces: [
    { kind: 'paving', footprint: [-4, 0, -0.5, 2.4], colour: '#e2dac8' },
    { kind: 'paving', footprint: [0.6, 0, 1.7, 8], colour: '#b4694c' },
    { kind: 'bed', footprint: [2.1, 1.4, 5, 4.6], colour: '#54402f' },
    { kind: 'bed', footprint: [-5, 5, -1, 7.2], colour: '#6b4a33' },
    { kind: 'gravel', footprint: [2.1, 5.2, 5, 7.2], colour: '#d8d2c4' },
  ],
  fences: [],
  houses: [],
  plantings: [],
};

export const SYNTHETIC_YARDS = {
  fenced: {
    ...OPEN_YARD,
    fences: [
      { ...FENCE, from: [-3, 0.5], to: [3, 0.5] },
      { ...FENCE, from: [-3, 0.5], to: [-4.6, 7.2] },
      { ...FENCE, from: [3, 0.5], to: [4.6, 7.2] },
      { ...FENCE, from: [-4.6, 7.2], to: [4.6, 7.2] },
    ],
  },
  houseToTheSouth: { ...OPEN_YARD, houses: [{ ...HOUSE, footprint: [-8, -7, 8, -0.3] }] },
  betweenHouses: {
    ...OPEN_YARD,
    houses: [
      { ...HOUSE, footprint: [-13, 1, -5, 9] },
      { ...HOUSE, footprint: [5, 1, 13, 9] },
    ],
  },
  /** Every cell is within about an hour of the boundary between shade and part sun. */
  betweenTallHouses: {
    ...OPEN_YARD,
    houses: [
      { ...HOUSE, wallHeight: 8, footprint: [-13, -5, -5, 9] },
      { ...HOUSE, wallHeight: 8, footprint: [5, -5, 13, 9] },
    ],
  },
} satisfies Record<string, SceneLayout>;

/** Renders with the same mean brightness in sun and shade, as a camera's metering does. */
export async function renderAutoExposed(options: SceneOptions): Promise<Buffer> {
  const image = await renderScene(options);
  const luma = await sharp(image).resize(64).greyscale().raw().toBuffer();
  const gain = (AUTO_EXPOSURE_MEAN * luma.length) / sum([...luma]);
  return sharp(image).linear(gain, 0).jpeg({ quality: 90 }).toBuffer();
}
