import { exportTimelapseJob } from '../jobs/definitions/timelapse.jobs.js';

export function getStateAfterFailure(attemptCount: number): 'queued' | 'failed' {
  return attemptCount < exportTimelapseJob.maxAttempts ? 'queued' : 'failed';
}
