import { MINUTE_MS } from '../../clock/durations.js';
import type { JobDefinition } from '../job-definition.js';

export const alignPhotoJob: JobDefinition<{ userId: string; photoId: string }> = {
  name: 'align-photo',
  pool: 'analysis',
  timeoutMs: 2 * MINUTE_MS,
  maxAttempts: 10,
};

export const recomputeHeatmapsJob: JobDefinition<{ userId: string; zoneId: string }> = {
  name: 'recompute-heatmaps',
  pool: 'analysis',
  timeoutMs: 5 * MINUTE_MS,
  maxAttempts: 10,
};

/** Finds photos without an alignment: those restored from a backup, or whose job gave up. */
export const backfillAlignmentsJob: JobDefinition = {
  name: 'backfill-alignments',
  pool: 'io',
  timeoutMs: 5 * MINUTE_MS,
  maxAttempts: 1,
  schedule: '41 * * * *',
};
