import { sql } from 'drizzle-orm';
import { pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { plants } from './plants.js';

export const alertReasonEnum = pgEnum('alert_reason', [
  'score_drop',
  'low_score',
  'heat',
  'frost',
  'dry_spell',
]);
export const alertStateEnum = pgEnum('alert_state', ['open', 'dismissed', 'resolved']);

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    plantId: uuid()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    reason: alertReasonEnum().notNull(),
    message: text().notNull(),
    state: alertStateEnum().notNull().default('open'),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('alerts_open_reason_index')
      .on(table.plantId, table.reason)
      .where(sql`state = 'open'`),
  ],
);
