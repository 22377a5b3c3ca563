import { clamp, sortBy } from 'es-toolkit';
import sharp from 'sharp';
import {
  IDENTITY_TRANSFORM,
  transformBox,
  type Box,
  type SimilarityTransform,
  type Size,
} from '../../src/alignment/similarity-transform.js';
import { drawFallenLeaves, drawLawn, drawSky, drawSurface } from './draw-landscape.js';
import { drawPlant } from './draw-plants.js';
import { drawFence, drawHouse } from './draw-structures.js';
import type { SceneLayout } from './scene-layout.js';
import { SceneView, VIEW_UNITS, type SceneObject } from './scene-view.js';
import { createRandom } from './svg.js';

const DEFAULT_SIZE: Size = { width: 1280, height: 960 };
const WHOLE_VIEW = 'x="-1000" y="-1000" width="2000" height="2000"';

export interface SceneOptions {
  layout: SceneLayout;
  takenAt: Date;
  location: { lat: number; lon: number };
  size?: Size;
  /** Moves the picture within the frame, as a handheld camera does. */
  cameraOffset?: SimilarityTransform;
  /** Multiplies every pixel value. */
  exposure?: number;
}

export interface ScenePlant {
  /** The index in `layout.plantings`, which identifies the plant from photo to photo. */
  plantingIndex: number;
  commonName: string;
  scientificName: string;
  box: Box;
}

/** Renders the yard as a JPEG, with the shadows and the growth of that instant and location. */
export function renderScene(options: SceneOptions): Promise<Buffer> {
  const { layout, takenAt, location, exposure = 1 } = options;
  const view = new SceneView(layout.camera, takenAt, location);
  const objects = drawObjects(view, layout);
  const sunHeight = view.sun[2];
  const layers = [
    drawSky(view),
    drawLawn(view),
    ...layout.surfaces.map((surface) => drawSurface(view, surface)),
    drawFallenLeaves(view),
    sunHeight > 0
      ? `<g opacity="${view.shadowOpacity}">${drawShadows(view, objects, '#020e24')}</g>`
      : '',
    ...sortBy(objects, [(object) => -object.distance]).map((object) => object.svg),
    `<rect ${WHOLE_VIEW} fill="#ff9d3c" opacity="${clamp(0.16 - Math.abs(sunHeight) * 0.4, 0, 1)}"/>`,
    `<rect ${WHOLE_VIEW} fill="#050a1e" opacity="${clamp(0.3 - sunHeight * 3, 0, 0.88)}"/>`,
  ];
  return sharp(createSvgDocument(layers.join(''), options))
    .removeAlpha()
    .linear(exposure, 0)
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Returns one byte a pixel: 255 where the sun reaches the ground and 0 where it does not. */
export function renderSunlitMask(options: SceneOptions): Promise<Buffer> {
  const view = new SceneView(options.layout.camera, options.takenAt, options.location);
  const content =
    view.sun[2] > 0
      ? `<rect ${WHOLE_VIEW} fill="#fff"/>${drawShadows(view, drawObjects(view, options.layout), '#000')}`
      : `<rect ${WHOLE_VIEW}/>`;
  return sharp(createSvgDocument(content, options)).extractChannel(0).raw().toBuffer();
}

/** Lists the plants that are above ground and wholly inside the photo, in the layout's order. */
export function listScenePlants(options: SceneOptions): ScenePlant[] {
  const { layout, size = DEFAULT_SIZE, cameraOffset = IDENTITY_TRANSFORM } = options;
  const view = new SceneView(layout.camera, options.takenAt, options.location);
  return layout.plantings.flatMap((planting, plantingIndex) => {
    const { bounds } = drawPlant(view, layout, planting);
    if (!bounds) {
      return [];
    }
    const squareViewBox = {
      x: bounds.x / VIEW_UNITS + 0.5,
      y: bounds.y / VIEW_UNITS + 0.5,
      width: bounds.width / VIEW_UNITS,
      height: bounds.height / VIEW_UNITS,
    };
    const box = transformBox(squareViewBox, cameraOffset, { width: 1, height: 1 }, size);
    const isInside = Math.min(box.x, box.y, 1 - box.x - box.width, 1 - box.y - box.height) >= 0;
    const { commonName, scientificName } = planting.species;
    return isInside ? [{ plantingIndex, commonName, scientificName, box }] : [];
  });
}

/** Returns a shift of up to 2.5%, a rotation of up to 1.5° and a zoom of up to 3%. */
export function createHandheldOffset(seed: number): SimilarityTransform {
  const random = createRandom(seed);
  return {
    scale: random(0.97, 1.03),
    rotationDeg: random(-1.5, 1.5),
    translateX: random(-0.025, 0.025),
    translateY: random(-0.025, 0.025),
  };
}

function drawObjects(view: SceneView, layout: SceneLayout): SceneObject[] {
  const structures = [
    ...layout.fences.map((fence) => drawFence(view, fence)),
    ...layout.houses.map((house) => drawHouse(view, house)),
  ];
  const occluders = structures.flatMap((structure) => structure.occluders);
  const plants = layout.plantings.map((planting) => drawPlant(view, layout, planting, occluders));
  return [...structures, ...plants];
}

function drawShadows(view: SceneView, objects: SceneObject[], fill: string): string {
  return objects
    .flatMap((object) => object.occluders)
    .map((occluder) => view.drawShadow(occluder, fill))
    .join('');
}

function createSvgDocument(content: string, options: SceneOptions): Buffer {
  const { width, height } = options.size ?? DEFAULT_SIZE;
  const { scale, rotationDeg, translateX, translateY } = options.cameraOffset ?? IDENTITY_TRANSFORM;
  const longEdge = Math.max(width, height);
  const center = `${width / 2 + translateX * longEdge} ${height / 2 + translateY * longEdge}`;
  const transform = `translate(${center}) rotate(${rotationDeg}) scale(${(scale * longEdge) / VIEW_UNITS})`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <g transform="${transform}">${content}</g>
    </svg>`,
  );
}
