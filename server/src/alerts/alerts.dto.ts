import { z } from 'zod';
import { alertReasonEnum, alertStateEnum } from '../database/schema/alerts.js';
import { idSchema, instantSchema } from '../http/field-schemas.js';
import { pageQuerySchema } from '../http/pagination.js';

const alertStateSchema = z.enum(alertStateEnum.enumValues);

export const alertQuerySchema = pageQuerySchema.extend({ plantId: idSchema.optional() });

export const alertChangesSchema = z
  .object({ state: alertStateSchema.describe('`open` undoes a dismissal or a resolution.') })
  .meta({ id: 'AlertChanges' });

export const alertSchema = z
  .object({
    id: idSchema,
    plantId: idSchema,
    plantName: z.string(),
    zoneName: z.string(),
    reason: z.enum(alertReasonEnum.enumValues),
    severity: z.enum(['warning', 'critical']),
    message: z.string().describe("In the user's current units."),
    state: alertStateSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Alert' });

export const alertPageSchema = z
  .object({
    items: z.array(alertSchema),
    nextCursor: z.string().nullable(),
    openCount: z.int().describe('Open alerts in the whole garden, whatever the filter.'),
  })
  .meta({ id: 'AlertPage' });

export type AlertQuery = z.infer<typeof alertQuerySchema>;
export type AlertChanges = z.infer<typeof alertChangesSchema>;
export type AlertDto = z.infer<typeof alertSchema>;
export type AlertPage = z.infer<typeof alertPageSchema>;
