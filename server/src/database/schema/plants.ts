import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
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
    frostHardy: boolean(),
    status: plantStatusEnum().notNull().default('active'),
    /** `takenAt` of the newest snapshot that the user untagged. No box is carried across it. */
    untaggedSnapshotAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('plants_zone_index').on(table.zoneId, table.createdAt, table.id),
    index('plants_user_index').on(table.userId, table.id),
  ],
);

/** A tag: the box of a plant in a photo. */
export const plantPhotos = pgTable(
  'plant_photos',
  {
    plantId: uuid()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    photoId: uuid().notNull(),
    /** A copy of the photo's, so that an index orders a plant's history. The foreign key updates it. */
    takenAt: instantColumn().notNull(),
    boxX: doublePrecision().notNull(),
    boxY: doublePrecision().notNull(),
    boxW: doublePrecision().notNull(),
    boxH: doublePrecision().notNull(),
    /** True when the box was carried over from an earlier snapshot, false when the user drew it. */
    isCarried: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.plantId, table.photoId] }),
    foreignKey({
      name: 'plant_photos_photo_fk',
      columns: [table.photoId, table.takenAt],
      foreignColumns: [photos.id, photos.takenAt],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    unique('plant_photos_history_key').on(table.plantId, table.takenAt, table.photoId),
    index('plant_photos_photo_index').on(table.photoId),
  ],
);

/** Selects a tag's box in the shape of the API. */
export const plantPhotoBox = {
  x: plantPhotos.boxX,
  y: plantPhotos.boxY,
  width: plantPhotos.boxW,
  height: plantPhotos.boxH,
};

/** Selects the nickname, else the common name. */
export const plantNameColumn = sql<string>`coalesce(${plants.nickname}, ${plants.commonName})`;

/** Selects the user's override, else the species' trait. The query left-joins `species`. */
export const effectiveNeeds = {
  lightNeed: sql<Plant['lightNeed']>`coalesce(${plants.lightNeed}, ${species.lightNeed})`,
  waterNeed: sql<Plant['waterNeed']>`coalesce(${plants.waterNeed}, ${species.waterNeed})`,
  frostHardy: sql<Plant['frostHardy']>`coalesce(${plants.frostHardy}, ${species.frostHardy})`,
};

/** Selects a zone's location, or null. */
export const zoneLocation = sql<{ lat: number; lon: number } | null>`case
  when ${zones.lat} is not null then json_build_object('lat', ${zones.lat}, 'lon', ${zones.lon}) end`;

export type PlantNeeds = Pick<Plant, 'lightNeed' | 'waterNeed' | 'frostHardy'>;
export type Plant = typeof plants.$inferSelect;
export type PlantPhoto = typeof plantPhotos.$inferSelect;
