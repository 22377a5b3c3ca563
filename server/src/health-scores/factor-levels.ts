import type { HealthScore } from '../database/schema/health-scores.js';

export const CONDITION_LEVELS = ['good', 'fair', 'poor'] as const;
export const GROWTH_LEVELS = ['unknown', 'shrinking', 'steady', 'growing'] as const;
export const STRESS_LEVELS = ['unknown', 'low', 'moderate', 'high'] as const;

type ConditionLevel = (typeof CONDITION_LEVELS)[number];
type GrowthLevel = (typeof GROWTH_LEVELS)[number];
type StressLevel = (typeof STRESS_LEVELS)[number];

export interface FactorLevels {
  colour: ConditionLevel;
  leafCondition: ConditionLevel;
  growth: GrowthLevel;
  weatherStress: StressLevel;
}

type LevelInputs = Pick<
  HealthScore,
  'colour' | 'leafCondition' | 'greenAreaRatio' | 'weatherStress' | 'weatherDate'
>;

const MIN_GOOD_CONDITION = 0.7;
const MIN_FAIR_CONDITION = 0.4;
/** Light and framing alone change the green area by about this much. */
const MIN_STEADY_AREA_RATIO = 0.85;
const MAX_STEADY_AREA_RATIO = 1.15;
const MIN_MODERATE_STRESS = 0.25;
const MIN_HIGH_STRESS = 0.6;

export function getFactorLevels(score: LevelInputs): FactorLevels {
  return {
    colour: getConditionLevel(score.colour),
    leafCondition: getConditionLevel(score.leafCondition),
    growth: score.greenAreaRatio === null ? 'unknown' : getGrowthLevel(score.greenAreaRatio),
    weatherStress: score.weatherDate === null ? 'unknown' : getStressLevel(score.weatherStress),
  };
}

function getConditionLevel(factor: number): ConditionLevel {
  if (factor >= MIN_GOOD_CONDITION) return 'good';
  return factor >= MIN_FAIR_CONDITION ? 'fair' : 'poor';
}

function getGrowthLevel(greenAreaRatio: number): GrowthLevel {
  if (greenAreaRatio > MAX_STEADY_AREA_RATIO) return 'growing';
  return greenAreaRatio >= MIN_STEADY_AREA_RATIO ? 'steady' : 'shrinking';
}

function getStressLevel(weatherStress: number): StressLevel {
  if (weatherStress >= MIN_HIGH_STRESS) return 'high';
  return weatherStress >= MIN_MODERATE_STRESS ? 'moderate' : 'low';
}
