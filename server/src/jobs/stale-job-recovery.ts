import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, SECOND_MS } from '../clock/durations.js';
import { Database } from '../database/database.js';
import { recoverStaleJobsJob } from './definitions/maintenance.jobs.js';
import { JobRegistry } from './job-registry.js';

const GRACE_PERIOD_MS = 30 * SECOND_MS;

@Injectable()
export class StaleJobRecovery implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly registry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.registry.registerHandler(recoverStaleJobsJob, async () => {
      await this.unlockStaleJobs();
      await this.deleteExhaustedJobs();
    });
  }

  /**
   * A worker releases a job at its timeout, so an older lock belongs to a process that was killed
   * or lost the database. graphile-worker alone would keep that lock for four hours.
   */
  private async unlockStaleJobs(): Promise<void> {
    const staleConditions = this.registry.listDefinitions().map(({ name, timeoutMs }) => {
      const cutoff = addMilliseconds(this.clock.now(), -(timeoutMs + GRACE_PERIOD_MS));
      return sql`(task_identifier = ${name} and locked_at < ${cutoff.toISOString()})`;
    });
    await this.database.execute(sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs where ${sql.join(staleConditions, sql` or `)}`);
  }

  /** graphile-worker keeps these for ever, with payloads that may be a deleted account's. */
  private async deleteExhaustedJobs(): Promise<void> {
    await this.database.execute(sql`
      select graphile_worker.complete_jobs(array_agg(id))
      from graphile_worker.jobs where attempts >= max_attempts and locked_at is null`);
  }
}
