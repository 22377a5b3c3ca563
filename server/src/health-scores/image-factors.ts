import type { FoliageAreas, FoliageType } from './foliage-mask.js';
import type { ImageFactors } from './image-analyser.js';
import { evaluateRamp, type RampRange } from './linear-ramp.js';

/** How much a yellow leaf counts, where a brown one counts 1. */
const YELLOW_SEVERITY = 0.6;
/** Added to the measured leaf area, so that a few brown pixels beside a flower decide nothing. */
const PRIOR_HEALTHY_AREA = 0.01;
// Both ramps read the discoloured share of the foliage.
const COLOUR_RAMP: RampRange = [0.55, 0.03];
const LIVING_LEAVES_RAMP: RampRange = [0.5, 0.25];
/** Moss or a colour cast makes a few per cent of bare ground green. */
const MIN_FOLIAGE_AREA = 0.06;
const MIN_NON_PLANT_PROBABILITY = 0.9;

/** A close-up of a flower has no foliage either, so the model must also see no plant. */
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
  foliageType: FoliageType,
): ImageFactors {
  const leafArea = green + purple + yellow + brown + PRIOR_HEALTHY_AREA;
  const yellowSeverity = foliageType === 'coloured' ? 0 : YELLOW_SEVERITY;
  const discolouredShare = (brown + yellowSeverity * yellow) / leafArea;
  return {
    colour: evaluateRamp(discolouredShare, COLOUR_RAMP),
    // The model knows diseases of living leaves, and may find none on a dead plant.
    leafCondition: healthyProbability * evaluateRamp(discolouredShare, LIVING_LEAVES_RAMP),
    greenFraction: green,
  };
}
