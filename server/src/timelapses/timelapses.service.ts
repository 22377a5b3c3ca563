import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, MINUTE_MS } from '../clock/durations.js';
import { Database, type Executor } from '../database/database.js';
import type { Timelapse } from '../database/schema/timelapses.js';
import { NotFoundError } from '../http/api-error.js';
import { exportTimelapseJob, recoverTimelapsesJob } from '../jobs/definitions/timelapse.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { FramesService } from './frames.service.js';
import { getStateAfterFailure } from './retry-rules.js';
import { MIN_FRAME_COUNT } from './select-frames.js';
import type { NewTimelapse } from './timelapses.dto.js';
import { TimelapsesRepository } from './timelapses.repository.js';
import { TooFewFramesError } from './too-few-frames.error.js';

const HEARTBEAT_TIMEOUT_MS = 2 * MINUTE_MS;

@Injectable()
export class TimelapsesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: TimelapsesRepository,
    private readonly framesService: FramesService,
    private readonly jobQueue: JobQueue,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(recoverTimelapsesJob, () => this.recoverStaleTimelapses());
  }

  async getTimelapse(userId: string, timelapseId: string): Promise<Timelapse> {
    const timelapse = await this.repository.findTimelapse(userId, timelapseId);
    if (!timelapse) throw new NotFoundError('timelapse', timelapseId);
    return timelapse;
  }

  /** Idempotent on `id`. */
  async createTimelapse(
    userId: string,
    { id = randomUUID(), ...settings }: NewTimelapse,
  ): Promise<Timelapse> {
    const existingTimelapse = await this.repository.findTimelapse(userId, id);
    if (existingTimelapse) return existingTimelapse;

    const { frames } = await this.framesService.planFrames({ ...settings, userId });
    if (frames.length < MIN_FRAME_COUNT) throw new TooFewFramesError(frames.length);

    const now = this.clock.now();
    const values = { ...settings, id, userId, createdAt: now, updatedAt: now };
    await this.database.transaction(async (transaction) => {
      const isInserted = await this.repository.insertTimelapse(transaction, values);
      if (isInserted) await this.enqueueExport(transaction, values);
    });
    return this.getTimelapse(userId, id);
  }

  /**
   * Retries or fails each export whose server was killed or lost the database. For an export that
   * is only waiting for a worker, the new job replaces the waiting one.
   */
  private async recoverStaleTimelapses(): Promise<void> {
    const now = this.clock.now();
    const cutoff = addMilliseconds(now, -HEARTBEAT_TIMEOUT_MS);
    await this.database.transaction(async (transaction) => {
      for (const timelapse of await this.repository.lockStaleTimelapses(transaction, cutoff)) {
        const state = getStateAfterFailure(timelapse.attemptCount);
        await this.repository.updateAttempt(transaction, timelapse, { state, progress: 0 }, now);
        if (state === 'queued') await this.enqueueExport(transaction, timelapse);
      }
    });
  }

  /** The job's run time is the creation time, so a recovered export keeps its queue position. */
  private enqueueExport(
    transaction: Executor,
    { id, userId, createdAt }: Pick<Timelapse, 'id' | 'userId' | 'createdAt'>,
  ): Promise<void> {
    const payload = { userId, timelapseId: id };
    return this.jobQueue.enqueueJob(transaction, exportTimelapseJob, payload, createdAt);
  }
}
