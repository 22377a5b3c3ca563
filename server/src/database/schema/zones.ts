import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { photos } from './photos.js';
import { users } from './users.js';

export const zoneTypeEnum = pgEnum('zone_type', [
  'front_yard',
  'backyard',
  'garden',
  'lawn',
  'planter',
  'other',
]);

export const zones = pgTable(
  'zones',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    type: zoneTypeEnum().notNull(),
    facingDeg: integer(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    coverPhotoId: uuid().references((): AnyPgColumn => photos.id, { onDelete: 'set null' }),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    index('zones_user_index').on(table.userId, table.createdAt, table.id),
    index('zones_cover_photo_index').on(table.coverPhotoId),
    check('zones_location_check', sql`(${table.lat} is null) = (${table.lon} is null)`),
  ],
);

export type Zone = typeof zones.$inferSelect;
