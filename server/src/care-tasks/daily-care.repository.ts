import { Injectable } from '@nestjs/common';
import { and, eq, exists, gt } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { dailyCareRuns } from '../database/schema/care-tasks.js';
import { plants } from '../database/schema/plants.js';
import { users, type User } from '../database/schema/users.js';

export const USER_BATCH_SIZE = 1000;

export interface DailyCareStatus {
  userId: string;
  timeZone: string;
  lastRunDate: string | null;
}

@Injectable()
export class DailyCareRepository {
  constructor(private readonly database: Database) {}

  /** Up to `USER_BATCH_SIZE` users who have plants, in ID order. */
  async listStatuses(afterUserId: string | undefined): Promise<DailyCareStatus[]> {
    const userPlants = this.database
      .select({ id: plants.id })
      .from(plants)
      .where(eq(plants.userId, users.id));
    return this.database
      .select({ userId: users.id, timeZone: users.timeZone, lastRunDate: dailyCareRuns.localDate })
      .from(users)
      .leftJoin(dailyCareRuns, eq(dailyCareRuns.userId, users.id))
      .where(and(exists(userPlants), afterUserId ? gt(users.id, afterUserId) : undefined))
      .orderBy(users.id)
      .limit(USER_BATCH_SIZE);
  }

  /** Blocks the account's deletion until the transaction ends. */
  async lockUser(transaction: Executor, userId: string): Promise<User | undefined> {
    const rows = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('key share');
    return rows.at(0);
  }

  async recordRun(transaction: Executor, userId: string, localDate: string): Promise<void> {
    await transaction
      .insert(dailyCareRuns)
      .values({ userId, localDate })
      .onConflictDoUpdate({ target: dailyCareRuns.userId, set: { localDate } });
  }
}
