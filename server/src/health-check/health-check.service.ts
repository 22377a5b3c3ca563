import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pTimeout from 'p-timeout';
import { MINUTE_MS, SECOND_MS } from '../clock/durations.js';
import { Database } from '../database/database.js';
import { UnavailableError, type Dependency } from '../http/api-error.js';
import { MediaStorage } from '../media-storage/media-storage.js';

const CHECK_TIMEOUT_MS = 5 * SECOND_MS;

@Injectable()
export class HealthCheckService {
  /** The route is public, so it must not start a process for every request. */
  private readonly versionByExecutable = new LRUCache<string, string>({
    max: 1,
    ttl: MINUTE_MS,
    fetchMethod: async (name) => (await promisify(execFile)(name, ['-version'])).stdout,
  });

  constructor(
    private readonly database: Database,
    private readonly storage: MediaStorage,
  ) {}

  async checkDependencies(): Promise<void> {
    await Promise.all([
      checkDependency('database', this.database.execute('select 1')),
      checkDependency('storage', this.storage.checkAccess()),
      checkDependency('ffmpeg', this.versionByExecutable.fetch('ffmpeg')),
    ]);
  }
}

async function checkDependency(dependency: Dependency, probe: PromiseLike<unknown>): Promise<void> {
  try {
    await pTimeout(probe, { milliseconds: CHECK_TIMEOUT_MS });
  } catch (cause) {
    throw new UnavailableError(dependency, cause);
  }
}
