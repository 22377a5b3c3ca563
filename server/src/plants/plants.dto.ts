import { z } from 'zod';
import { unscoredReasonEnum } from '../database/schema/health-scores.js';
import { plantStatusEnum } from '../database/schema/plants.js';
import { boxSchema, createTextSchema, idSchema, instantSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { photoSchema } from '../photos/photos.dto.js';
import {
  lightNeedSchema,
  speciesIdSchema,
  speciesSchema,
  waterNeedSchema,
} from '../species/species.dto.js';
import { SCORE_BANDS } from './score-band.js';

export const scoreBandSchema = z.enum(SCORE_BANDS).meta({ id: 'ScoreBand' });
const plantStatusSchema = z.enum(plantStatusEnum.enumValues).meta({ id: 'PlantStatus' });
const unscoredReasonSchema = z.enum(unscoredReasonEnum.enumValues).meta({ id: 'UnscoredReason' });

/** Blank text clears the field, as null does. */
function createClearableTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null);
}

const needsSchema = z.object({
  lightNeed: lightNeedSchema.nullable(),
  waterNeed: waterNeedSchema.nullable(),
  frostHardy: z.boolean().nullable(),
});

const editableFieldsSchema = needsSchema
  .extend({
    speciesId: speciesIdSchema.nullable(),
    commonName: createTextSchema(100).min(1).describe("Defaults to the species' display name."),
    nickname: createClearableTextSchema(40),
    notes: createClearableTextSchema(2000),
  })
  .partial();

export const newPlantSchema = editableFieldsSchema
  .extend({ id: idSchema.optional(), zoneId: idSchema })
  .meta({ id: 'NewPlant', description: 'Needs speciesId or commonName.' });

export const plantChangesSchema = editableFieldsSchema
  .extend({ zoneId: idSchema.optional(), status: plantStatusSchema.optional() })
  .meta({
    id: 'PlantChanges',
    description:
      "lightNeed, waterNeed and frostHardy override the species' traits; null restores them.",
  });

export const photoTagSchema = z.object({ box: boxSchema }).meta({ id: 'PhotoTag' });

const scoreSummarySchema = z
  .object({ score: z.int(), band: scoreBandSchema })
  .meta({ id: 'ScoreSummary' });

export const plantSchema = needsSchema
  .extend({
    id: idSchema,
    zoneId: idSchema,
    zoneName: z.string(),
    speciesId: speciesIdSchema.nullable(),
    commonName: z.string(),
    scientificName: z.string().nullable(),
    nickname: z.string().nullable(),
    notes: z.string().nullable(),
    status: plantStatusSchema,
    overrides: needsSchema.describe("The user's values; null where the species' trait applies."),
    latestScore: scoreSummarySchema.nullable(),
    latestPhoto: z
      .object({ id: idSchema, width: z.int(), height: z.int(), box: boxSchema })
      .nullable(),
    openAlertCount: z.int(),
    createdAt: instantSchema,
  })
  .meta({
    id: 'Plant',
    description: "lightNeed, waterNeed and frostHardy are the override, else the species' trait.",
  });

export const plantDetailSchema = plantSchema
  .extend({
    species: speciesSchema.nullable(),
    location: z.object({ lat: z.number(), lon: z.number() }).nullable().describe("The zone's."),
  })
  .meta({ id: 'PlantDetail' });

export const plantPhotoSchema = photoSchema
  .extend({
    box: boxSchema,
    score: scoreSummarySchema.nullable(),
    unscoredReason: unscoredReasonSchema.nullable(),
  })
  .meta({
    id: 'PlantPhoto',
    description: 'score and unscoredReason are both null until scoring ends.',
  });

export const plantPageSchema = createPageSchema(plantSchema);
export const plantPhotoPageSchema = createPageSchema(plantPhotoSchema);

export type NewPlant = z.infer<typeof newPlantSchema>;
export type PlantChanges = z.infer<typeof plantChangesSchema>;
export type PhotoTag = z.infer<typeof photoTagSchema>;
export type ScoreSummary = z.infer<typeof scoreSummarySchema>;
export type PlantDto = z.infer<typeof plantSchema>;
export type PlantDetailDto = z.infer<typeof plantDetailSchema>;
export type PlantPhotoDto = z.infer<typeof plantPhotoSchema>;
