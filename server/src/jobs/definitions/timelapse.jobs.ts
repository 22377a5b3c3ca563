import { MINUTE_MS } from '../../clock/durations.js';
import type { JobDefinition } from '../job-definition.js';

export const exportTimelapseJob: JobDefinition<{ userId: string; timelapseId: string }> = {
  name: 'export-timelapse',
  pool: 'encoding',
  timeoutMs: 30 * MINUTE_MS,
  maxAttempts: 3,
};

export const recoverTimelapsesJob: JobDefinition = {
  name: 'recover-timelapses',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  maxAttempts: 1,
  schedule: '* * * * *',
};
