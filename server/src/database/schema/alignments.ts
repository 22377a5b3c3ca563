import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { photos } from './photos.js';

/** Each photo's similarity transform into the frame that its viewpoint's photos share. */
export const photoAlignments = pgTable(
  'photo_alignments',
  {
    photoId: uuid()
      .primaryKey()
      .references(() => photos.id, { onDelete: 'cascade' }),
    viewpointId: uuid().notNull(),
    scale: doublePrecision().notNull(),
    rotationDeg: doublePrecision().notNull(),
    translateX: doublePrecision().notNull(),
    translateY: doublePrecision().notNull(),
  },
  (table) => [index('photo_alignments_viewpoint_index').on(table.viewpointId)],
);

/** Selects a row in the shape of `PhotoAlignment`. */
export const photoAlignmentSelection = sql<{
  viewpointId: string;
  transform: { scale: number; rotationDeg: number; translateX: number; translateY: number };
}>`json_build_object(
  'viewpointId', ${photoAlignments.viewpointId},
  'transform', json_build_object(
    'scale', ${photoAlignments.scale}, 'rotationDeg', ${photoAlignments.rotationDeg},
    'translateX', ${photoAlignments.translateX}, 'translateY', ${photoAlignments.translateY}))`;
