import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import type { Executor } from '../database/database.js';
import type { JobDefinition, UserJobPayload } from './job-definition.js';

function getJobKey(jobName: string, payload: UserJobPayload | void): string {
  const sortedFields = Object.entries(payload ?? {}).sort();
  return `${payload?.userId ?? 'system'}/${jobName}/${hash('sha1', JSON.stringify(sortedFields))}`;
}

@Injectable()
export class JobQueue {
  constructor(private readonly clock: Clock) {}

  /**
   * Adds a job in the caller's transaction. It replaces a waiting job of the same name and
   * payload, so repeated requests for the same work run once. That locks the job's row: enqueue
   * after the transaction's other writes, so that all transactions lock in the same order.
   */
  async enqueueJob<Payload extends UserJobPayload | void>(
    executor: Executor,
    definition: JobDefinition<Payload>,
    payload: NoInfer<Payload>,
    runAt: Date = this.clock.now(),
  ): Promise<void> {
    const payloadJson = JSON.stringify(payload ?? {});
    const jobKey = getJobKey(definition.name, payload);
    await executor.execute(sql`
      select graphile_worker.add_job(
        ${definition.name}, ${payloadJson}::json, run_at => ${runAt.toISOString()},
        max_attempts => ${definition.maxAttempts}, job_key => ${jobKey})`);
  }

  /** Whether a job with this name and payload is waiting or running. */
  async isJobPending<Payload extends UserJobPayload>(
    executor: Executor,
    definition: JobDefinition<Payload>,
    payload: NoInfer<Payload>,
  ): Promise<boolean> {
    const { rows } = await executor.execute(sql`
      select from graphile_worker.jobs
      where key = ${getJobKey(definition.name, payload)} and attempts < max_attempts`);
    return rows.length > 0;
  }

  async removeUserJobs(executor: Executor, userId: string): Promise<void> {
    await executor.execute(sql`
      select graphile_worker.remove_job(key) from graphile_worker.jobs
      where starts_with(key, ${`${userId}/`})`);
  }
}
