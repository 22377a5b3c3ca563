import { Injectable } from '@nestjs/common';
import { hash, randomBytes } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../clock/durations.js';
import type { User } from '../database/schema/users.js';
import type { ActiveSession } from '../http/session.decorators.js';
import { UsersService } from '../users/users.service.js';
import type { SessionRequest } from './auth.dto.js';
import { Authenticator } from './authenticator.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTE_COUNT = 32;
/** Long enough for a gardener who does not open the app all winter. */
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** Avoids a write on every request. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export interface NewSession {
  token: string;
  user: User;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly authenticator: Authenticator,
    private readonly usersService: UsersService,
    private readonly clock: Clock,
  ) {}

  async createSession(request: SessionRequest, clientAddress: string): Promise<NewSession> {
    const identity = await this.authenticator.verifyCredentials(request, clientAddress);
    const user = await this.usersService.findOrCreateUser(identity, request.timeZone);
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.repository.insertSession({
      userId: user.id,
      tokenHash: hash('sha256', token),
      lastUsedAt: this.clock.now(),
    });
    return { token, user };
  }

  async resumeSession(token: string): Promise<ActiveSession | undefined> {
    const now = this.clock.now();
    const session = await this.repository.findSession(hash('sha256', token), this.getIdleCutoff());
    if (session && addMilliseconds(session.lastUsedAt, LAST_USE_RESOLUTION_MS) < now) {
      await this.repository.updateLastUse(session.id, now);
    }
    return session;
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }

  deleteExpiredSessions(): Promise<void> {
    return this.repository.deleteSessionsIdleSince(this.getIdleCutoff());
  }

  private getIdleCutoff(): Date {
    return addMilliseconds(this.clock.now(), -IDLE_TIMEOUT_MS);
  }
}
