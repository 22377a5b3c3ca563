import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AlignmentService } from '../alignment/alignment.service.js';
import { Database } from '../database/database.js';
import {
  scoreCameraPhotoJob,
  type ScoreCameraPhotoPayload,
} from '../jobs/definitions/health.jobs.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { PlantPhotosService } from '../plants/plant-photos.service.js';
import { carryBox } from './carry-box.js';
import { SnapshotTrackingRepository } from './snapshot-tracking.repository.js';

/** Tags each new camera snapshot with the plants of the earlier ones; tagging enqueues scoring. */
@Injectable()
export class SnapshotTrackingService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: SnapshotTrackingRepository,
    private readonly alignmentService: AlignmentService,
    private readonly plantPhotosService: PlantPhotosService,
    private readonly jobRegistry: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(scoreCameraPhotoJob, (payload) => this.carryBoxes(payload));
  }

  private async carryBoxes({
    userId,
    photoId,
    previousPhotoId,
  }: ScoreCameraPhotoPayload): Promise<void> {
    const photo = await this.repository.findSnapshot(userId, photoId);
    if (!photo) return;
    if (previousPhotoId) await this.alignmentService.ensureAligned(previousPhotoId);
    await this.alignmentService.ensureAligned(photoId);

    for (const source of await this.repository.listSourceTags(photo)) {
      const transform = await this.alignmentService.getTransformBetween(source.photoId, photoId);
      const box = transform && carryBox(source.box, transform, source.photoSize, photo);
      if (!box) continue;
      const tag = { plant: { id: source.plantId, userId }, photo, box, isCarried: true };
      await this.database.transaction((transaction) =>
        this.plantPhotosService.createTag(transaction, tag),
      );
    }
  }
}
