import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { plants } from './plants.js';
import { users, type User } from './users.js';

export const careTaskKindEnum = pgEnum('care_task_kind', [
  'water',
  'prune',
  'fertilise',
  'move',
  'inspect',
]);
export const careTaskStateEnum = pgEnum('care_task_state', ['open', 'done', 'skipped']);

/** A piece of advice with its own repeat interval. A kind can have several. */
export const careTopicEnum = pgEnum('care_topic', [
  'watering',
  'feeding',
  'pruning',
  'summer_trim',
  'frost_protection',
  'heat_protection',
  'light',
  'health_check',
  'seasonal_check',
]);

export const careTasks = pgTable(
  'care_tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plantId: uuid()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    kind: careTaskKindEnum().notNull(),
    topic: careTopicEnum().notNull(),
    text: text().notNull(),
    reasonByUnits: jsonb().$type<Record<User['units'], string>>().notNull(),
    /** A date in the user's time zone. */
    dueAt: date().notNull(),
    state: careTaskStateEnum().notNull().default('open'),
    /**
     * Hides an open task whose advice no longer applies. The row stays, because a phone that was
     * offline may still report the task as done.
     */
    isWithdrawn: boolean().notNull().default(false),
    /** When the task was done or skipped. */
    completedAt: instantColumn(),
  },
  (table) => [
    uniqueIndex('care_tasks_open_kind_index')
      .on(table.plantId, table.kind)
      .where(sql`state = 'open' and not is_withdrawn`),
    index('care_tasks_due_index')
      .on(table.userId, table.dueAt, table.id)
      .where(sql`state = 'open' and not is_withdrawn`),
    index('care_tasks_plant_index').on(table.plantId, table.completedAt, table.id),
    index('care_tasks_user_index').on(table.userId, table.completedAt, table.id),
  ],
);

/** The user's local date at the latest daily refresh. */
export const dailyCareRuns = pgTable('daily_care_runs', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  localDate: date().notNull(),
});

export type CareTask = typeof careTasks.$inferSelect;
export type CareTaskKind = CareTask['kind'];
export type CareTopic = CareTask['topic'];
