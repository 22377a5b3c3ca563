export const SCORE_BANDS = ['healthy', 'warning', 'critical'] as const;

export type ScoreBand = (typeof SCORE_BANDS)[number];

const MIN_HEALTHY_SCORE = 60;
const MIN_WARNING_SCORE = 40;

export function getScoreBand(score: number): ScoreBand {
  if (score >= MIN_HEALTHY_SCORE) return 'healthy';
  return score >= MIN_WARNING_SCORE ? 'warning' : 'critical';
}
