import { Injectable } from '@nestjs/common';
import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { timelapses, type Timelapse } from '../database/schema/timelapses.js';

export type TimelapseChanges = Partial<Pick<Timelapse, 'state' | 'progress' | 'artefactId'>>;

function matchTimelapse(userId: string, timelapseId: string): SQL | undefined {
  return and(eq(timelapses.userId, userId), eq(timelapses.id, timelapseId));
}

@Injectable()
export class TimelapsesRepository {
  constructor(private readonly database: Database) {}

  async findTimelapse(userId: string, timelapseId: string): Promise<Timelapse | undefined> {
    const rows = await this.database
      .select()
      .from(timelapses)
      .where(matchTimelapse(userId, timelapseId));
    return rows.at(0);
  }

  /** Returns false when a timelapse with this ID exists. */
  async insertTimelapse(
    transaction: Executor,
    values: typeof timelapses.$inferInsert,
  ): Promise<boolean> {
    const { rowCount } = await transaction.insert(timelapses).values(values).onConflictDoNothing();
    return rowCount === 1;
  }

  /** Returns undefined unless the timelapse is queued. */
  async startAttempt(
    userId: string,
    timelapseId: string,
    now: Date,
  ): Promise<Timelapse | undefined> {
    const rows = await this.database
      .update(timelapses)
      .set({ state: 'running', attemptCount: sql`${timelapses.attemptCount} + 1`, updatedAt: now })
      .where(and(matchTimelapse(userId, timelapseId), eq(timelapses.state, 'queued')))
      .returning();
    return rows.at(0);
  }

  /**
   * Returns false, changing nothing, when the row was deleted or its state or attempt has changed
   * since `timelapse` was read. A stalled worker therefore cannot overwrite a later attempt.
   */
  async updateAttempt(
    executor: Executor,
    timelapse: Timelapse,
    changes: TimelapseChanges,
    now: Date,
  ): Promise<boolean> {
    const { rowCount } = await executor
      .update(timelapses)
      .set({ ...changes, updatedAt: now })
      .where(
        and(
          matchTimelapse(timelapse.userId, timelapse.id),
          eq(timelapses.state, timelapse.state),
          eq(timelapses.attemptCount, timelapse.attemptCount),
        ),
      );
    return rowCount === 1;
  }

  /** Locks the unfinished timelapses of all users that were last updated before `cutoff`. */
  lockStaleTimelapses(transaction: Executor, cutoff: Date): Promise<Timelapse[]> {
    return transaction
      .select()
      .from(timelapses)
      .where(
        and(inArray(timelapses.state, ['queued', 'running']), lt(timelapses.updatedAt, cutoff)),
      )
      .for('update', { skipLocked: true });
  }
}
