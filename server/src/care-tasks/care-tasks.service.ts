import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.js';
import { Database, type Executor } from '../database/database.js';
import type { CareTask } from '../database/schema/care-tasks.js';
import type { User } from '../database/schema/users.js';
import { NotFoundError } from '../http/api-error.js';
import { toPage } from '../http/pagination.js';
import { getLocalDate } from '../clock/calendar-dates.js';
import { CareRefreshService } from './care-refresh.service.js';
import { toCareTaskDto } from './care-task-responses.js';
import type {
  CareTaskChanges,
  CareTaskDto,
  CareTaskPage,
  CareTaskQuery,
} from './care-tasks.dto.js';
import { CareTasksRepository, type CareTaskDetails } from './care-tasks.repository.js';
import { PlantLocksRepository } from './plant-locks.repository.js';

@Injectable()
export class CareTasksService {
  constructor(
    private readonly database: Database,
    private readonly repository: CareTasksRepository,
    private readonly plantLocks: PlantLocksRepository,
    private readonly careRefresh: CareRefreshService,
    private readonly clock: Clock,
  ) {}

  async listTasks(user: User, query: CareTaskQuery): Promise<CareTaskPage> {
    const today = getLocalDate(this.clock.now(), user.timeZone);
    const [rows, summary] = await Promise.all([
      this.repository.listDetails(user.id, query),
      this.repository.countOpenTasks(user.id, query, today),
    ]);
    const { items, nextCursor } = toPage(rows, query, (task) => ({
      time: task.completedAt ?? new Date(task.dueAt),
      id: task.id,
    }));
    return {
      items: items.map((task) => toCareTaskDto(task, today, user.units)),
      nextCursor,
      summary,
    };
  }

  /** Repeating a request changes nothing, so the phone can replay it from its offline queue. */
  async updateTask(user: User, taskId: string, changes: CareTaskChanges): Promise<CareTaskDto> {
    const { plantId } = await this.getTask(this.database, user.id, taskId);
    await this.database.transaction(async (transaction) => {
      await this.plantLocks.lockPlants(transaction, { userId: user.id, plantId });
      const task = await this.getTask(transaction, user.id, taskId);
      if (task.state === changes.state) return;
      if (changes.state === 'open') await this.reopenTask(transaction, task);
      else await this.completeTask(transaction, task, changes);
    });
    const updatedTask = await this.getTask(this.database, user.id, taskId);
    return toCareTaskDto(updatedTask, getLocalDate(this.clock.now(), user.timeZone), user.units);
  }

  private async completeTask(
    transaction: Executor,
    task: CareTask,
    changes: CareTaskChanges,
  ): Promise<void> {
    const now = this.clock.now();
    const reportedTime = new Date(changes.completedAt ?? now);
    // A phone's clock can be ahead; a future time would postpone the next task.
    const completedAt = reportedTime < now ? reportedTime : now;
    await this.repository.updateTask(transaction, task, { state: changes.state, completedAt });
  }

  /** The task displaces a newer one of its kind; the refresh withdraws it if it no longer applies. */
  private async reopenTask(transaction: Executor, task: CareTask): Promise<void> {
    await this.repository.withdrawOpenTaskOfKind(transaction, task);
    await this.repository.updateTask(transaction, task, {
      state: 'open',
      isWithdrawn: false,
      completedAt: null,
    });
    await this.careRefresh.refreshPlant(transaction, task.plantId);
  }

  private async getTask(
    executor: Executor,
    userId: string,
    taskId: string,
  ): Promise<CareTaskDetails> {
    const task = await this.repository.findDetails(executor, userId, taskId);
    if (!task) throw new NotFoundError('care_task', taskId);
    return task;
  }
}
