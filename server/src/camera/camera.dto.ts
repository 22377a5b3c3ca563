import { z } from 'zod';
import { captureFailureEnum } from '../database/schema/camera.js';
import {
  createTextSchema,
  fromNumericString,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';

export const deviceIdSchema = createTextSchema(512).min(1);

/** "7:30" is stored as "07:30". */
const captureTimeSchema = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'must be a 24-hour time as HH:mm')
  .overwrite((time) => time.padStart('HH:mm'.length, '0'));

export const accountClaimSchema = z.object({
  nonce: z.string().min(1).max(128),
  time: fromNumericString(z.int().min(0)).describe('Epoch milliseconds, as Ring sent them.'),
});

export const connectionRequestSchema = accountClaimSchema
  .partial()
  .refine(
    ({ nonce, time }) => (nonce === undefined) === (time === undefined),
    'nonce and time must be sent together',
  )
  .meta({ id: 'CameraConnectionRequest' });

export const cameraConnectionSchema = z
  .object({
    connectUrl: z.string().describe('Open it in a browser to connect or reconnect.'),
    tokenRef: idSchema.nullable().describe('Set when the request claimed an account.'),
  })
  .meta({ id: 'CameraConnection' });

export const cameraLinkSettingsSchema = z
  .object({
    deviceId: deviceIdSchema.optional().describe('Required for a new link.'),
    zoneId: idSchema.nullable(),
    captureTime: captureTimeSchema.optional().describe('12:00 for a new link if omitted.'),
    timeZone: timeZoneSchema.optional().describe("The user's for a new link if omitted."),
  })
  .meta({ id: 'CameraLinkSettings' });

const captureFailureSchema = z.enum(captureFailureEnum.enumValues).meta({ id: 'CaptureFailure' });

export const cameraLinkSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    deviceId: z.string(),
    deviceName: z.string(),
    zoneId: idSchema.nullable(),
    zoneName: z.string().nullable(),
    captureTime: z.string(),
    timeZone: z.string(),
    tokenRef: idSchema,
    status: z.enum(['active', 'expired', 'error']),
    lastFailure: captureFailureSchema.nullable().describe('Why the last attempt gave no photo.'),
    lastCaptureAt: instantSchema.nullable(),
    lastPhotoId: idSchema.nullable(),
    nextCaptureAt: instantSchema.nullable().describe('Null without a zone, or when expired.'),
  })
  .meta({ id: 'CameraLink' });

const cameraAccountSchema = z
  .object({ tokenRef: idSchema, status: z.enum(['active', 'expired']) })
  .meta({ id: 'CameraAccount' });

export const cameraLinkPageSchema = z
  .object({
    items: z.array(cameraLinkSchema),
    nextCursor: z.string().nullable(),
    isAvailable: z.boolean().describe('False when the server has no Ring settings.'),
    account: cameraAccountSchema.nullable(),
  })
  .meta({ id: 'CameraLinkPage' });

const cameraDeviceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    isOnline: z.boolean(),
    isEncrypted: z.boolean(),
    linkId: idSchema.nullable(),
  })
  .meta({ id: 'CameraDevice' });

export const cameraDevicePageSchema = createPageSchema(cameraDeviceSchema);

export type AccountClaim = z.infer<typeof accountClaimSchema>;
export type ConnectionRequest = z.infer<typeof connectionRequestSchema>;
export type CameraConnection = z.infer<typeof cameraConnectionSchema>;
export type CameraLinkSettings = z.infer<typeof cameraLinkSettingsSchema>;
export type CameraLinkDto = z.infer<typeof cameraLinkSchema>;
export type CameraLinkPage = z.infer<typeof cameraLinkPageSchema>;
export type CameraDeviceDto = z.infer<typeof cameraDeviceSchema>;
