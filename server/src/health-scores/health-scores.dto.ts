import { z } from 'zod';
import { formatCaptureTime } from '../clock/local-time.js';
import type { HealthScore } from '../database/schema/health-scores.js';
import { fractionSchema, idSchema, instantSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { scoreBandSchema } from '../plants/plants.dto.js';
import { getScoreBand } from '../plants/score-band.js';
import {
  CONDITION_LEVELS,
  getFactorLevels,
  GROWTH_LEVELS,
  STRESS_LEVELS,
} from './factor-levels.js';

export const scoreRequestSchema = z
  .object({ id: idSchema.optional(), plantId: idSchema, photoId: idSchema })
  .meta({ id: 'ScoreRequest' });

const factorLevelsSchema = z
  .object({
    colour: z.enum(CONDITION_LEVELS),
    leafCondition: z.enum(CONDITION_LEVELS),
    growth: z.enum(GROWTH_LEVELS).describe('unknown: no previous green area to compare with.'),
    weatherStress: z.enum(STRESS_LEVELS).describe('unknown: the zone has no location on land.'),
  })
  .meta({ id: 'FactorLevels' });

export const healthScoreSchema = z
  .object({
    id: idSchema,
    plantId: idSchema,
    photoId: idSchema,
    score: z.int().min(0).max(100),
    band: scoreBandSchema,
    colour: fractionSchema,
    leafCondition: fractionSchema,
    growth: fractionSchema,
    weatherStress: fractionSchema,
    levels: factorLevelsSchema,
    takenAt: instantSchema.describe("The photo's, with its UTC offset."),
    computedAt: instantSchema,
  })
  .meta({ id: 'HealthScore' });

export const healthScorePageSchema = createPageSchema(healthScoreSchema);

export type ScoreRequest = z.infer<typeof scoreRequestSchema>;
export type HealthScoreDto = z.infer<typeof healthScoreSchema>;

export function toHealthScoreDto(
  healthScore: HealthScore,
  utcOffsetMinutes: number,
): HealthScoreDto {
  return {
    ...healthScore,
    band: getScoreBand(healthScore.score),
    levels: getFactorLevels(healthScore),
    takenAt: formatCaptureTime({ takenAt: healthScore.takenAt, utcOffsetMinutes }),
    computedAt: healthScore.computedAt.toISOString(),
  };
}
