import { MINUTE_MS } from '../../clock/durations.js';
import type { JobDefinition } from '../job-definition.js';

export const deletePendingFilesJob: JobDefinition = {
  name: 'delete-pending-files',
  pool: 'io',
  timeoutMs: 5 * MINUTE_MS,
  maxAttempts: 3,
  schedule: '*/10 * * * *',
};

export const deleteExpiredCredentialsJob: JobDefinition = {
  name: 'delete-expired-credentials',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  maxAttempts: 1,
  schedule: '17 * * * *',
};

export const recoverStaleJobsJob: JobDefinition = {
  name: 'recover-stale-jobs',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  maxAttempts: 1,
  schedule: '* * * * *',
};
