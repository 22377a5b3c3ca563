import { Injectable } from '@nestjs/common';
import { eq, gte, lt } from 'drizzle-orm';
import { Database, type Executor } from '../../database/database.js';
import {
  unclaimedCameraAccounts,
  type UnclaimedCameraAccount,
} from '../../database/schema/camera.js';

@Injectable()
export class UnclaimedAccountsRepository {
  constructor(private readonly database: Database) {}

  async upsertAccount(account: UnclaimedCameraAccount): Promise<void> {
    await this.database
      .insert(unclaimedCameraAccounts)
      .values(account)
      .onConflictDoUpdate({ target: unclaimedCameraAccounts.ringAccountId, set: account });
  }

  listAccountsCreatedSince(cutoff: Date): Promise<UnclaimedCameraAccount[]> {
    return this.database
      .select()
      .from(unclaimedCameraAccounts)
      .where(gte(unclaimedCameraAccounts.createdAt, cutoff));
  }

  /** Returns the deleted row, so only one of two concurrent claims receives it. */
  async deleteAccount(
    transaction: Executor,
    ringAccountId: string,
  ): Promise<UnclaimedCameraAccount | undefined> {
    const rows = await transaction
      .delete(unclaimedCameraAccounts)
      .where(eq(unclaimedCameraAccounts.ringAccountId, ringAccountId))
      .returning();
    return rows.at(0);
  }

  async deleteAccountsCreatedBefore(cutoff: Date): Promise<void> {
    await this.database
      .delete(unclaimedCameraAccounts)
      .where(lt(unclaimedCameraAccounts.createdAt, cutoff));
  }
}
