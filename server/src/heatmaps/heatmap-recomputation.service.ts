import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Piscina } from 'piscina';
import { Clock } from '../clock/clock.js';
import { MINUTE_MS } from '../clock/durations.js';
import { Database } from '../database/database.js';
import { getWorkerUrl } from '../imaging/worker-url.js';
import { recomputeHeatmapsJob } from '../jobs/definitions/sunlight.jobs.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { MediaStorage } from '../media-storage/media-storage.js';
import { measureBrightnessGrid } from './brightness-grid.js';
import type { HeatmapInput, HeatmapValues } from './build-heatmaps.worker.js';
import { HeatmapsRepository } from './heatmaps.repository.js';
import { hasEnoughPhotos } from './sample-selection.js';

@Injectable()
export class HeatmapRecomputationService implements OnModuleInit, OnApplicationShutdown {
  private readonly workers = new Piscina<HeatmapInput, HeatmapValues[]>({
    filename: getWorkerUrl('build-heatmaps.worker', import.meta.url),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE_MS,
  });

  constructor(
    private readonly database: Database,
    private readonly repository: HeatmapsRepository,
    private readonly storage: MediaStorage,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(recomputeHeatmapsJob, ({ zoneId }, { signal }) =>
      this.recomputeHeatmaps(zoneId, signal),
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workers.destroy();
  }

  async recomputeHeatmaps(zoneId: string, signal?: AbortSignal): Promise<void> {
    await this.measureNewPhotos(zoneId, signal);
    await this.rebuildHeatmaps(zoneId);
  }

  /** Reads under the zone's lock, so that an older result cannot overwrite a newer one. */
  private rebuildHeatmaps(zoneId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const zone = await this.repository.lockZone(transaction, zoneId);
      if (!zone) return;

      const photos = await this.repository.listMeasuredPhotos(transaction, zone);
      const location =
        zone.lat === null || zone.lon === null ? null : { lat: zone.lat, lon: zone.lon };
      const coverPhotoId = zone.coverPhotoId ?? photos.at(-1)?.id;
      const heatmaps = hasEnoughPhotos(photos)
        ? await this.workers.run({ photos, location, coverPhotoId })
        : [];

      // A photo that was deleted meanwhile has enqueued another recomputation.
      const backgroundIds = heatmaps.map((heatmap) => heatmap.backgroundPhotoId);
      if (!(await this.repository.lockPhotos(transaction, backgroundIds))) return;
      const rows = heatmaps.map((heatmap) => ({ ...heatmap, computedAt: this.clock.now() }));
      await this.repository.replaceHeatmaps(transaction, zone, rows);
    });
  }

  private async measureNewPhotos(zoneId: string, signal?: AbortSignal): Promise<void> {
    for (const photo of await this.repository.listUnmeasuredPhotos(zoneId)) {
      signal?.throwIfAborted();
      await this.database.transaction(async (transaction) => {
        if (!(await this.repository.lockPhotos(transaction, [photo.id]))) return;
        const luma = await measureBrightnessGrid(await this.storage.readFile(photo.thumbnailKey));
        await this.repository.insertBrightnessGrid(transaction, photo.id, luma);
      });
    }
  }
}
