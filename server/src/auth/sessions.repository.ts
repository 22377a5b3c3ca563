import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { sessions } from '../database/schema/auth.js';
import { users } from '../database/schema/users.js';
import type { ActiveSession } from '../http/session.decorators.js';

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(values: typeof sessions.$inferInsert): Promise<void> {
    await this.database.insert(sessions).values(values);
  }

  async findSession(
    tokenHash: string,
    usedAfter: Date,
  ): Promise<(ActiveSession & { lastUsedAt: Date }) | undefined> {
    const rows = await this.database
      .select({ id: sessions.id, lastUsedAt: sessions.lastUsedAt, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.lastUsedAt, usedAfter)));
    return rows.at(0);
  }

  async updateLastUse(sessionId: string, lastUsedAt: Date): Promise<void> {
    await this.database.update(sessions).set({ lastUsedAt }).where(eq(sessions.id, sessionId));
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteSessionsIdleSince(cutoff: Date): Promise<void> {
    await this.database.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
  }
}
