import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { users, type User } from '../database/schema/users.js';
import type { UserChanges } from './users.dto.js';

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async upsertUser(values: typeof users.$inferInsert): Promise<User> {
    const [user] = await this.database
      .insert(users)
      .values(values)
      .onConflictDoUpdate({
        target: users.authSubject,
        set: { email: values.email, timeZone: values.timeZone },
      })
      .returning();
    return user;
  }

  async updateUser(userId: string, changes: UserChanges): Promise<User | undefined> {
    const rows = await this.database
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning();
    return rows.at(0);
  }

  async deleteUser(transaction: Executor, userId: string): Promise<void> {
    await transaction.delete(users).where(eq(users.id, userId));
  }
}
