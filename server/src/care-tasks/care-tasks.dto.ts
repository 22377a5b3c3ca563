import { z } from 'zod';
import { careTaskKindEnum, careTaskStateEnum } from '../database/schema/care-tasks.js';
import { idSchema, instantSchema } from '../http/field-schemas.js';
import { pageQuerySchema } from '../http/pagination.js';

const careTaskStateSchema = z.enum(careTaskStateEnum.enumValues);

export const careTaskQuerySchema = pageQuerySchema.extend({
  plantId: idSchema.optional(),
  zoneId: idSchema.optional(),
  state: careTaskStateSchema
    .default('open')
    .describe('Open tasks are listed by due date, others newest first.'),
});

export const careTaskChangesSchema = z
  .object({
    state: careTaskStateSchema.describe('`open` undoes a completion or a skip.'),
    completedAt: z.iso
      .datetime({ offset: true })
      .refine((time) => Date.parse(time) >= 0, 'must not be before 1970')
      .optional()
      .describe('When the user acted, for a request that was queued. Defaults to now.'),
  })
  .meta({ id: 'CareTaskChanges' });

export const careTaskSchema = z
  .object({
    id: idSchema,
    plantId: idSchema,
    plantName: z.string(),
    zoneId: idSchema,
    zoneName: z.string(),
    kind: z.enum(careTaskKindEnum.enumValues),
    text: z.string(),
    reason: z.string().describe("Why the task is suggested, in the user's current units."),
    dueAt: z.iso.date(),
    dueStatus: z.enum(['overdue', 'today', 'upcoming']).describe("In the user's time zone."),
    state: careTaskStateSchema,
    completedAt: instantSchema.nullable().describe('When the task was done or skipped.'),
  })
  .meta({ id: 'CareTask' });

const careSummarySchema = z
  .object({ overdueCount: z.int(), dueTodayCount: z.int(), upcomingCount: z.int() })
  .meta({ id: 'CareSummary', description: 'The open tasks that match plantId and zoneId.' });

export const careTaskPageSchema = z
  .object({
    items: z.array(careTaskSchema),
    nextCursor: z.string().nullable(),
    summary: careSummarySchema,
  })
  .meta({ id: 'CareTaskPage' });

export type CareTaskQuery = z.infer<typeof careTaskQuerySchema>;
export type CareTaskChanges = z.infer<typeof careTaskChangesSchema>;
export type CareTaskDto = z.infer<typeof careTaskSchema>;
export type CareSummary = z.infer<typeof careSummarySchema>;
export type CareTaskPage = z.infer<typeof careTaskPageSchema>;
