import {
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { plants } from './plants.js';
import { users } from './users.js';
import { zones } from './zones.js';

export const artefactKindEnum = pgEnum('artefact_kind', ['timelapse', 'comparison']);

export const artefacts = pgTable(
  'artefacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    plantId: uuid().references(() => plants.id, { onDelete: 'set null' }),
    kind: artefactKindEnum().notNull(),
    fromDate: date().notNull(),
    toDate: date().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Null for a comparison. */
    durationSeconds: doublePrecision(),
    sizeBytes: integer().notNull(),
    fileKey: text().notNull(),
    thumbnailKey: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('artefacts_zone_index').on(table.zoneId, table.createdAt, table.id),
    index('artefacts_user_index').on(table.userId),
    index('artefacts_plant_index').on(table.plantId),
  ],
);

export type Artefact = typeof artefacts.$inferSelect;
