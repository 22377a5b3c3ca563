import { Injectable } from '@nestjs/common';
import { inArray, isNull, lte, or } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { pendingFileDeletions } from '../database/schema/pending-file-deletions.js';

@Injectable()
export class PendingFileDeletionsRepository {
  constructor(private readonly database: Database) {}

  async insertKeys(fileKeys: string[], keepUntil: Date): Promise<void> {
    await this.database
      .insert(pendingFileDeletions)
      .values(fileKeys.map((fileKey) => ({ fileKey, keepUntil })));
  }

  /** Returns the number of keys that were present. */
  async removeKeys(transaction: Executor, fileKeys: string[]): Promise<number> {
    const { rowCount } = await transaction
      .delete(pendingFileDeletions)
      .where(inArray(pendingFileDeletions.fileKey, fileKeys));
    return rowCount ?? 0;
  }

  async postponeKeys(transaction: Executor, fileKeys: string[], keepUntil: Date): Promise<void> {
    await transaction
      .update(pendingFileDeletions)
      .set({ keepUntil })
      .where(inArray(pendingFileDeletions.fileKey, fileKeys));
  }

  async lockDueKeys(transaction: Executor, now: Date, limit: number): Promise<string[]> {
    const rows = await transaction
      .select()
      .from(pendingFileDeletions)
      .where(or(isNull(pendingFileDeletions.keepUntil), lte(pendingFileDeletions.keepUntil, now)))
      .limit(limit)
      .for('update', { skipLocked: true });
    return rows.map((row) => row.fileKey);
  }
}
