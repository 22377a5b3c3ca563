import { pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';

/** Delete triggers on `photos` and `artefacts` insert the keys of every deleted row. */
export const pendingFileDeletions = pgTable('pending_file_deletions', {
  fileKey: text().primaryKey(),
  /** Set while an upload may still commit its row; null means delete now. */
  keepUntil: instantColumn(),
});
