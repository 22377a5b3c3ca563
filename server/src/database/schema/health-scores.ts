import { and, eq, type SQL } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  foreignKey,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { plantPhotos } from './plants.js';

export const unscoredReasonEnum = pgEnum('unscored_reason', [
  'photo_too_dark',
  'photo_has_no_colour',
  'box_too_small',
  'no_foliage',
  'plant_not_active',
]);

export const healthScores = pgTable(
  'health_scores',
  {
    id: uuid().primaryKey().defaultRandom(),
    plantId: uuid().notNull(),
    photoId: uuid().notNull(),
    /** A copy of the photo's, which the foreign key updates. */
    takenAt: instantColumn().notNull(),
    score: smallint().notNull(),
    colour: doublePrecision().notNull(),
    leafCondition: doublePrecision().notNull(),
    growth: doublePrecision().notNull(),
    weatherStress: doublePrecision().notNull(),
    /** The green share of the box, from which this score's and the next one's growth follow. */
    greenFraction: doublePrecision().notNull().default(0),
    /** Green area over the previous score's; null when there is nothing to compare with. */
    greenAreaRatio: doublePrecision(),
    /** The local date for which `weatherStress` was computed; null where there is no weather. */
    weatherDate: date(),
    computedAt: instantColumn().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'health_scores_tag_fk',
      columns: [table.plantId, table.takenAt, table.photoId],
      foreignColumns: [plantPhotos.plantId, plantPhotos.takenAt, plantPhotos.photoId],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    // A tag has one `takenAt`, so this also allows one score for each plant and photo.
    uniqueIndex('health_scores_history_index').on(table.plantId, table.takenAt, table.photoId),
  ],
);

/** Why a tagged photo has no score. */
export const unscoredPhotos = pgTable(
  'unscored_photos',
  {
    plantId: uuid().notNull(),
    photoId: uuid().notNull(),
    reason: unscoredReasonEnum().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.plantId, table.photoId] }),
    foreignKey({
      name: 'unscored_photos_tag_fk',
      columns: [table.plantId, table.photoId],
      foreignColumns: [plantPhotos.plantId, plantPhotos.photoId],
    }).onDelete('cascade'),
  ],
);

/** The join condition of `healthScores` and `plantPhotos`. */
export function matchScoreToTag(): SQL | undefined {
  return and(
    eq(healthScores.plantId, plantPhotos.plantId),
    eq(healthScores.takenAt, plantPhotos.takenAt),
    eq(healthScores.photoId, plantPhotos.photoId),
  );
}

export type HealthScore = typeof healthScores.$inferSelect;
export type UnscoredReason = (typeof unscoredReasonEnum.enumValues)[number];
