import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type ParsedCronItem,
  type Runner,
} from 'graphile-worker';
import { AppConfig } from '../config/app-config.js';
import { ConnectionPool } from '../database/connection-pool.js';
import { WORKER_COUNT_BY_POOL, type JobPool } from './job-definition.js';
import { JobRegistry } from './job-registry.js';

const FORWARDED_LOG_LEVELS = ['error', 'warning'];

/** Runs one graphile-worker runner for each pool while the application is up. */
@Injectable()
export class JobWorkers implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobWorkers.name);
  private readonly runners: Runner[] = [];

  constructor(
    private readonly config: AppConfig,
    private readonly connectionPool: ConnectionPool,
    private readonly registry: JobRegistry,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (!this.config.runJobWorkers) return;
    for (const pool of new Set(this.registry.listDefinitions().map(({ pool }) => pool))) {
      this.runners.push(await this.startRunner(pool));
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.runners.map((runner) => runner.stop()));
  }

  private async startRunner(pool: JobPool): Promise<Runner> {
    const runner = await run({
      pgPool: this.connectionPool,
      taskList: this.registry.getTaskList(pool),
      parsedCronItems: this.getCronItems(pool),
      concurrency: WORKER_COUNT_BY_POOL[pool],
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level, message, metadata) => {
        // A job's failure is logged below, with its cause.
        if (FORWARDED_LOG_LEVELS.includes(level) && !metadata?.failure) this.logger.warn(message);
      }),
    });
    runner.events.on('job:error', ({ error }) => this.logger.error(error));
    return runner;
  }

  private getCronItems(pool: JobPool): ParsedCronItem[] {
    const definitions = this.registry.listDefinitions().filter((job) => job.pool === pool);
    return parseCronItems(
      definitions.flatMap(({ name, schedule, maxAttempts }) =>
        schedule ? { task: name, match: schedule, options: { maxAttempts, jobKey: name } } : [],
      ),
    );
  }
}
