import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import {
  heatToleranceEnum,
  lifeCycleEnum,
  lightNeedEnum,
  pruningSeasonEnum,
  speciesCategoryEnum,
  waterNeedEnum,
} from '../database/schema/species.js';

export const CARE_TABLE_URL = new URL('../../data/care-traits.csv', import.meta.url);

const listSchema = z.string().transform((cell) => (cell === '' ? [] : cell.split('|')));
const blankSchema = z.literal('').transform(() => null);

const careRowSchema = z
  .object({
    scientific_name: z.string().min(1),
    british_name: z.string().min(1),
    american_name: listSchema,
    other_names: listSchema,
    synonyms: listSchema,
    category: z.enum(speciesCategoryEnum.enumValues),
    popularity: z.enum(['1', '2', '3']).transform(Number),
    light: listSchema.pipe(z.array(z.enum(lightNeedEnum.enumValues)).min(1)),
    water: z.enum(waterNeedEnum.enumValues),
    frost_hardy: blankSchema.or(z.stringbool()),
    heat_tolerance: z.enum(heatToleranceEnum.enumValues),
    life_cycle: z.enum(lifeCycleEnum.enumValues),
    pruning_season: blankSchema.or(z.enum(pruningSeasonEnum.enumValues)),
    evergreen: blankSchema.or(z.stringbool()),
    coloured_foliage: z.stringbool(),
  })
  .transform((row) => ({
    scientificName: row.scientific_name,
    britishName: row.british_name,
    commonNames: [row.british_name, ...row.american_name, ...row.other_names],
    synonyms: row.synonyms,
    category: row.category,
    popularity: row.popularity,
    traits: {
      lightNeed: row.light[0],
      toleratedLight: row.light,
      waterNeed: row.water,
      frostHardy: row.frost_hardy,
      heatTolerance: row.heat_tolerance,
      lifeCycle: row.life_cycle,
      pruningSeason: row.pruning_season,
      evergreen: row.evergreen,
      colouredFoliage: row.coloured_foliage,
    },
  }));

export type CareRow = z.infer<typeof careRowSchema>;

export async function readCareTable(): Promise<CareRow[]> {
  return z.array(careRowSchema).parse(parse(await readFile(CARE_TABLE_URL), { columns: true }));
}
