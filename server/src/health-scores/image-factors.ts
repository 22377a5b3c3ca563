import type { FoliageAreas } from './foliage-mask.js';
import type { ImageFactors } from './image-analyser.js';
import { evaluateRamp, type RampRange } from './linear-ramp.js';

const YELLOW_SEVERITY = 0.6;
const PRIOR_HEALTHY_AREA = 0.03;
const DISCOLOURED_SHARE_RAMP: RampRange = [0.65, 0.08];
const MIN_FOLIAGE_AREA = 0.01;
const MIN_NON_PLANT_PROBABILITY = 0.7;

export function hasNoFoliage(
  { green, yellow, brown }: FoliageAreas,
  nonPlantProbability: number,
): boolean {
  return (
    green + yellow + brown < MIN_FOLIAGE_AREA && nonPlantProbability >= MIN_NON_PLANT_PROBABILITY
  );
}

export function computeImageFactors(
  { green, purple, yellow, brown }: FoliageAreas,
  healthyProbability: number,
  hasColouredFoliage: boolean,
): ImageFactors {
  const discolouredArea = brown + (hasColouredFoliage ? 0 : YELLOW_SEVERITY * yellow);
  const colour = evaluateRamp(
    discolouredArea / (green + purple + yellow + brown + PRIOR_HEALTHY_AREA),
    DISCOLOURED_SHARE_RAMP,
  );
  return { colour, leafCondition: healthyProbability * colour, greenFraction: green };
}
