import { z } from 'zod';
import { roughEstimateReasonEnum } from '../database/schema/heatmaps.js';
import { instantSchema } from '../http/field-schemas.js';
import { lightNeedSchema } from '../species/species.dto.js';
import { SEASONS } from './season.js';

const seasonSchema = z.enum(SEASONS).meta({ id: 'Season' });

const heatmapPlantSchema = z
  .object({
    id: z.string(),
    name: z.string().describe('The nickname, else the common name.'),
    cellIndex: z.int(),
    sunHours: z.number(),
    category: lightNeedSchema,
    lightNeed: lightNeedSchema.nullable(),
    isInWrongLight: z.boolean().describe('Always false on a rough estimate.'),
  })
  .meta({ id: 'HeatmapPlant' });

const heatmapSchema = z
  .object({
    id: z.string(),
    zoneId: z.string(),
    season: seasonSchema,
    cols: z.int(),
    rows: z.int(),
    sunHours: z.array(z.number()).describe('One value for each cell, in row-major order.'),
    categories: z.array(lightNeedSchema),
    sampleCount: z.int(),
    computedAt: instantSchema,
    backgroundPhoto: z.object({ id: z.string(), width: z.int(), height: z.int() }),
    dayLengthHours: z.number(),
    daylightHours: z.array(z.int()).describe('Local clock hours (0-23) in which the sun is up.'),
    coveredHours: z.array(z.int()).describe('Local clock hours that have a sample.'),
    suggestedHour: z
      .int()
      .nullable()
      .describe('The best hour for the next photo; null when the day is covered.'),
    isRoughEstimate: z.boolean(),
    roughEstimateReason: z
      .enum(roughEstimateReasonEnum.enumValues)
      .meta({ id: 'RoughEstimateReason' })
      .nullable(),
    plants: z.array(heatmapPlantSchema),
  })
  .meta({ id: 'Heatmap' });

export const zoneHeatmapsSchema = z
  .object({
    items: z.array(heatmapSchema),
    latestSeason: seasonSchema.nullable(),
    hasLocation: z.boolean(),
    isProcessing: z.boolean().describe('True while a change to the zone is not yet in `items`.'),
  })
  .meta({ id: 'ZoneHeatmaps' });

export type HeatmapPlant = z.infer<typeof heatmapPlantSchema>;
export type ZoneHeatmaps = z.input<typeof zoneHeatmapsSchema>;
