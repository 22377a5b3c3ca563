import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { plants } from './plants.js';
import type { species } from './species.js';
import { users } from './users.js';

export const alertReasonEnum = pgEnum('alert_reason', [
  'score_drop',
  'low_score',
  'heat',
  'frost',
  'dry_spell',
]);
export const alertStateEnum = pgEnum('alert_state', ['open', 'dismissed', 'resolved']);

/** The measurements behind an alert. Its message is written from them, in the reader's units. */
export type AlertCondition =
  | { reason: 'low_score'; score: number; isDiebackSeason: boolean }
  | { reason: 'score_drop'; score: number; baselineScore: number; isDiebackSeason: boolean }
  | { reason: 'frost'; lowBoundC: number; isKnownTender: boolean }
  | { reason: 'heat'; highBoundC: number; heatTolerance: typeof species.$inferSelect.heatTolerance }
  | { reason: 'dry_spell'; isDroughtTolerant: boolean };

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plantId: uuid()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    reason: alertReasonEnum().notNull(),
    condition: jsonb().$type<AlertCondition>().notNull(),
    state: alertStateEnum().notNull().default('open'),
    isPushPending: boolean().notNull().default(true),
    createdAt: instantColumn().notNull(),
    /** Null while the condition lasts, whatever the state; this is what makes a dismissal hold. */
    endedAt: instantColumn(),
  },
  (table) => [
    uniqueIndex('alerts_open_reason_index')
      .on(table.plantId, table.reason)
      .where(sql`state = 'open'`),
    index('alerts_plant_index').on(table.plantId, table.endedAt),
    index('alerts_user_index').on(table.userId, table.state, table.createdAt, table.id),
  ],
);

export type Alert = typeof alerts.$inferSelect;
export type AlertReason = Alert['reason'];
export type AlertState = Alert['state'];
