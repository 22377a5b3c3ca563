import type { INestApplication } from '@nestjs/common';
import { vi } from 'vitest';
import { Clock } from '../../src/clock/clock.js';
import { Database } from '../../src/database/database.js';
import type { JobDefinition } from '../../src/jobs/job-definition.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { drainJobQueue } from './drain-job-queue.js';

interface AppHolder {
  app: INestApplication;
}

/** Runs the jobs that are due on the injected clock, and their follow-ups. Throws if one fails. */
export async function runDueJobs({ app }: AppHolder): Promise<void> {
  vi.setSystemTime(app.get(Clock).now());
  await drainJobQueue(app).finally(() => vi.useRealTimers());
}

/** Runs one occurrence of a cron job. */
export async function runScheduledJob(
  { app }: AppHolder,
  definition: JobDefinition,
): Promise<void> {
  await app.get(JobQueue).enqueueJob(app.get(Database), definition, undefined);
  await runDueJobs({ app });
}
