import type { Classification } from '../plant-model/plant-classifier.js';
import type { Species } from '../species/species.dto.js';
import { evaluateRamp, type RampRange } from './linear-ramp.js';
import type { PixelSample } from './pixel-samples.js';

// Pixels are classed by hue and saturation, which do not depend on exposure.
const RED_TO_PURPLE_DEG: RampRange = [4, -8];
const RED_TO_BROWN_DEG: RampRange = [4, 16];
const BROWN_TO_YELLOW_DEG: RampRange = [42, 52];
const YELLOW_TO_GREEN_DEG: RampRange = [52, 66];
const BLUE_TO_GREEN_DEG: RampRange = [190, 170];
const GREY_TO_COLOURED_SATURATION: RampRange = [0.06, 0.14];
/** The hue of a nearly black pixel is noise. */
const BLACK_TO_COLOURED_VALUE: RampRange = [0.04, 0.1];
/** Purple leaves are darker than pink and purple flowers. */
const PETAL_TO_PURPLE_LEAF_VALUE: RampRange = [0.7, 0.35];
const BRICK_TO_DRY_GRASS_DEG: RampRange = [22, 32];

/** `coloured`: the species is grown for purple, gold or variegated leaves. */
export type FoliageType = 'green' | 'coloured' | 'lawn';

/** Shares of the box that are leaves of each colour. The rest is soil, flowers or background. */
export interface FoliageAreas {
  green: number;
  purple: number;
  yellow: number;
  brown: number;
}

type DiscolorationMap = Classification['discolorationMap'];

export function getFoliageType(
  species: Pick<Species, 'category' | 'colouredFoliage'> | null,
): FoliageType {
  if (species?.category === 'lawn') return 'lawn';
  return species?.colouredFoliage ? 'coloured' : 'green';
}

export function measureFoliageAreas(
  samples: PixelSample[],
  map: DiscolorationMap,
  foliageType: FoliageType,
): FoliageAreas {
  const areas = { green: 0, purple: 0, yellow: 0, brown: 0 };
  for (const sample of samples) {
    const { hueDeg, saturation, value } = sample;
    const area =
      (evaluateRamp(saturation, GREY_TO_COLOURED_SATURATION) *
        evaluateRamp(value, BLACK_TO_COLOURED_VALUE)) /
      samples.length;
    const warmLeafArea = area * getLeafProbability(sample, map, foliageType);
    const pastRed = evaluateRamp(hueDeg, RED_TO_BROWN_DEG);
    const pastBrown = evaluateRamp(hueDeg, BROWN_TO_YELLOW_DEG);
    const pastYellow = evaluateRamp(hueDeg, YELLOW_TO_GREEN_DEG);
    areas.purple +=
      area *
      evaluateRamp(hueDeg, RED_TO_PURPLE_DEG) *
      evaluateRamp(value, PETAL_TO_PURPLE_LEAF_VALUE);
    areas.brown += warmLeafArea * (pastRed - pastBrown);
    areas.yellow += warmLeafArea * (pastBrown - pastYellow);
    areas.green += area * pastYellow * evaluateRamp(hueDeg, BLUE_TO_GREEN_DEG);
  }
  return areas;
}

/** For a yellow or brown pixel, whose colour alone could as well be soil, bark or a marigold. */
function getLeafProbability(
  { x, y, hueDeg }: PixelSample,
  { size, probabilities }: DiscolorationMap,
  foliageType: FoliageType,
): number {
  // The model takes dry turf for ground, but in a lawn's box the ground is the plant.
  if (foliageType === 'lawn') return evaluateRamp(hueDeg, BRICK_TO_DRY_GRASS_DEG);
  return probabilities[Math.floor(y * size) * size + Math.floor(x * size)];
}
