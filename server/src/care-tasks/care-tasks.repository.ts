import { Injectable } from '@nestjs/common';
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses, type KeysetClauses } from '../database/keyset.js';
import { careTasks, type CareTask } from '../database/schema/care-tasks.js';
import { plantNameColumn, plants } from '../database/schema/plants.js';
import { zones } from '../database/schema/zones.js';
import type { CareSummary, CareTaskQuery } from './care-tasks.dto.js';
import type { TaskValues, TopicCompletion } from './plan-task-changes.js';

export interface CareTaskDetails extends CareTask {
  plantName: string;
  zoneId: string;
  zoneName: string;
}

/** The predicate of the partial indexes on open tasks. */
const IS_OPEN = sql`${careTasks.state} = 'open' and not ${careTasks.isWithdrawn}`;

function matchTask(userId: string, taskId: string): SQL | undefined {
  return and(eq(careTasks.userId, userId), eq(careTasks.id, taskId));
}

@Injectable()
export class CareTasksRepository {
  constructor(private readonly database: Database) {}

  async findDetails(
    executor: Executor,
    userId: string,
    taskId: string,
  ): Promise<CareTaskDetails | undefined> {
    const rows = await this.selectDetails(executor, {
      where: matchTask(userId, taskId),
      orderBy: [],
      limit: 1,
    });
    return rows.at(0);
  }

  listDetails(userId: string, query: CareTaskQuery): Promise<CareTaskDetails[]> {
    const { id, state, dueAt, completedAt } = careTasks;
    const isOpenList = query.state === 'open';
    const stateFilter = isOpenList ? IS_OPEN : and(eq(state, query.state), isNotNull(completedAt));
    const keyset = isOpenList
      ? buildKeysetClauses(query, { time: dueAt, id }, 'asc')
      : buildKeysetClauses(query, { time: completedAt, id }, 'desc');
    const where = and(this.matchQuery(userId, query), stateFilter, keyset.where);
    return this.selectDetails(this.database, { ...keyset, where });
  }

  async countOpenTasks(userId: string, query: CareTaskQuery, today: string): Promise<CareSummary> {
    const countWhere = (filter: SQL): SQL<number> =>
      sql`count(*) filter (where ${filter})`.mapWith(Number);
    const [summary] = await this.database
      .select({
        overdueCount: countWhere(lt(careTasks.dueAt, today)),
        dueTodayCount: countWhere(eq(careTasks.dueAt, today)),
        upcomingCount: countWhere(gt(careTasks.dueAt, today)),
      })
      .from(careTasks)
      .where(and(this.matchQuery(userId, query), IS_OPEN));
    return summary;
  }

  /** The tasks that are neither done nor skipped, withdrawn ones included. */
  async listPendingTasks(transaction: Executor, plantIds: string[]): Promise<CareTask[]> {
    return transaction
      .select()
      .from(careTasks)
      .where(and(inArray(careTasks.plantId, plantIds), isNull(careTasks.completedAt)));
  }

  async listLatestCompletions(
    transaction: Executor,
    plantIds: string[],
    since: Date,
  ): Promise<(TopicCompletion & { plantId: string })[]> {
    const { plantId, topic, completedAt } = careTasks;
    return transaction
      .select({ plantId, topic, completedAt: sql`max(${completedAt})`.mapWith(completedAt) })
      .from(careTasks)
      .where(and(inArray(plantId, plantIds), gt(completedAt, since)))
      .groupBy(plantId, topic);
  }

  async updateTask(
    transaction: Executor,
    task: CareTask,
    changes: Partial<CareTask>,
  ): Promise<void> {
    await transaction.update(careTasks).set(changes).where(matchTask(task.userId, task.id));
  }

  async withdrawTasks(transaction: Executor, taskIds: string[]): Promise<void> {
    if (taskIds.length === 0) return;
    await transaction
      .update(careTasks)
      .set({ isWithdrawn: true })
      .where(inArray(careTasks.id, taskIds));
  }

  async withdrawOpenTaskOfKind(transaction: Executor, { plantId, kind }: CareTask): Promise<void> {
    await transaction
      .update(careTasks)
      .set({ isWithdrawn: true })
      .where(and(eq(careTasks.plantId, plantId), eq(careTasks.kind, kind), IS_OPEN));
  }

  async saveOpenTasks(transaction: Executor, rows: TaskValues[]): Promise<void> {
    if (rows.length === 0) return;
    await transaction
      .insert(careTasks)
      .values(rows)
      .onConflictDoUpdate({
        target: careTasks.id,
        set: {
          text: sql`excluded.text`,
          reasonByUnits: sql`excluded.reason_by_units`,
          dueAt: sql`excluded.due_at`,
          isWithdrawn: false,
        },
      });
  }

  private matchQuery(userId: string, { plantId, zoneId }: CareTaskQuery): SQL | undefined {
    const zonePlantIds =
      zoneId &&
      this.database.select({ id: plants.id }).from(plants).where(eq(plants.zoneId, zoneId));
    return and(
      eq(careTasks.userId, userId),
      plantId ? eq(careTasks.plantId, plantId) : undefined,
      zonePlantIds ? inArray(careTasks.plantId, zonePlantIds) : undefined,
    );
  }

  private selectDetails(
    executor: Executor,
    { where, orderBy, limit }: KeysetClauses,
  ): Promise<CareTaskDetails[]> {
    return executor
      .select({
        ...getTableColumns(careTasks),
        plantName: plantNameColumn,
        zoneId: zones.id,
        zoneName: zones.name,
      })
      .from(careTasks)
      .innerJoin(plants, eq(plants.id, careTasks.plantId))
      .innerJoin(zones, eq(zones.id, plants.zoneId))
      .where(where)
      .orderBy(...orderBy)
      .limit(limit);
  }
}
