import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import type { PageRequest } from '../database/keyset.js';
import type { Zone } from '../database/schema/zones.js';
import { NotFoundError } from '../http/api-error.js';
import { toPage, type Page } from '../http/pagination.js';
import { refreshZoneCareJob } from '../jobs/definitions/care.jobs.js';
import { reconcileScoresJob } from '../jobs/definitions/health.jobs.js';
import { recomputeHeatmapsJob } from '../jobs/definitions/sunlight.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { MediaFilesService } from '../media-storage/media-files.service.js';
import type { DeletionImpact, NewZone, ZoneChanges } from './zones.dto.js';
import { ZonesRepository, type ZoneSummary } from './zones.repository.js';

@Injectable()
export class ZonesService {
  constructor(
    private readonly database: Database,
    private readonly repository: ZonesRepository,
    private readonly mediaFiles: MediaFilesService,
    private readonly jobQueue: JobQueue,
    private readonly clock: Clock,
  ) {}

  /** The ownership check of every route that takes a zone ID. */
  async getZone(userId: string, zoneId: string): Promise<Zone> {
    const zone = await this.repository.findZone(userId, zoneId);
    if (!zone) throw new NotFoundError('zone', zoneId);
    return zone;
  }

  async getSummary(userId: string, zoneId: string): Promise<ZoneSummary> {
    const summary = await this.repository.findSummary(userId, zoneId);
    if (!summary) throw new NotFoundError('zone', zoneId);
    return summary;
  }

  async listSummaries(userId: string, page: PageRequest): Promise<Page<ZoneSummary>> {
    const rows = await this.repository.listSummaries(userId, page);
    return toPage(rows, page, (zone) => ({ time: zone.createdAt, id: zone.id }));
  }

  async createZone(
    userId: string,
    { id = randomUUID(), ...fields }: NewZone,
  ): Promise<ZoneSummary> {
    const now = this.clock.now();
    await this.repository.insertZone({ ...fields, id, userId, createdAt: now, updatedAt: now });
    return this.getSummary(userId, id);
  }

  async updateZone(userId: string, zoneId: string, changes: ZoneChanges): Promise<ZoneSummary> {
    const zone = await this.getZone(userId, zoneId);
    if (
      changes.coverPhotoId &&
      !(await this.repository.containsPhoto(zone, changes.coverPhotoId))
    ) {
      throw new NotFoundError('photo', changes.coverPhotoId);
    }
    const { lat, lon, type } = { ...zone, ...changes };
    const hasLocationChanged = lat !== zone.lat || lon !== zone.lon;
    await this.database.transaction(async (transaction) => {
      await this.repository.updateZone(transaction, zone, {
        ...changes,
        updatedAt: this.clock.now(),
      });
      if (hasLocationChanged || type !== zone.type) {
        await this.jobQueue.enqueueJob(transaction, refreshZoneCareJob, { userId, zoneId });
      }
      if (hasLocationChanged || changes.coverPhotoId !== undefined) {
        await this.jobQueue.enqueueJob(transaction, recomputeHeatmapsJob, { userId, zoneId });
      }
    });
    return this.getSummary(userId, zoneId);
  }

  async getDeletionImpact(userId: string, zoneId: string): Promise<DeletionImpact> {
    return this.repository.countDependents(await this.getZone(userId, zoneId));
  }

  async deleteZone(userId: string, zoneId: string): Promise<void> {
    const zone = await this.getZone(userId, zoneId);
    await this.database.transaction(async (transaction) => {
      const movedPlantIds = await this.repository.listMovedPlantIds(transaction, zone);
      await this.repository.deleteZone(transaction, zone);
      for (const plantId of movedPlantIds) {
        await this.jobQueue.enqueueJob(transaction, reconcileScoresJob, { userId, plantId });
      }
      await this.mediaFiles.enqueueFileDeletion(transaction);
    });
  }
}
