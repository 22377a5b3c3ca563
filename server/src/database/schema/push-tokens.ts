import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './auth.js';

/** A token identifies a phone and belongs to its latest session, so sign-out removes it. */
export const pushTokens = pgTable('push_tokens', {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
