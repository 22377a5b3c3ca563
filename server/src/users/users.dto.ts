import { z } from 'zod';
import { unitsEnum } from '../database/schema/users.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from '../http/field-schemas.js';

const unitsSchema = z.enum(unitsEnum.enumValues);

export const userSchema = z
  .object({
    id: idSchema,
    authSubject: z.string(),
    email: z.string(),
    displayName: z.string().nullable(),
    units: unitsSchema,
    notificationsOn: z.boolean(),
    timeZone: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const userChangesSchema = z
  .object({
    displayName: createTextSchema(60).nullable(),
    units: unitsSchema,
    notificationsOn: z.boolean(),
    timeZone: timeZoneSchema,
  })
  .partial()
  .meta({ id: 'UserChanges' });

export type UserChanges = z.infer<typeof userChangesSchema>;
