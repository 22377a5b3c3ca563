import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { Database, type Executor } from '../../database/database.js';
import { cameraAccounts, type CameraAccount } from '../../database/schema/camera.js';

type NewCameraAccount = typeof cameraAccounts.$inferInsert;

@Injectable()
export class CameraAccountsRepository {
  constructor(private readonly database: Database) {}

  async findAccount(userId: string): Promise<CameraAccount | undefined> {
    const rows = await this.database
      .select()
      .from(cameraAccounts)
      .where(eq(cameraAccounts.userId, userId));
    return rows.at(0);
  }

  /** Serializes token rotation and changes to the account's links. */
  async lockAccount(transaction: Executor, userId: string): Promise<CameraAccount | undefined> {
    const rows = await transaction
      .select()
      .from(cameraAccounts)
      .where(eq(cameraAccounts.userId, userId))
      .for('update');
    return rows.at(0);
  }

  listAccountsRefreshedBefore(cutoff: Date): Promise<{ userId: string }[]> {
    return this.database
      .select({ userId: cameraAccounts.userId })
      .from(cameraAccounts)
      .where(
        and(isNotNull(cameraAccounts.encryptedTokens), lte(cameraAccounts.refreshedAt, cutoff)),
      );
  }

  async upsertAccount(transaction: Executor, values: NewCameraAccount): Promise<CameraAccount> {
    const [account] = await transaction
      .insert(cameraAccounts)
      .values(values)
      .onConflictDoUpdate({ target: cameraAccounts.userId, set: values })
      .returning();
    return account;
  }

  /** Does nothing if the account's tokens are no longer `account.encryptedTokens`. */
  async replaceTokens(
    executor: Executor,
    account: { id: string; encryptedTokens: string },
    changes: { encryptedTokens: string | null; refreshedAt?: Date },
  ): Promise<void> {
    await executor
      .update(cameraAccounts)
      .set(changes)
      .where(
        and(
          eq(cameraAccounts.id, account.id),
          eq(cameraAccounts.encryptedTokens, account.encryptedTokens),
        ),
      );
  }

  async expireRingAccount(transaction: Executor, ringAccountId: string): Promise<void> {
    await transaction
      .update(cameraAccounts)
      .set({ encryptedTokens: null })
      .where(eq(cameraAccounts.ringAccountId, ringAccountId));
  }

  /** Cascades to the account's links. */
  async deleteAccount(executor: Executor, userId: string): Promise<void> {
    await executor.delete(cameraAccounts).where(eq(cameraAccounts.userId, userId));
  }
}
