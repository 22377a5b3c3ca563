import { z } from 'zod';
import { formatCaptureTime } from '../clock/local-time.js';
import { photoSourceEnum, type Photo } from '../database/schema/photos.js';
import {
  boxSchema,
  fractionSchema,
  fromNumericString,
  idSchema,
  instantSchema,
} from '../http/field-schemas.js';
import { filePartSchema } from '../http/file-upload.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { hasPlausibleYear } from './resolve-capture-time.js';

const photoSourceSchema = z.enum(photoSourceEnum.enumValues);

const takenAtSchema = z.iso
  .datetime({ offset: true, local: true })
  .max(40)
  .refine(hasPlausibleYear, 'year must be between 1900 and 2199')
  .describe("ISO 8601. Without a numeric offset, the user's time zone supplies one.");

export const photoUploadSchema = z
  .object({
    file: filePartSchema,
    zoneId: idSchema,
    source: photoSourceSchema.default('manual'),
    id: idSchema.optional(),
    takenAt: takenAtSchema.optional(),
    brightness: fromNumericString(fractionSchema)
      .optional()
      .describe('Ignored: the server measures brightness.'),
  })
  .meta({ required: ['file', 'zoneId'] });

export const photoChangesSchema = z.object({ takenAt: takenAtSchema }).meta({ id: 'PhotoChanges' });

export const photoListQuerySchema = pageQuerySchema.extend({
  order: z.enum(['asc', 'desc']).default('desc'),
});

export const photoSchema = z
  .object({
    id: idSchema,
    zoneId: idSchema,
    takenAt: instantSchema.describe('Has the UTC offset of the place where the photo was taken.'),
    isDateEstimated: z
      .boolean()
      .describe('True when the photo had no date, so the upload time is used.'),
    source: photoSourceSchema,
    brightness: fractionSchema,
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'Photo' });

export const photoPageSchema = createPageSchema(photoSchema);

const taggedPlantSchema = z
  .object({
    id: idSchema,
    commonName: z.string(),
    scientificName: z.string().nullable(),
    nickname: z.string().nullable(),
    box: boxSchema,
  })
  .meta({ id: 'TaggedPlant' });

export const photoDetailSchema = photoSchema
  .extend({ plants: z.array(taggedPlantSchema) })
  .meta({ id: 'PhotoDetail' });

export type PhotoUpload = z.infer<typeof photoUploadSchema>;
export type PhotoChanges = z.infer<typeof photoChangesSchema>;
export type PhotoListQuery = z.infer<typeof photoListQuerySchema>;
export type PhotoDto = z.infer<typeof photoSchema>;
export type PhotoDetailDto = z.infer<typeof photoDetailSchema>;
export type TaggedPlant = z.infer<typeof taggedPlantSchema>;

export function toPhotoDto(photo: Photo): PhotoDto {
  return { ...photo, takenAt: formatCaptureTime(photo) };
}
