import { z } from 'zod';
import {
  heatToleranceEnum,
  lifeCycleEnum,
  lightNeedEnum,
  pruningSeasonEnum,
  speciesCategoryEnum,
  taxonRankEnum,
  waterNeedEnum,
} from '../database/schema/species.js';
import { createTextSchema } from '../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';

export const speciesIdSchema = z.string().regex(/^[a-z0-9-]{1,100}$/, 'must be a species ID');
export const lightNeedSchema = z.enum(lightNeedEnum.enumValues);
export const waterNeedSchema = z.enum(waterNeedEnum.enumValues);
const taxonRankSchema = z.enum(taxonRankEnum.enumValues);

export const speciesSchema = z
  .object({
    id: speciesIdSchema,
    rank: taxonRankSchema,
    scientificName: z.string(),
    displayName: z.string().describe('The first common name, else the scientific name.'),
    family: z.string(),
    commonNames: z.array(z.string()),
    synonyms: z.array(z.string()),
    category: z.enum(speciesCategoryEnum.enumValues).nullable(),
    traitRank: taxonRankSchema
      .nullable()
      .describe('Whether the traits describe the species or its genus.'),
    lightNeed: lightNeedSchema.nullable(),
    toleratedLight: z.array(lightNeedSchema).nullable(),
    waterNeed: waterNeedSchema.nullable(),
    frostHardy: z.boolean().nullable(),
    heatTolerance: z.enum(heatToleranceEnum.enumValues).nullable(),
    lifeCycle: z.enum(lifeCycleEnum.enumValues).nullable(),
    pruningSeason: z.enum(pruningSeasonEnum.enumValues).nullable(),
    evergreen: z.boolean().nullable(),
    colouredFoliage: z.boolean().nullable(),
  })
  .meta({ id: 'Species' });

const speciesMatchSchema = speciesSchema
  .extend({
    matchedName: z
      .string()
      .describe(
        'The common name that matched, else displayName: "Kale" for the species "Cabbage".',
      ),
  })
  .meta({ id: 'SpeciesMatch' });

export const speciesPageSchema = createPageSchema(speciesSchema);
export const speciesMatchPageSchema = createPageSchema(speciesMatchSchema);

// The catalogue is static and each list is ranked as a whole, so a cursor is an offset.
const offsetPageQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^[0-9]{1,6}$/, 'must be the nextCursor of a previous page')
    .transform(Number)
    .optional(),
});

export const speciesSearchSchema = offsetPageQuerySchema.extend({
  query: createTextSchema(200).default('').describe('An empty query lists familiar garden plants.'),
});

export const suggestionRequestSchema = offsetPageQuerySchema.extend({ light: lightNeedSchema });

export type LightNeed = z.infer<typeof lightNeedSchema>;
export type WaterNeed = z.infer<typeof waterNeedSchema>;
export type Species = z.infer<typeof speciesSchema>;
export type SpeciesMatch = z.infer<typeof speciesMatchSchema>;
export type OffsetPageRequest = z.infer<typeof offsetPageQuerySchema>;
export type SpeciesSearch = z.infer<typeof speciesSearchSchema>;
export type SuggestionRequest = z.infer<typeof suggestionRequestSchema>;
