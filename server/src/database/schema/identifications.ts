import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { photos } from './photos.js';
import { users } from './users.js';

export interface Candidate {
  name: string;
  scientificName: string;
  confidence: number;
  /** Null for a class that the catalogue lacks, which only an operator's own model can have. */
  speciesId: string | null;
}

export const identifications = pgTable(
  'identifications',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    boxX: doublePrecision().notNull(),
    boxY: doublePrecision().notNull(),
    boxW: doublePrecision().notNull(),
    boxH: doublePrecision().notNull(),
    candidates: jsonb().$type<Candidate[]>().notNull(),
    /** Null until the user answers, and after the answer "none of these". */
    chosenIndex: smallint(),
    isResolved: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('identifications_photo_index').on(table.photoId, table.createdAt, table.id),
    index('identifications_user_index').on(table.userId),
  ],
);

export type Identification = typeof identifications.$inferSelect;
