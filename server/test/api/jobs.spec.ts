import { once } from 'node:events';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS, SECOND_MS } from '../../src/clock/durations.js';
import { recoverStaleJobsJob } from '../../src/jobs/definitions/maintenance.jobs.js';
import type { JobDefinition, UserJobPayload } from '../../src/jobs/job-definition.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { JobRegistry } from '../../src/jobs/job-registry.js';
import { listJobNames } from '../support/database-contents.js';
import { runDueJobs, runScheduledJob } from '../support/run-jobs.js';
import { useTestServer } from '../support/use-test-server.js';

const exampleJob: JobDefinition<UserJobPayload> = {
  name: 'example',
  pool: 'io',
  timeoutMs: 100,
  maxAttempts: 2,
};

const server = useTestServer();
const handler = vi.fn();

function enqueueExample(userId = 'ann', executor = server.database) {
  return server.app.get(JobQueue).enqueueJob(executor, exampleJob, { userId });
}

/** With the clock ahead, each retry is due at once. */
async function runUntilAttemptsAreUsed() {
  server.clock.advanceTime(HOUR_MS);
  await expect(runDueJobs(server)).rejects.toThrow('job example failed on attempt 1');
}

beforeAll(() => server.app.get(JobRegistry).registerHandler(exampleJob, handler));

beforeEach(async () => {
  handler.mockResolvedValue(undefined);
  server.clock.advanceTime(HOUR_MS);
  await runScheduledJob(server, recoverStaleJobsJob);
  server.clock.resetTime();
  handler.mockClear();
});

describe('a job', () => {
  it('runs once for each distinct payload', async () => {
    await enqueueExample('ann');
    await enqueueExample('ann');
    await enqueueExample('bob');

    await runDueJobs(server);

    expect(handler.mock.calls.map(([payload]) => payload.userId)).toEqual(['ann', 'bob']);
  });

  it('is discarded with its transaction', async () => {
    const transaction = server.database.transaction(async (executor) => {
      await enqueueExample('ann', executor);
      executor.rollback();
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect(await listJobNames(server.database)).toEqual([]);
  });

  it('is aborted at its timeout', async () => {
    handler.mockImplementation((_payload, { signal }) => once(signal, 'abort'));
    await enqueueExample();

    await runUntilAttemptsAreUsed();

    expect(handler.mock.calls[0][1].signal.reason.name).toBe('TimeoutError');
  });

  it('is told which attempt is its last', async () => {
    handler.mockRejectedValue(new Error('EIO'));
    await enqueueExample();

    await runUntilAttemptsAreUsed();

    expect(handler.mock.calls.map(([, context]) => context.isLastAttempt)).toEqual([false, true]);
  });
});

describe('stale job recovery', () => {
  it.each([
    [10, 0],
    [31, 1],
  ])(
    'runs a job that has been locked for %i seconds %i times',
    async (seconds, expectedRunCount) => {
      await enqueueExample();
      await server.database.execute(
        `update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'`,
      );

      server.clock.advanceTime(seconds * SECOND_MS);
      await runScheduledJob(server, recoverStaleJobsJob);

      expect(handler).toHaveBeenCalledTimes(expectedRunCount);
    },
  );

  it('deletes a job that has no attempts left', async () => {
    handler.mockRejectedValue(new Error('EIO'));
    await enqueueExample();
    await runUntilAttemptsAreUsed();

    await runScheduledJob(server, recoverStaleJobsJob);

    expect(await listJobNames(server.database)).toEqual([]);
  });
});
