import {
  customType,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { photos } from './photos.js';
import { zones } from './zones.js';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const heatmapSeasonEnum = pgEnum('heatmap_season', ['spring', 'summer', 'autumn', 'winter']);

export const roughEstimateReasonEnum = pgEnum('rough_estimate_reason', [
  'mixed_viewpoints',
  'outside_daylight',
  'one_time_of_day',
  'no_shadows',
  'few_samples',
]);

/** Measured once for each photo, so that recomputing a heatmap decodes no old photo. */
export const brightnessGrids = pgTable('brightness_grids', {
  photoId: uuid()
    .primaryKey()
    .references(() => photos.id, { onDelete: 'cascade' }),
  luma: bytea().notNull(),
});

export const heatmaps = pgTable(
  'heatmaps',
  {
    id: uuid().primaryKey().defaultRandom(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    season: heatmapSeasonEnum().notNull(),
    /** The grid is laid over this photo, and means nothing without it. */
    backgroundPhotoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    cols: integer().notNull(),
    rows: integer().notNull(),
    sunHours: doublePrecision().array().notNull(),
    sampleCount: integer().notNull(),
    dayLengthHours: doublePrecision().notNull(),
    daylightHours: integer().array().notNull(),
    coveredHours: integer().array().notNull(),
    roughEstimateReason: roughEstimateReasonEnum(),
    latestSampleAt: instantColumn().notNull(),
    computedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('heatmaps_zone_season_unique').on(table.zoneId, table.season),
    index('heatmaps_background_photo_index').on(table.backgroundPhotoId),
  ],
);

export type Heatmap = typeof heatmaps.$inferSelect;
