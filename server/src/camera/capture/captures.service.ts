import { Injectable, Logger } from '@nestjs/common';
import pLimit from 'p-limit';
import { getLocalDate } from '../../clock/calendar-dates.js';
import { Clock } from '../../clock/clock.js';
import { addMilliseconds } from '../../clock/durations.js';
import { Database, type Executor } from '../../database/database.js';
import type { Photo } from '../../database/schema/photos.js';
import { captureSnapshotJob } from '../../jobs/definitions/camera.jobs.js';
import { scoreCameraPhotoJob } from '../../jobs/definitions/health.jobs.js';
import { JobQueue } from '../../jobs/job-queue.js';
import { PhotosService } from '../../photos/photos.service.js';
import { CameraError, getFailure } from '../camera-errors.js';
import { CameraDevicesService } from './camera-devices.service.js';
import { getImageRange, planNextAttempt, planNextDay } from './capture-schedule.js';
import { CapturesRepository, type AssignedLink } from './captures.repository.js';

/** Rolls back a photo whose link was deleted, rescheduled or already captured on that date. */
class ObsoleteCaptureError extends Error {}

@Injectable()
export class CapturesService {
  private readonly logger = new Logger(CapturesService.name);
  /** Downloads overlap, but storing one photo at a time leaves the event loop free for the API. */
  private readonly limitStores = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly repository: CapturesRepository,
    private readonly devicesService: CameraDevicesService,
    private readonly photosService: PhotosService,
    private readonly jobQueue: JobQueue,
    private readonly clock: Clock,
  ) {}

  async enqueueDueCaptures(): Promise<void> {
    for (const payload of await this.repository.listDueLinks(this.clock.now())) {
      await this.jobQueue.enqueueJob(this.database, captureSnapshotJob, payload);
    }
  }

  /** If the process dies, the lease expires and the link is due again. */
  async runDueAttempt(linkId: string, signal: AbortSignal): Promise<void> {
    const now = this.clock.now();
    const leaseExpiresAt = addMilliseconds(now, captureSnapshotJob.timeoutMs);
    const link = await this.repository.leaseDueLink(linkId, now, leaseExpiresAt);
    if (!link) return;
    try {
      await this.captureSnapshot(link, signal);
    } catch (error) {
      // A shutdown must not use up one of the day's attempts.
      signal.throwIfAborted();
      if (error instanceof ObsoleteCaptureError) {
        await this.repository.completeAttempt(
          this.database,
          link,
          planNextDay(link, link.captureDate),
        );
      } else {
        await this.recordFailure(link, error);
      }
    }
  }

  private async captureSnapshot(link: AssignedLink, signal: AbortSignal): Promise<void> {
    const { userId, deviceId, zoneId, timeZone, captureDate } = link;
    const range = getImageRange(link, timeZone);
    const { bytes, takenAt } = await this.devicesService.fetchLatestImage(userId, deviceId, range);
    const imageDate = getLocalDate(takenAt, timeZone);
    if (imageDate !== captureDate) {
      throw new CameraError(
        'no_recent_image',
        `image is dated ${imageDate}, expected ${captureDate}`,
      );
    }
    signal.throwIfAborted();
    await this.limitStores(() =>
      this.photosService.createPhoto(
        { id: userId, timeZone },
        { zoneId, source: 'camera', takenAt: takenAt.toISOString() },
        bytes,
        (transaction, photo) => this.recordSuccess(transaction, link, photo),
      ),
    );
  }

  private async recordSuccess(
    transaction: Executor,
    link: AssignedLink,
    photo: Photo,
  ): Promise<void> {
    const isAttemptCurrent = await this.repository.completeAttempt(transaction, link, {
      status: 'active',
      lastFailure: null,
      lastCaptureAt: photo.takenAt,
      ...planNextDay(link, link.captureDate),
    });
    if (!isAttemptCurrent) throw new ObsoleteCaptureError();

    const previousPhotoId = await this.repository.findLatestPhotoId(transaction, link);
    const isFirstOfDate = await this.repository.insertCapture(transaction, link, photo.id);
    if (!isFirstOfDate) throw new ObsoleteCaptureError();

    const payload = { userId: link.userId, photoId: photo.id, previousPhotoId };
    await this.jobQueue.enqueueJob(transaction, scoreCameraPhotoJob, payload);
  }

  private async recordFailure(link: AssignedLink, error: unknown): Promise<void> {
    const lastFailure = getFailure(error);
    // The other failures are states of the user's camera, which the operator cannot fix.
    if (lastFailure === 'unavailable') this.logger.warn(error);
    const nextAttempt = planNextAttempt(link, link.captureDate, this.clock.now());
    const hasRetry = nextAttempt.captureDate === link.captureDate;
    await this.repository.completeAttempt(this.database, link, {
      status: hasRetry ? link.status : 'error',
      lastFailure,
      ...nextAttempt,
    });
  }
}
