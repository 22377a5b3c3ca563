import { Injectable } from '@nestjs/common';
import { and, eq, lte, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { signInCodes } from '../database/schema/auth.js';

type SignInCode = typeof signInCodes.$inferSelect;

@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(code: SignInCode): Promise<void> {
    await this.database
      .insert(signInCodes)
      .values(code)
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: code });
  }

  /** One statement, so that parallel guesses each count. */
  async countAttempt(emailHash: string): Promise<SignInCode | undefined> {
    const rows = await this.database
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(eq(signInCodes.emailHash, emailHash))
      .returning();
    return rows.at(0);
  }

  /** Returns whether the code matched. */
  async deleteMatchingCode(emailHash: string, codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
    return rowCount === 1;
  }

  async deleteExpiredCodes(now: Date): Promise<void> {
    await this.database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  }
}
