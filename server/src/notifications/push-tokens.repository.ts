import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { sessions } from '../database/schema/auth.js';
import { pushTokens } from '../database/schema/push-tokens.js';
import { users } from '../database/schema/users.js';

@Injectable()
export class PushTokensRepository {
  constructor(private readonly database: Database) {}

  /** Returns no tokens while the user has notifications off. */
  async listEnabledTokens(userId: string): Promise<string[]> {
    const rows = await this.database
      .select({ token: pushTokens.token })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(users.id, userId), eq(users.notificationsOn, true)));
    return rows.map(({ token }) => token);
  }

  /** Returns false when the session has been deleted. */
  async lockSession(transaction: Executor, sessionId: string): Promise<boolean> {
    const rows = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    return rows.length > 0;
  }

  /** Takes the token from any other session that holds it. */
  async assignToken(transaction: Executor, sessionId: string, token: string): Promise<void> {
    await transaction
      .insert(pushTokens)
      .values({ token, sessionId })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } });
  }

  async deleteSessionToken(executor: Executor, sessionId: string): Promise<void> {
    await executor.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
  }

  async deleteToken(token: string): Promise<void> {
    await this.database.delete(pushTokens).where(eq(pushTokens.token, token));
  }
}
