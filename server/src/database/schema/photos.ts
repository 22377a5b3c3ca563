import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { users } from './users.js';
import { zones } from './zones.js';

export const photoSourceEnum = pgEnum('photo_source', ['manual', 'camera']);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    takenAt: instantColumn().notNull(),
    utcOffsetMinutes: integer().notNull(),
    /** The calendar date where the photo was taken. */
    localDate: date()
      .notNull()
      .generatedAlwaysAs(
        sql`((taken_at at time zone 'UTC') + utc_offset_minutes * interval '1 minute')::date`,
      ),
    /** True when neither the request nor EXIF had a time, so `takenAt` is the upload time. */
    isDateEstimated: boolean().notNull().default(false),
    source: photoSourceEnum().notNull(),
    brightness: doublePrecision().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    fileKey: text().notNull(),
    thumbnailKey: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('photos_zone_index').on(table.zoneId, table.takenAt, table.id),
    index('photos_user_index').on(table.userId),
    // Tags and scores copy `takenAt`; a foreign key to this pair keeps the copies current.
    unique('photos_taken_at_key').on(table.id, table.takenAt),
  ],
);

export type Photo = typeof photos.$inferSelect;
