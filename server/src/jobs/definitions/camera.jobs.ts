import { MINUTE_MS } from '../../clock/durations.js';
import type { JobDefinition } from '../job-definition.js';

export const enqueueDueCapturesJob: JobDefinition = {
  name: 'enqueue-due-captures',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  maxAttempts: 1,
  schedule: '* * * * *',
};

/** The link's row schedules the retries, and a link that is still due is enqueued again. */
export const captureSnapshotJob: JobDefinition<{ userId: string; linkId: string }> = {
  name: 'capture-snapshot',
  pool: 'io',
  timeoutMs: 3 * MINUTE_MS,
  maxAttempts: 1,
};

export const maintainCameraAccountsJob: JobDefinition = {
  name: 'maintain-camera-accounts',
  pool: 'io',
  timeoutMs: 5 * MINUTE_MS,
  maxAttempts: 1,
  schedule: '43 * * * *',
};

export const refreshCameraTokensJob: JobDefinition<{ userId: string }> = {
  name: 'refresh-camera-tokens',
  pool: 'io',
  timeoutMs: 2 * MINUTE_MS,
  maxAttempts: 10,
};
