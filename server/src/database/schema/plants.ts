import {
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { photos } from './photos.js';
import { lightNeedEnum, species, waterNeedEnum } from './species.js';
import { users } from './users.js';
import { zones } from './zones.js';

export const plantStatusEnum = pgEnum('plant_status', ['active', 'dormant', 'archived']);

export const plants = pgTable(
  'plants',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    speciesId: text().references(() => species.id),
    commonName: text().notNull(),
    scientificName: text(),
    nickname: text(),
    notes: text(),
    /** The user's overrides; null means the species' trait. */
    lightNeed: lightNeedEnum(),
    waterNeed: waterNeedEnum(),
    status: plantStatusEnum().notNull().default('active'),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('plants_zone_index').on(table.zoneId, table.createdAt, table.id),
    index('plants_user_index').on(table.userId),
  ],
);

export const plantPhotos = pgTable(
  'plant_photos',
  {
    plantId: uuid()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    boxX: doublePrecision().notNull(),
    boxY: doublePrecision().notNull(),
    boxW: doublePrecision().notNull(),
    boxH: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.plantId, table.photoId] }),
    index('plant_photos_photo_index').on(table.photoId),
  ],
);

export type Plant = typeof plants.$inferSelect;
export type PlantPhoto = typeof plantPhotos.$inferSelect;
