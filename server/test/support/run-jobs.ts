import type { INestApplication } from '@nestjs/common';
import { Logger, runOnce, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { vi } from 'vitest';
import { Clock } from '../../src/clock/clock.js';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { Database } from '../../src/database/database.js';
import type { JobDefinition } from '../../src/jobs/job-definition.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { JobRegistry } from '../../src/jobs/job-registry.js';

interface AppHolder {
  app: INestApplication;
}

/** Runs the jobs that are due on the injected clock, and their follow-ups. Throws if one fails. */
export async function runDueJobs({ app }: AppHolder): Promise<void> {
  const errors: unknown[] = [];
  const events = new EventEmitter() as WorkerEvents;
  events.on('job:error', ({ error }) => errors.push(error));
  // With `useNodeTime`, graphile-worker compares `run_at` with `new Date()`.
  vi.setSystemTime(app.get(Clock).now());
  try {
    await runOnce({
      pgPool: app.get(ConnectionPool),
      taskList: app.get(JobRegistry).getTaskList(),
      useNodeTime: true,
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
      events,
    });
  } finally {
    vi.useRealTimers();
  }
  if (errors.length > 0) throw errors[0];
}

/** Runs one occurrence of a cron job. */
export async function runScheduledJob(
  { app }: AppHolder,
  definition: JobDefinition,
): Promise<void> {
  await app.get(JobQueue).enqueueJob(app.get(Database), definition, undefined);
  await runDueJobs({ app });
}
