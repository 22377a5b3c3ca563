import { range, sumBy } from 'es-toolkit';
import type { Box, Size } from '../../src/alignment/similarity-transform.js';
import { drawBlooms } from './draw-blooms.js';
import { drawFoliage } from './draw-foliage.js';
import { RAISED_BED_HEIGHT } from './draw-landscape.js';
import type { Planting, SceneLayout, Vector } from './scene-layout.js';
import type { SceneObject, SceneView } from './scene-view.js';
import { drawEllipse, drawStem, lightenColour, mixColours } from './svg.js';

/** Monthly tables, January first. */
const GROWTH = {
  evergreen: [0.85, 0.85, 0.85, 0.87, 0.92, 0.97, 1, 1, 1, 0.95, 0.85, 0.85],
  deciduous: [0.8, 0.8, 0.8, 0.82, 0.88, 0.94, 0.98, 1, 1, 1, 1, 0.9],
  herbaceous: [0, 0, 0, 0.25, 0.5, 0.76, 0.94, 1, 1, 0.97, 0.75, 0],
  bulb: [0, 0, 0.5, 0.95, 1, 0.7, 0, 0, 0, 0, 0, 0],
};
const DECIDUOUS_LEAF_COVER = [0, 0, 0, 0.3, 0.85, 1, 1, 1, 1, 1, 0.75, 0];
const AUTUMN_TINT = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0.45, 1, 1];
const MIN_VISIBLE_GROWTH = 0.1;
const POT_HEIGHT = 0.38;

export interface DrawnPlant extends SceneObject {
  /** The foliage's extent in view units, or null while the plant is below ground. */
  bounds: Box | null;
}

export function drawPlant(
  view: SceneView,
  layout: SceneLayout,
  planting: Planting,
  structureOccluders: Vector[][] = [],
): DrawnPlant {
  const { species, position, potColour } = planting;
  const growth = view.interpolateMonths(GROWTH[species.habit]);
  const isVisible = growth >= MIN_VISIBLE_GROWTH;
  const size = { width: species.size.width * growth, height: species.size.height * growth };
  const leafCover =
    species.habit === 'deciduous' ? view.interpolateMonths(DECIDUOUS_LEAF_COVER) : 1;
  const foliage = drawFoliage(species.form, {
    ...size,
    seed: position[0] * 7 + position[1],
    colour: mixColours(
      species.leaf.colour,
      species.leaf.autumnColour,
      view.interpolateMonths(AUTUMN_TINT),
    ),
    leafLength: species.leaf.length * Math.sqrt(Math.max(growth, MIN_VISIBLE_GROWTH)),
    leafCover,
    bloomCount: sumBy(species.blooms, (bloom) => bloom.count),
    sunX: view.sun[0],
  });

  const base: Vector = [...position, getSoilHeight(layout, planting)];
  const { x, y } = view.projectVector(base);
  const scale = view.getScale(base);
  const parts = [
    potColour ? drawPot(potColour) : '',
    species.form === 'staked' ? drawCane(species.size.height * 1.1) : '',
    isVisible ? foliage.svg + drawBlooms(species.blooms, foliage.bloomPositions, view.month) : '',
  ];
  const [width, height] = [size.width * scale, size.height * scale];
  const isShaded = view.isShaded([...position, base[2] + size.height / 2], structureOccluders);
  const style = isShaded ? `filter: brightness(${1 - view.shadowOpacity})` : '';
  return {
    distance: position[1],
    svg: `<g transform="translate(${x} ${y}) scale(${scale})" style="${style}">${parts.join('')}</g>`,
    occluders: getOccluders(planting, base[2], { ...size, width: size.width * leafCover }),
    bounds: isVisible ? { x: x - width / 2, y: y - height, width, height } : null,
  };
}

function getSoilHeight(layout: SceneLayout, { position: [x, y], potColour }: Planting): number {
  if (potColour) {
    return POT_HEIGHT;
  }
  const isInRaisedBed = layout.surfaces.some(
    ({ kind, footprint: [left, near, right, far] }) =>
      kind === 'raisedBed' && x > left && x < right && y > near && y < far,
  );
  return isInRaisedBed ? RAISED_BED_HEIGHT : 0;
}

/** Approximates the crown, and the trunk or pot below it, by a stack of level discs. */
function getOccluders(planting: Planting, soilHeight: number, size: Size): Vector[][] {
  const [x, y] = planting.position;
  const createDisc = (radius: number, z: number): Vector[] =>
    range(40).map((index) => {
      const angle = (index * Math.PI) / 20;
      const reach = radius * (1 + 0.07 * Math.sin(angle * 9 + z * 20));
      return [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach, z];
    });
  const crownBottom = planting.species.form === 'tree' ? size.height * 0.3 : soilHeight;
  const crownHeight = soilHeight + size.height - crownBottom;
  const supportRadius = planting.potColour ? 0.19 : size.height * 0.03;
  return range(10).flatMap((index) => {
    const amount = (index + 0.5) / 10;
    const crownRadius = size.width * 0.92 * Math.sqrt(amount * (1 - amount));
    return [
      createDisc(crownRadius, crownBottom + amount * crownHeight),
      createDisc(supportRadius, amount * crownBottom),
    ];
  });
}

function drawCane(height: number): string {
  return drawStem({ x: 0.02, y: 0 }, { x: 0.02, y: -height }, 0.022, '#d9b877');
}

function drawPot(colour: string): string {
  return `<path d="M-.23,0L-.16,.35Q0,.43 .16,.35L.23,0" fill="${colour}"/>
    <path d="M.1,0L.07,.383Q.12,.372 .16,.35L.23,0" fill="${lightenColour(colour, -0.16)}"/>
    <path d="M-.25,0V.07Q0,.2 .25,.07V0" fill="${lightenColour(colour, 0.14)}"/>
    ${drawEllipse({ x: 0, y: 0 }, 0.25, 0.07, lightenColour(colour, 0.3))}
    ${drawEllipse({ x: 0, y: 0 }, 0.215, 0.052, '#4d3626')}`;
}
