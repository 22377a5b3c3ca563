import { HttpStatus, Injectable } from '@nestjs/common';
import { like, lt } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HOUR_MS, SECOND_MS } from '../clock/durations.js';
import { ConnectionPool } from '../database/connection-pool.js';
import { Database, type Executor } from '../database/database.js';
import { rateLimits } from '../database/schema/rate-limits.js';
import { ApiError, UnavailableError } from '../http/api-error.js';

export interface RateLimit {
  name: string;
  maxPerHour: number;
}

export class RateLimitError extends ApiError {
  constructor(
    limit: RateLimit,
    readonly retryAfterSeconds: number,
  ) {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'rate_limited',
      `${limit.name} is limited to ${limit.maxPerHour} requests an hour`,
    );
  }
}

/** Counts in PostgreSQL, so that replicas share each limit. Subjects are stored hashed. */
@Injectable()
export class RateLimiter {
  constructor(
    private readonly pool: ConnectionPool,
    private readonly database: Database,
  ) {}

  async consumeRequest(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.createStore(limit.maxPerHour).consume(`${hash('sha256', subject)}:${limit.name}`);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw new UnavailableError('database', rejection);
      throw new RateLimitError(limit, Math.ceil(rejection.msBeforeNext / SECOND_MS));
    }
  }

  async deleteCounters(executor: Executor, subject: string): Promise<void> {
    await executor.delete(rateLimits).where(like(rateLimits.key, `${hash('sha256', subject)}:%`));
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  }

  private createStore(maxPerHour: number): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: '',
      points: maxPerHour,
      duration: HOUR_MS / SECOND_MS,
    });
  }
}
