import { clamp } from 'es-toolkit';
import { drawFence } from './draw-structures.js';
import type { Footprint, GroundPoint, Surface, Vector } from './scene-layout.js';
import type { SceneView } from './scene-view.js';
import {
  createRandom,
  drawCircle,
  drawEllipse,
  drawLeaf,
  drawRepeated,
  lightenColour,
  mixColours,
} from './svg.js';

const LAWN: Footprint = [-40, -4, 40, 30];
const LAWN_DORMANCY = [0.8, 0.8, 0.55, 0.15, 0, 0, 0.08, 0.18, 0.12, 0.2, 0.45, 0.7];
const FALLEN_LEAF_COUNTS = [0, 0, 0, 0, 0, 0, 0, 0, 0, 120, 700, 200];
const SLAB_SIZE = 0.55;
export const RAISED_BED_HEIGHT = 0.22;

export function drawSky(view: SceneView): string {
  const random = createRandom(1);
  const horizonY = view.projectVector([0, LAWN[3], 0]).y;
  const dusk = clamp(1 - view.sun[2] * 3.5, 0, 1);
  const hazeColour = mixColours('#e2f3fa', '#ffd29c', dusk);
  const hillColour = mixColours('#4c8f5c', '#8a8562', view.interpolateMonths(LAWN_DORMANCY));
  const clouds = drawRepeated(6, (index) => {
    const x = ((index * 270 + view.month * 110 + view.sun[0] * 90 + 90) % 1600) - 800;
    const y = horizonY - random(110, 230);
    return drawRepeated(5, (puff) => {
      const radius = random(17, 24) - Math.abs(puff - 2) * 5;
      return drawEllipse({ x: x + puff * 22, y: y - radius }, radius * 1.7, radius, '#ffffff');
    });
  });
  const hills = drawRepeated(6, (index) => {
    const center = { x: index * 290 - 720, y: horizonY };
    return drawEllipse(center, 300, random(60, 95), mixColours(hillColour, hazeColour, 0.68));
  });
  const woodland = drawRepeated(240, (index) => {
    const center = { x: random(-720, 720), y: horizonY - random(0, 52 - index / 7) };
    return drawCircle(
      center,
      random(11, 25),
      mixColours(hillColour, hazeColour, 0.5 - index / 600),
    );
  });
  return `<linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="${horizonY - 340}" y2="${horizonY - 30}">
      <stop stop-color="${mixColours('#58aee8', '#8395d0', dusk)}"/><stop offset="1" stop-color="${hazeColour}"/>
    </linearGradient>
    <rect x="-1000" y="-1000" width="2000" height="2000" fill="url(#sky)"/>
    <g opacity="0.85">${clouds}</g>${hills}${woodland}`;
}

export function drawLawn(view: SceneView): string {
  const random = createRandom(2);
  const colour = mixColours('#74b843', '#b0ad72', view.interpolateMonths(LAWN_DORMANCY));
  const stripes = drawRepeated(16, (index) => {
    const left = index * 1.4 - 11;
    const corners = getCorners([left, LAWN[1], left + 0.7, LAWN[3]]);
    return view.drawFace(corners, lightenColour(colour, 0.08));
  });
  const tufts = drawRepeated(2200, () => {
    const distance = 1 + random() ** 1.6 * 14;
    const position: Vector = [random(-1, 1) * (2.5 + distance * 0.6), distance, 0];
    const length = random(0.05, 0.1) * view.getScale(position);
    const fill = lightenColour(colour, random(-0.26, 0.3));
    return drawRepeated(3, (blade) =>
      drawLeaf(view.projectVector(position), (blade - 1) * random(0.3, 0.7), length, fill, 0.2),
    );
  });
  return view.drawFace(getCorners(LAWN), colour) + stripes + tufts;
}

export function drawFallenLeaves(view: SceneView): string {
  const random = createRandom(3);
  return drawRepeated(view.interpolateMonths(FALLEN_LEAF_COUNTS), () => {
    const position: Vector = [random(-7, 7), random(2, 14), 0];
    const fill = mixColours('#f2b632', '#c4472b', random());
    const length = 0.1 * view.getScale(position);
    return drawLeaf(view.projectVector(position), random(1.1, 2), length, fill, 0.55);
  });
}

export function drawSurface(view: SceneView, surface: Surface): string {
  switch (surface.kind) {
    case 'paving':
      return drawPaving(view, surface);
    case 'gravel':
      return drawLooseGround(view, surface, 0);
    case 'bed':
      return drawLooseGround(view, surface, 0) + drawEdgingStones(view, surface.footprint);
    case 'raisedBed':
      return drawTimberFrame(view, surface) + drawLooseGround(view, surface, RAISED_BED_HEIGHT);
  }
}

function drawPaving(view: SceneView, { footprint, colour }: Surface): string {
  const [left, near, right, far] = footprint;
  const random = createRandom(left + far);
  const slabs = drawRepeated(Math.ceil((far - near) / SLAB_SIZE), (row) =>
    drawRepeated(Math.ceil((right - left) / SLAB_SIZE + (row % 2) / 2), (column) => {
      const x = left + (column - (row % 2) / 2) * SLAB_SIZE;
      const y = near + row * SLAB_SIZE;
      const [slabRight, slabFar] = [Math.min(right, x + SLAB_SIZE), Math.min(far, y + SLAB_SIZE)];
      const corners = getCorners([Math.max(left, x) + 0.012, y + 0.03, slabRight - 0.012, slabFar]);
      return view.drawFace(corners, lightenColour(colour, random(-0.08, 0.2)));
    }),
  );
  return view.drawFace(getCorners(footprint), lightenColour(colour, -0.28)) + slabs;
}

function drawLooseGround(view: SceneView, { footprint, colour }: Surface, z: number): string {
  const [left, near, right, far] = footprint;
  const random = createRandom(left + far);
  const grains = drawRepeated(Math.min(3500, (right - left) * (far - near) * 60), () => {
    const position: Vector = [random(left + 0.04, right - 0.04), random(near + 0.04, far), z];
    const radius = random(0.01, 0.028) * view.getScale(position);
    const fill = lightenColour(colour, random(-0.22, 0.2));
    return drawEllipse(view.projectVector(position), radius, radius * 0.55, fill);
  });
  return view.drawFace(getCorners(footprint, z), colour) + grains;
}

function drawEdgingStones(view: SceneView, footprint: Footprint): string {
  const random = createRandom(footprint[0]);
  const edges = getEdges(footprint).map(([[startX, startY], [endX, endY]]) => {
    const count = Math.round(Math.hypot(endX - startX, endY - startY) / 0.19);
    return drawRepeated(count + 1, (index) => {
      const amount = index / count;
      const position: Vector = [
        startX + (endX - startX) * amount,
        startY + (endY - startY) * amount,
        0,
      ];
      const radius = random(0.085, 0.115) * view.getScale(position);
      const { x, y } = view.projectVector(position);
      const fill = lightenColour('#cfc8b8', random(-0.15, 0.3));
      return (
        drawEllipse({ x, y }, radius, radius * 0.55, lightenColour(fill, -0.35)) +
        drawEllipse({ x, y: y - radius * 0.2 }, radius * 0.92, radius * 0.5, fill)
      );
    });
  });
  return edges.join('');
}

function drawTimberFrame(view: SceneView, { footprint }: Surface): string {
  const timber = { kind: 'boards', height: RAISED_BED_HEIGHT + 0.04, colour: '#c99a62' } as const;
  return getEdges(footprint)
    .map(([from, to]) => drawFence(view, { ...timber, from, to }).svg)
    .join('');
}

/** Returns the four edges in drawing order, far to near. */
function getEdges([left, near, right, far]: Footprint): [GroundPoint, GroundPoint][] {
  const farLeft: GroundPoint = [left, far];
  const farRight: GroundPoint = [right, far];
  const nearLeft: GroundPoint = [left, near];
  const nearRight: GroundPoint = [right, near];
  return [
    [farLeft, farRight],
    [farLeft, nearLeft],
    [farRight, nearRight],
    [nearLeft, nearRight],
  ];
}

function getCorners([left, near, right, far]: Footprint, z = 0): Vector[] {
  return [
    [left, near, z],
    [right, near, z],
    [right, far, z],
    [left, far, z],
  ];
}
