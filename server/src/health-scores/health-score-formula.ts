export interface ScoreFactors {
  colour: number;
  leafCondition: number;
  growth: number;
  weatherStress: number;
}

/** The points that each factor contributes at its best; they add up to 100. */
export const FACTOR_POINTS = { colour: 35, leafCondition: 35, growth: 20, weatherStress: 10 };

export function computeHealthScore(factors: ScoreFactors): number {
  return Math.round(
    FACTOR_POINTS.colour * factors.colour +
      FACTOR_POINTS.leafCondition * factors.leafCondition +
      FACTOR_POINTS.growth * factors.growth +
      FACTOR_POINTS.weatherStress * (1 - factors.weatherStress),
  );
}
