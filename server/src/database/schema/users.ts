import { boolean, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';

export const unitsEnum = pgEnum('units', ['metric', 'imperial']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique(),
  email: text().notNull(),
  displayName: text(),
  units: unitsEnum().notNull().default('metric'),
  notificationsOn: boolean().notNull().default(true),
  /** IANA name, reported by the app. */
  timeZone: text().notNull().default('UTC'),
  createdAt: instantColumn().notNull(),
});

export type User = typeof users.$inferSelect;
