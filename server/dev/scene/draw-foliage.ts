import { range } from 'es-toolkit';
import type { Point, Size } from '../../src/alignment/similarity-transform.js';
import { GOLDEN_ANGLE } from './draw-blooms.js';
import type { SceneSpecies } from './scene-species.js';
import {
  createRandom,
  drawEllipse,
  drawLeaf,
  drawRepeated,
  drawStem,
  lightenColour,
  movePoint,
} from './svg.js';

const BARK_COLOUR = '#6e5138';
const CLUMPS_PER_TREE = 9;
const BASE: Point = { x: 0, y: 0 };

/** A plant on one day. Lengths are metres from its base, with y down. */
export interface FoliageState extends Size {
  seed: number;
  colour: string;
  leafLength: number;
  bloomCount: number;
  /** The share of its leaves that the plant carries, 0-1. */
  leafCover: number;
  /** The sun's direction, from -1 (left) to 1 (right). */
  sunX: number;
}

export interface Foliage {
  svg: string;
  bloomPositions: Point[];
}

export function drawFoliage(form: SceneSpecies['form'], state: FoliageState): Foliage {
  switch (form) {
    case 'tree':
      return drawTree(state);
    case 'bush':
    case 'staked':
      return drawClump(state, BASE, { x: 0, y: -state.height / 2 });
    case 'rosette':
      return drawRosette(state);
    case 'stems':
      return drawStems(state);
  }
}

function drawTree(state: FoliageState): Foliage {
  const { width, height } = state;
  const fork = { x: 0, y: -height * 0.26 };
  const bloomCount = Math.ceil(state.bloomCount / CLUMPS_PER_TREE);
  const clumps = range(CLUMPS_PER_TREE).map((index) => {
    const direction = movePoint(BASE, index * GOLDEN_ANGLE, Math.sqrt(1 - index / CLUMPS_PER_TREE));
    const center = { x: direction.x * width * 0.3, y: (direction.y * 0.21 - 0.63) * height };
    const size = { width: width * 0.44, height: height * 0.32 };
    const base = { x: center.x * 0.9, y: center.y + height * 0.06 };
    const clump = drawClump(
      { ...state, ...size, bloomCount, seed: state.seed + index },
      base,
      center,
    );
    return { ...clump, bough: drawStem(fork, base, width * 0.018, BARK_COLOUR) };
  });
  return {
    svg:
      drawStem({ x: 0, y: -0.05 }, fork, width * 0.05, BARK_COLOUR) +
      clumps.map((clump) => clump.bough).join('') +
      clumps.map((clump) => clump.svg).join(''),
    bloomPositions: range(bloomCount).flatMap((index) =>
      clumps.flatMap((clump) => clump.bloomPositions[index] ?? []),
    ),
  };
}

/** Draws an oval of leaves around `center`, on twigs that grow from `base`. */
function drawClump(state: FoliageState, base: Point, center: Point): Foliage {
  const { width, height, colour, leafLength, leafCover } = state;
  const random = createRandom(state.seed);
  const [radiusX, radiusY] = [(width - leafLength) / 2, (height - leafLength) / 2];
  // A low-discrepancy sequence: any number of its first points spreads evenly over the oval.
  const getDirection = (index: number): Point =>
    movePoint(BASE, state.seed * 5 + index * 4.743, Math.sqrt((0.5 + index * 0.56984) % 1));
  const getPosition = ({ x, y }: Point): Point => ({
    x: center.x + x * radiusX,
    y: center.y + y * radiusY,
  });

  const twigs = drawRepeated(18, (index) =>
    drawStem(base, getPosition(getDirection(index)), width * 0.012, BARK_COLOUR),
  );
  const coreScale = Math.max(0, leafCover * 2.4 - 1.5);
  const core = drawEllipse(
    center,
    radiusX * coreScale,
    radiusY * coreScale,
    lightenColour(colour, -0.42),
  );
  const leaves = drawRepeated((leafCover * 3.6 * width * height) / leafLength ** 2, (index) => {
    const direction = getDirection(index);
    const light = 0.14 * direction.x * state.sunX - 0.22 * direction.y + random(-0.14, 0.14);
    const angle = Math.atan2(direction.x, -direction.y) + random(-1, 1);
    const start = movePoint(getPosition(direction), angle, -leafLength * 0.35);
    return drawLeaf(start, angle, leafLength * random(0.8, 1.15), lightenColour(colour, light));
  });
  const bloomPositions = range(state.bloomCount).map((index) => {
    const reach = Math.sqrt((index + 0.5) / state.bloomCount);
    return getPosition(movePoint(BASE, state.seed + index * GOLDEN_ANGLE, reach));
  });
  return { svg: twigs + core + leaves, bloomPositions };
}

function drawRosette({ seed, width, height, colour, leafLength }: FoliageState): Foliage {
  const random = createRandom(seed);
  const svg = drawRepeated(46, (index) => {
    const reach = 1 - index / 62 - random(0, 0.1);
    const angle = (((index * 0.618) % 1) - 0.5) * 3.3 + random(-0.18, 0.18);
    const tip = { x: (Math.sin(angle) * reach * width) / 2, y: -Math.cos(angle) * reach * height };
    const start = movePoint(tip, angle, -leafLength);
    const fill = lightenColour(colour, index / 110 - 0.26 + random(-0.07, 0.07));
    return (
      drawLeaf(start, angle, leafLength, lightenColour(fill, 0.35), 0.95) +
      drawLeaf(start, angle, leafLength * 0.9, fill, 0.8)
    );
  });
  return { svg, bloomPositions: [] };
}

function drawStems(state: FoliageState): Foliage {
  const { width, height, colour, leafLength } = state;
  const random = createRandom(state.seed);
  const tips = range(state.bloomCount).map((index) => {
    const spread = ((index * 0.618 + 0.5) % 1) * 2 - 1;
    return { x: spread * width * 0.45, y: -height * (1 - 0.35 * spread ** 2) * random(0.62, 0.94) };
  });
  const stems = tips.map((tip) => {
    const base = { x: tip.x * 0.4, y: 0 };
    const leaves = drawRepeated(7, (index) => {
      const amount = 0.06 + index * 0.1;
      const start = { x: base.x + (tip.x - base.x) * amount ** 2, y: tip.y * amount };
      const angle = (index % 2 === 0 ? 1 : -1) * random(0.5, 1.4);
      return drawLeaf(
        start,
        angle,
        leafLength,
        lightenColour(colour, amount / 2 + random(-0.3, -0.05)),
        0.55,
      );
    });
    return drawStem(base, tip, leafLength * 0.1, lightenColour(colour, -0.12)) + leaves;
  });
  return { svg: stems.join(''), bloomPositions: tips };
}
