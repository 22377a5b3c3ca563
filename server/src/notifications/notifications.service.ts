import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { PushTokensRepository } from './push-tokens.repository.js';

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly repository: PushTokensRepository,
  ) {}

  /** The app registers a token only while it has the notification permission. */
  async registerToken(sessionId: string, token: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      if (!(await this.repository.lockSession(transaction, sessionId))) return;
      await this.repository.deleteSessionToken(transaction, sessionId);
      await this.repository.assignToken(transaction, sessionId, token);
    });
  }

  removeToken(sessionId: string): Promise<void> {
    return this.repository.deleteSessionToken(this.database, sessionId);
  }
}
