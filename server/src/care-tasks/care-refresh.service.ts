import { Injectable, type OnModuleInit } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import { AlertsService } from '../alerts/alerts.service.js';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../clock/durations.js';
import { Database, type Executor } from '../database/database.js';
import {
  pushAlertsJob,
  refreshPlantCareJob,
  refreshZoneCareJob,
  type AlertSource,
} from '../jobs/definitions/care.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { suggestTasks } from './advice/suggest-tasks.js';
import type { CareContext } from './care-context.js';
import { CareContextLoader } from './care-context.loader.js';
import { CareTasksRepository } from './care-tasks.repository.js';
import { planTaskChanges } from './plan-task-changes.js';
import {
  PLANT_BATCH_SIZE,
  PlantLocksRepository,
  type PlantScope,
} from './plant-locks.repository.js';

/** Exceeds the longest interval of any advice. */
const COMPLETION_LOOKBACK_MS = 370 * DAY_MS;
/** A snapshot scores its plants one after another; the delay lets their alerts share a push. */
const SNAPSHOT_PUSH_DELAY_MS = MINUTE_MS;

/** Brings plants' alerts and tasks up to date with their scores, traits, light and weather. */
@Injectable()
export class CareRefreshService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: CareTasksRepository,
    private readonly plantLocks: PlantLocksRepository,
    private readonly contextLoader: CareContextLoader,
    private readonly alertsService: AlertsService,
    private readonly jobQueue: JobQueue,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(refreshPlantCareJob, (scope, { signal }) =>
      this.refreshScope(scope, null, signal),
    );
    this.jobRegistry.registerHandler(refreshZoneCareJob, (scope, { signal }) =>
      this.refreshScope(scope, null, signal),
    );
  }

  /** Raises score alerts if `score` is recent and the newest. The caller holds the row lock. */
  async applyNewScore(
    transaction: Executor,
    score: { id: string; plantId: string },
  ): Promise<void> {
    const [plant] = await this.contextLoader.loadContexts(transaction, [score.plantId]);
    const trigger = plant.recentScore?.id === score.id ? 'score' : null;
    const raisedCount = await this.alertsService.reconcileAlerts(transaction, [plant], trigger);
    await this.reconcileTasks(transaction, [plant]);
    if (raisedCount === 0) return;

    const delayMs = plant.recentScore?.source === 'camera' ? SNAPSHOT_PUSH_DELAY_MS : 0;
    await this.jobQueue.enqueueJob(
      transaction,
      pushAlertsJob,
      { userId: plant.userId, source: 'score' },
      addMilliseconds(this.clock.now(), delayMs),
    );
  }

  /** Updates or ends alerts, and raises none. The caller holds the plant's row lock. */
  refreshPlant(transaction: Executor, plantId: string): Promise<void> {
    return this.refreshPlants(transaction, [plantId], null);
  }

  /** Refreshes the plants of `scope`, one transaction for each batch. */
  async refreshScope(
    scope: PlantScope,
    trigger: AlertSource | null,
    signal: AbortSignal,
  ): Promise<void> {
    let plantIds: string[] = [];
    do {
      signal.throwIfAborted();
      const afterPlantId = plantIds.at(-1);
      plantIds = await this.database.transaction(async (transaction) => {
        const lockedIds = await this.plantLocks.lockPlants(transaction, scope, afterPlantId);
        await this.refreshPlants(transaction, lockedIds, trigger);
        return lockedIds;
      });
    } while (plantIds.length === PLANT_BATCH_SIZE);
  }

  private async refreshPlants(
    transaction: Executor,
    plantIds: string[],
    trigger: AlertSource | null,
  ): Promise<void> {
    const plants = await this.contextLoader.loadContexts(transaction, plantIds);
    await this.alertsService.reconcileAlerts(transaction, plants, trigger);
    await this.reconcileTasks(transaction, plants);
  }

  private async reconcileTasks(transaction: Executor, plants: CareContext[]): Promise<void> {
    const plantIds = plants.map((plant) => plant.plantId);
    const since = addMilliseconds(this.clock.now(), -COMPLETION_LOOKBACK_MS);
    const pendingTasks = await this.repository.listPendingTasks(transaction, plantIds);
    const completions = await this.repository.listLatestCompletions(transaction, plantIds, since);
    const tasksByPlantId = groupBy(pendingTasks, (task) => task.plantId);
    const completionsByPlantId = groupBy(completions, (completion) => completion.plantId);

    const plans = plants.map((plant) =>
      planTaskChanges(plant, suggestTasks(plant), {
        pendingTasks: tasksByPlantId[plant.plantId] ?? [],
        completions: completionsByPlantId[plant.plantId] ?? [],
      }),
    );
    const withdrawnIds = plans.flatMap((plan) => plan.withdrawn).map((task) => task.id);
    await this.repository.withdrawTasks(transaction, withdrawnIds);
    await this.repository.saveOpenTasks(
      transaction,
      plans.flatMap((plan) => plan.saved),
    );
  }
}
