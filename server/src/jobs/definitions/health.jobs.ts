import { MINUTE_MS } from '../../clock/durations.js';
import type { JobDefinition } from '../job-definition.js';

/** Follows a change in the order of a plant's photos: one was deleted or re-dated. */
export const reconcileScoresJob: JobDefinition<{ userId: string; plantId: string }> = {
  name: 'reconcile-scores',
  pool: 'analysis',
  timeoutMs: 2 * MINUTE_MS,
  maxAttempts: 10,
};
