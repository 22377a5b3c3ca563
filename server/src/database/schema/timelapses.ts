import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { artefacts } from './artefacts.js';
import { plants } from './plants.js';
import { users } from './users.js';
import { zones } from './zones.js';

export const timelapseStateEnum = pgEnum('timelapse_state', [
  'queued',
  'running',
  'done',
  'failed',
]);

/** One row is one export request. Its video is an artefact. */
export const timelapses = pgTable(
  'timelapses',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    plantId: uuid().references(() => plants.id, { onDelete: 'cascade' }),
    fromDate: date(),
    toDate: date(),
    fps: integer().notNull(),
    excludeDarkFrames: boolean().notNull(),
    stabilize: boolean().notNull(),
    showDate: boolean().notNull(),
    state: timelapseStateEnum().notNull().default('queued'),
    progress: doublePrecision().notNull().default(0),
    attemptCount: integer().notNull().default(0),
    artefactId: uuid().references(() => artefacts.id, { onDelete: 'cascade' }),
    createdAt: instantColumn().notNull(),
    /** Also the heartbeat: a running export writes it every few frames. */
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    index('timelapses_user_index').on(table.userId),
    index('timelapses_zone_index').on(table.zoneId),
    index('timelapses_plant_index').on(table.plantId),
    index('timelapses_artefact_index').on(table.artefactId),
    index('timelapses_unfinished_index')
      .on(table.updatedAt)
      .where(sql`${table.state} in ('queued', 'running')`),
  ],
);

export type Timelapse = typeof timelapses.$inferSelect;
