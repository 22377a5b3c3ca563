import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import { Clock } from '../clock/clock.js';
import { Database, type Executor } from '../database/database.js';
import type { AlertState } from '../database/schema/alerts.js';
import { NotFoundError } from '../http/api-error.js';
import { toPage } from '../http/pagination.js';
import type { AlertSource } from '../jobs/definitions/care.jobs.js';
import type { AlertContext } from './alert-context.js';
import { toAlertDto } from './alert-responses.js';
import type { AlertDto, AlertPage, AlertQuery } from './alerts.dto.js';
import { AlertsRepository } from './alerts.repository.js';
import { planAlertChanges } from './plan-alert-changes.js';

@Injectable()
export class AlertsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AlertsRepository,
    private readonly clock: Clock,
  ) {}

  async listOpenAlerts(userId: string, query: AlertQuery): Promise<AlertPage> {
    const [rows, openCount] = await Promise.all([
      this.repository.listOpenDetails(userId, query),
      this.repository.countOpenAlerts(userId),
    ]);
    const page = toPage(rows, query, (alert) => ({ time: alert.createdAt, id: alert.id }));
    return { ...page, items: page.items.map(toAlertDto), openCount };
  }

  async setAlertState(userId: string, alertId: string, state: AlertState): Promise<AlertDto> {
    await this.repository.updateState(userId, alertId, state);
    const alert = (await this.repository.listDetailsByIds(this.database, userId, [alertId])).at(0);
    if (!alert) throw new NotFoundError('alert', alertId);
    return toAlertDto(alert);
  }

  /** Returns the number of alerts raised. The caller holds the plants' row locks. */
  async reconcileAlerts(
    transaction: Executor,
    plants: AlertContext[],
    trigger: AlertSource | null,
  ): Promise<number> {
    const now = this.clock.now();
    const plantIds = plants.map((plant) => plant.plantId);
    const currentAlerts = await this.repository.listCurrentAlerts(transaction, plantIds);
    const alertsByPlantId = groupBy(currentAlerts, (alert) => alert.plantId);
    const plans = plants.map((plant) =>
      planAlertChanges(plant, alertsByPlantId[plant.plantId] ?? [], trigger, now),
    );

    const endedIds = plans.flatMap((plan) => plan.ended).map((alert) => alert.id);
    const updatedAlerts = plans.flatMap((plan) => plan.updated);
    const raisedAlerts = plans.flatMap((plan) => plan.raised);
    await this.repository.endAlerts(transaction, endedIds, now);
    await this.repository.saveAlerts(transaction, [...updatedAlerts, ...raisedAlerts]);
    return raisedAlerts.length;
  }
}
