import { Injectable, type OnModuleInit } from '@nestjs/common';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { Clock } from '../clock/clock.js';
import { Database, type Executor } from '../database/database.js';
import { pushAlertsJob, sendPushJob, type AlertSource } from '../jobs/definitions/care.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { toAlertDto } from './alert-responses.js';
import { AlertsRepository, type ClaimedAlert } from './alerts.repository.js';
import { isDaytime } from './daytime.js';
import { listAlertReasons } from './plan-alert-changes.js';
import {
  composePushContent,
  MAX_NAMED_PLANT_COUNT,
  PUSH_HEADING_BY_REASON,
} from './push-content.js';

/** Turns a user's new alerts into one push for each heading, however many plants they cover. */
@Injectable()
export class AlertNotifier implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: AlertsRepository,
    private readonly jobQueue: JobQueue,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(pushAlertsJob, ({ userId, source }) =>
      this.pushNewAlerts(userId, source),
    );
  }

  private async pushNewAlerts(userId: string, source: AlertSource): Promise<void> {
    // After an outage that ends at night, the alerts stay pending until the next daily refresh.
    if (source === 'weather' && !(await this.isUserDaytime(userId))) return;

    await this.database.transaction(async (transaction) => {
      const alerts = await this.repository.claimAlertsForPush(
        transaction,
        userId,
        listAlertReasons(source),
      );
      const alertsByHeading = groupBy(alerts, ({ reason }) => PUSH_HEADING_BY_REASON[reason]);
      for (const group of Object.values(alertsByHeading)) {
        await this.enqueuePush(transaction, userId, group);
      }
    });
  }

  private async isUserDaytime(userId: string): Promise<boolean> {
    const timeZone = await this.repository.findTimeZone(userId);
    return timeZone !== undefined && isDaytime(this.clock.now(), timeZone);
  }

  private async enqueuePush(
    transaction: Executor,
    userId: string,
    alerts: ClaimedAlert[],
  ): Promise<void> {
    // A plant with both score alerts is described by the more severe, low_score.
    const sortedAlerts = sortBy(alerts, [({ reason }) => (reason === 'low_score' ? 0 : 1)]);
    const alertPerPlant = uniqBy(sortedAlerts, ({ plantId }) => plantId);
    const namedIds = alertPerPlant.slice(0, MAX_NAMED_PLANT_COUNT).map(({ id }) => id);
    const namedAlerts = await this.repository.listDetailsByIds(transaction, userId, namedIds);
    const content = composePushContent(namedAlerts.map(toAlertDto), alertPerPlant.length);
    await this.jobQueue.enqueueJob(transaction, sendPushJob, { userId, content });
  }
}
