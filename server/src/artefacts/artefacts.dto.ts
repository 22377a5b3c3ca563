import { z } from 'zod';
import { artefactKindEnum } from '../database/schema/artefacts.js';
import { calendarDateSchema, idSchema, instantSchema } from '../http/field-schemas.js';
import { filePartSchema } from '../http/file-upload.js';
import { createPageSchema } from '../http/pagination.js';

export const orderedDatesCheck = z.refine<{ fromDate?: string; toDate?: string }>(
  ({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate,
  'fromDate must not be after toDate',
);

export const comparisonUploadSchema = z
  .object({
    file: filePartSchema,
    id: idSchema.optional(),
    kind: z.literal('comparison').optional(),
    beforePhotoId: idSchema.optional(),
    afterPhotoId: idSchema.optional(),
    zoneId: idSchema.optional(),
    fromDate: calendarDateSchema.optional(),
    toDate: calendarDateSchema.optional(),
  })
  .check(orderedDatesCheck)
  .meta({
    description: 'Needs beforePhotoId and afterPhotoId, or else zoneId, fromDate and toDate.',
    required: ['file'],
  });

export const artefactSchema = z
  .object({
    id: idSchema,
    zoneId: idSchema,
    plantId: idSchema.nullable(),
    kind: z.enum(artefactKindEnum.enumValues),
    fromDate: calendarDateSchema,
    toDate: calendarDateSchema,
    width: z.int(),
    height: z.int(),
    durationSeconds: z.number().nullable().describe('Null for a comparison.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Artefact' });

export const artefactPageSchema = createPageSchema(artefactSchema);

export type ComparisonUpload = z.infer<typeof comparisonUploadSchema>;
export type ArtefactDto = z.infer<typeof artefactSchema>;
