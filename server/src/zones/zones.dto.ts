import { z } from 'zod';
import { zoneTypeEnum } from '../database/schema/zones.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';

const zoneFieldsSchema = z.object({
  name: createTextSchema(40).min(1),
  type: z.enum(zoneTypeEnum.enumValues),
  facingDeg: z.int().min(0).max(359).nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
});

const INCOMPLETE_LOCATION_MESSAGE = 'lat and lon must be set or cleared together';

function hasCompleteLocation({ lat, lon }: { lat?: number | null; lon?: number | null }): boolean {
  return typeof lat === typeof lon;
}

export const newZoneSchema = zoneFieldsSchema
  .partial({ facingDeg: true, lat: true, lon: true })
  .extend({ id: idSchema.optional() })
  .refine(hasCompleteLocation, INCOMPLETE_LOCATION_MESSAGE)
  .meta({ id: 'NewZone' });

export const zoneChangesSchema = zoneFieldsSchema
  .extend({ coverPhotoId: idSchema.nullable() })
  .partial()
  .refine(hasCompleteLocation, INCOMPLETE_LOCATION_MESSAGE)
  .meta({ id: 'ZoneChanges' });

export const zoneSchema = zoneFieldsSchema
  .extend({
    id: idSchema,
    userId: idSchema,
    coverPhotoId: idSchema.nullable().describe('The chosen cover, else the latest photo.'),
    plantCount: z.int().describe('Excludes archived plants.'),
    openAlertCount: z.int(),
    latestPhotoDate: z.iso.date().nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Zone' });

export const zonePageSchema = createPageSchema(zoneSchema);

export const deletionImpactSchema = z
  .object({
    photoCount: z.int(),
    plantCount: z.int(),
    artefactCount: z.int(),
    movedPlantCount: z.int().describe('Plants of other zones that are tagged in these photos.'),
  })
  .meta({ id: 'ZoneDeletionImpact' });

export type NewZone = z.infer<typeof newZoneSchema>;
export type ZoneChanges = z.infer<typeof zoneChangesSchema>;
export type DeletionImpact = z.infer<typeof deletionImpactSchema>;
