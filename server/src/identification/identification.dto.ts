import { z } from 'zod';
import type { Identification } from '../database/schema/identifications.js';
import { boxSchema, fractionSchema, idSchema, instantSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';

export const identifyRequestSchema = z
  .object({ id: idSchema.optional(), photoId: idSchema, box: boxSchema })
  .meta({ id: 'IdentifyRequest' });

export const identificationChoiceSchema = z
  .object({
    chosenIndex: z
      .int()
      .min(0)
      .nullable()
      .meta({ description: 'null means none of the candidates' }),
  })
  .meta({ id: 'IdentificationChoice' });

export const candidatesSchema = z.array(
  z
    .object({
      name: z.string(),
      scientificName: z.string(),
      confidence: fractionSchema,
      speciesId: z.string().nullable(),
    })
    .meta({ id: 'Candidate' }),
);

export const identificationSchema = z
  .object({
    id: idSchema,
    photoId: idSchema,
    box: boxSchema,
    candidates: candidatesSchema,
    chosenIndex: z.int().nullable(),
    isResolved: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Identification' });

export const identificationPageSchema = createPageSchema(identificationSchema);

export type IdentifyRequest = z.infer<typeof identifyRequestSchema>;
export type IdentificationChoice = z.infer<typeof identificationChoiceSchema>;
export type IdentificationDto = z.input<typeof identificationSchema>;

export function toIdentificationDto(row: Identification): IdentificationDto {
  return { ...row, box: { x: row.boxX, y: row.boxY, width: row.boxW, height: row.boxH } };
}
