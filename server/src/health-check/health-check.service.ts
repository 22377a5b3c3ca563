import { HttpStatus, Injectable } from '@nestjs/common';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '../clock/durations.js';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { MediaStorage } from '../media-storage/media-storage.js';

const CHECK_TIMEOUT_MS = 5 * SECOND_MS;

@Injectable()
export class HealthCheckService {
  private runningCheck: Promise<unknown> | undefined;

  constructor(
    private readonly database: Database,
    private readonly storage: MediaStorage,
  ) {}

  /** The route is public, so concurrent requests share one check and one FFmpeg process. */
  async checkDependencies(): Promise<void> {
    this.runningCheck ??= Promise.all([
      checkDependency('database', this.database.execute('select 1')),
      checkDependency('storage', this.storage.checkAccess()),
      checkDependency('ffmpeg', promisify(execFile)('ffmpeg', ['-version'])),
    ]).finally(() => (this.runningCheck = undefined));
    await this.runningCheck;
  }
}

async function checkDependency(name: string, probe: PromiseLike<unknown>): Promise<void> {
  try {
    await pTimeout(probe, { milliseconds: CHECK_TIMEOUT_MS });
  } catch (cause) {
    throw new ApiError(
      HttpStatus.SERVICE_UNAVAILABLE,
      `${name}_unavailable`,
      `${name} is unavailable`,
      cause,
    );
  }
}
