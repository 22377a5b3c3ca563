import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../database/keyset.js';
import {
  alerts,
  type Alert,
  type AlertReason,
  type AlertState,
} from '../database/schema/alerts.js';
import { plantNameColumn, plants } from '../database/schema/plants.js';
import { users } from '../database/schema/users.js';
import { zones } from '../database/schema/zones.js';
import type { AlertQuery } from './alerts.dto.js';
import type { Units } from './format-measurements.js';
import type { NewAlert } from './plan-alert-changes.js';

export interface AlertDetails extends Alert {
  plantName: string;
  zoneName: string;
  units: Units;
}

export type ClaimedAlert = Pick<Alert, 'id' | 'plantId' | 'reason'>;

function matchOpenAlerts(userId: string): SQL | undefined {
  return and(eq(alerts.userId, userId), eq(alerts.state, 'open'));
}

@Injectable()
export class AlertsRepository {
  constructor(private readonly database: Database) {}

  listOpenDetails(userId: string, { plantId, ...page }: AlertQuery): Promise<AlertDetails[]> {
    const plantFilter = plantId ? eq(alerts.plantId, plantId) : undefined;
    return this.selectDetails(this.database, and(matchOpenAlerts(userId), plantFilter), page);
  }

  listDetailsByIds(
    executor: Executor,
    userId: string,
    alertIds: string[],
  ): Promise<AlertDetails[]> {
    const filter = and(eq(alerts.userId, userId), inArray(alerts.id, alertIds));
    return this.selectDetails(executor, filter, { limit: alertIds.length });
  }

  async countOpenAlerts(userId: string): Promise<number> {
    return this.database.$count(alerts, matchOpenAlerts(userId));
  }

  async findTimeZone(userId: string): Promise<string | undefined> {
    const rows = await this.database
      .select({ timeZone: users.timeZone })
      .from(users)
      .where(eq(users.id, userId));
    return rows.at(0)?.timeZone;
  }

  /** The alerts whose condition has not ended, in any state. */
  async listCurrentAlerts(transaction: Executor, plantIds: string[]): Promise<Alert[]> {
    return transaction
      .select()
      .from(alerts)
      .where(and(inArray(alerts.plantId, plantIds), isNull(alerts.endedAt)));
  }

  /** Leaves an ended alert unchanged. */
  async updateState(userId: string, alertId: string, state: AlertState): Promise<void> {
    await this.database
      .update(alerts)
      .set({ state, isPushPending: false })
      .where(and(eq(alerts.userId, userId), eq(alerts.id, alertId), isNull(alerts.endedAt)));
  }

  async endAlerts(transaction: Executor, alertIds: string[], endedAt: Date): Promise<void> {
    if (alertIds.length === 0) return;
    await transaction
      .update(alerts)
      .set({ state: 'resolved', endedAt })
      .where(inArray(alerts.id, alertIds));
  }

  /** Inserts new alerts, and updates only the condition of existing ones. */
  async saveAlerts(transaction: Executor, rows: (NewAlert | Alert)[]): Promise<void> {
    if (rows.length === 0) return;
    await transaction
      .insert(alerts)
      .values(rows)
      .onConflictDoUpdate({ target: alerts.id, set: { condition: sql`excluded.condition` } });
  }

  /** Marks the open alerts that await a push as pushed, so that concurrent jobs get each once. */
  async claimAlertsForPush(
    transaction: Executor,
    userId: string,
    reasons: AlertReason[],
  ): Promise<ClaimedAlert[]> {
    return transaction
      .update(alerts)
      .set({ isPushPending: false })
      .where(
        and(
          matchOpenAlerts(userId),
          eq(alerts.isPushPending, true),
          inArray(alerts.reason, reasons),
        ),
      )
      .returning({ id: alerts.id, plantId: alerts.plantId, reason: alerts.reason });
  }

  private selectDetails(
    executor: Executor,
    filter: SQL | undefined,
    page: PageRequest,
  ): Promise<AlertDetails[]> {
    const keyset = buildKeysetClauses(page, { time: alerts.createdAt, id: alerts.id }, 'desc');
    return executor
      .select({
        ...getTableColumns(alerts),
        plantName: plantNameColumn,
        zoneName: zones.name,
        units: users.units,
      })
      .from(alerts)
      .innerJoin(users, eq(users.id, alerts.userId))
      .innerJoin(plants, eq(plants.id, alerts.plantId))
      .innerJoin(zones, eq(zones.id, plants.zoneId))
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }
}
