import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isDaytime } from '../alerts/daytime.js';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import {
  pushAlertsJob,
  refreshGardenCareJob,
  scheduleDailyCareJob,
} from '../jobs/definitions/care.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { getLocalDate } from '../clock/calendar-dates.js';
import { CareRefreshService } from './care-refresh.service.js';
import {
  DailyCareRepository,
  USER_BATCH_SIZE,
  type DailyCareStatus,
} from './daily-care.repository.js';

/** Refreshes each garden once a day, at the first hourly check that falls in its user's daytime. */
@Injectable()
export class DailyCareService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: DailyCareRepository,
    private readonly careRefresh: CareRefreshService,
    private readonly jobQueue: JobQueue,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(scheduleDailyCareJob, (_payload, { signal }) =>
      this.enqueueDueRefreshes(signal),
    );
    this.jobRegistry.registerHandler(refreshGardenCareJob, ({ userId }, { signal }) =>
      this.refreshGarden(userId, signal),
    );
  }

  private async enqueueDueRefreshes(signal: AbortSignal): Promise<void> {
    let statuses: DailyCareStatus[] = [];
    do {
      signal.throwIfAborted();
      statuses = await this.repository.listStatuses(statuses.at(-1)?.userId);
      for (const { userId } of statuses.filter((status) => this.isRefreshDue(status))) {
        await this.jobQueue.enqueueJob(this.database, refreshGardenCareJob, { userId });
      }
    } while (statuses.length === USER_BATCH_SIZE);
  }

  // Not done in SQL: one time zone name that PostgreSQL lacks would fail the query for every user.
  private isRefreshDue({ timeZone, lastRunDate }: DailyCareStatus): boolean {
    const now = this.clock.now();
    return isDaytime(now, timeZone) && lastRunDate !== getLocalDate(now, timeZone);
  }

  private async refreshGarden(userId: string, signal: AbortSignal): Promise<void> {
    await this.careRefresh.refreshScope({ userId }, 'weather', signal);

    await this.database.transaction(async (transaction) => {
      const user = await this.repository.lockUser(transaction, userId);
      const now = this.clock.now();
      // A run that was delayed into the night is not recorded, so the morning's run sends its push.
      if (!user || !isDaytime(now, user.timeZone)) return;
      await this.repository.recordRun(transaction, userId, getLocalDate(now, user.timeZone));
      await this.jobQueue.enqueueJob(transaction, pushAlertsJob, { userId, source: 'weather' });
    });
  }
}
