import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AlignmentService } from '../alignment/alignment.service.js';
import { ArtefactsService } from '../artefacts/artefacts.service.js';
import { Clock } from '../clock/clock.js';
import { Database, type Executor } from '../database/database.js';
import type { Timelapse } from '../database/schema/timelapses.js';
import { exportTimelapseJob } from '../jobs/definitions/timelapse.jobs.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { FramesService, type Frame, type FramePlan } from './frames.service.js';
import { getStateAfterFailure } from './retry-rules.js';
import { MIN_FRAME_COUNT } from './select-frames.js';
import { TimelapsesRepository, type TimelapseChanges } from './timelapses.repository.js';
import { TooFewFramesError } from './too-few-frames.error.js';
import { createVideo, type LoadedFrame } from './video/create-video.js';

const FRAMES_PER_PROGRESS_UPDATE = 4;

/** Runs one attempt of an export job and records its outcome. */
@Injectable()
export class TimelapseExportService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: TimelapsesRepository,
    private readonly framesService: FramesService,
    private readonly alignmentService: AlignmentService,
    private readonly artefactsService: ArtefactsService,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(exportTimelapseJob, ({ userId, timelapseId }, { signal }) =>
      this.runAttempt(userId, timelapseId, signal),
    );
  }

  private async runAttempt(
    userId: string,
    timelapseId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const timelapse = await this.repository.startAttempt(userId, timelapseId, this.clock.now());
    if (!timelapse) return;
    try {
      await this.exportVideo(timelapse, signal);
    } catch (error) {
      const isRetryable = !(error instanceof TooFewFramesError);
      const state = isRetryable ? getStateAfterFailure(timelapse.attemptCount) : 'failed';
      const isCurrent = await this.tryUpdateAttempt(timelapse, { state, progress: 0 });
      if (isCurrent && isRetryable) throw error;
    }
  }

  private async exportVideo(timelapse: Timelapse, signal: AbortSignal): Promise<void> {
    const { userId, zoneId, plantId, fps, showDate } = timelapse;
    const plan = await this.planAlignedFrames(timelapse, signal);
    if (plan.frames.length < MIN_FRAME_COUNT) throw new TooFewFramesError(plan.frames.length);

    const loadedFrames = this.loadFrames(timelapse, plan.frames);
    const video = await createVideo({ plan, loadedFrames, fps, showDate, signal });
    await this.artefactsService.storeArtefact(
      { ...video, userId, zoneId, plantId, kind: 'timelapse' },
      (transaction, { id: artefactId }) =>
        this.updateAttempt(timelapse, { state: 'done', progress: 1, artefactId }, transaction),
    );
  }

  /** An export that follows an import can start before the import's alignment jobs have run. */
  private async planAlignedFrames(timelapse: Timelapse, signal: AbortSignal): Promise<FramePlan> {
    const { pendingPhotoIds } = await this.framesService.planFrames(timelapse);
    for (const photoId of pendingPhotoIds) {
      signal.throwIfAborted();
      await this.alignmentService.ensureAligned(photoId);
      await this.updateAttempt(timelapse, { progress: 0 });
    }
    return this.framesService.planFrames(timelapse);
  }

  private async *loadFrames(timelapse: Timelapse, frames: Frame[]): AsyncGenerator<LoadedFrame> {
    for (const [index, frame] of frames.entries()) {
      if (index % FRAMES_PER_PROGRESS_UPDATE === 0) {
        await this.updateAttempt(timelapse, { progress: index / frames.length });
      }
      const jpeg = await this.framesService.readPhoto(timelapse.userId, frame.photoId);
      if (jpeg) yield { ...frame, jpeg };
    }
  }

  /** Throws, which stops the export, once the timelapse is deleted or the attempt is superseded. */
  private async updateAttempt(
    timelapse: Timelapse,
    changes: TimelapseChanges,
    executor?: Executor,
  ): Promise<void> {
    if (!(await this.tryUpdateAttempt(timelapse, changes, executor))) {
      throw new Error(`attempt ${timelapse.attemptCount} of timelapse ${timelapse.id} is obsolete`);
    }
  }

  private tryUpdateAttempt(
    timelapse: Timelapse,
    changes: TimelapseChanges,
    executor: Executor = this.database,
  ): Promise<boolean> {
    return this.repository.updateAttempt(executor, timelapse, changes, this.clock.now());
  }
}
