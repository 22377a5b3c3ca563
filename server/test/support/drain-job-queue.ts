import type { INestApplication } from '@nestjs/common';
import { Logger, runOnce, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { JobRegistry } from '../../src/jobs/job-registry.js';

/** Runs the jobs that are due at `new Date()`, and their follow-ups. Throws if one fails. */
export async function drainJobQueue(app: INestApplication): Promise<void> {
  const errors: unknown[] = [];
  const events = new EventEmitter() as WorkerEvents;
  events.on('job:error', ({ error }) => errors.push(error));
  let hasRunJob = true;
  events.on('job:start', () => (hasRunJob = true));
  // A retry becomes due only once its failure is recorded, which may be after the run's last poll.
  while (hasRunJob) {
    hasRunJob = false;
    await runOnce({
      pgPool: app.get(ConnectionPool),
      taskList: app.get(JobRegistry).getTaskList(),
      useNodeTime: true,
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
      events,
      // Only with batching does a run wait until each job's result is recorded.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }
  if (errors.length > 0) throw errors[0];
}
