import { Injectable } from '@nestjs/common';
import { maxBy, median } from 'es-toolkit';
import { AlignmentService } from '../alignment/alignment.service.js';
import { Database, type Executor } from '../database/database.js';
import type { Zone } from '../database/schema/zones.js';
import { recomputeHeatmapsJob } from '../jobs/definitions/sunlight.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { ZonesService } from '../zones/zones.service.js';
import type { HeatmapPlant, ZoneHeatmaps } from './heatmaps.dto.js';
import { HeatmapsRepository } from './heatmaps.repository.js';
import { suggestNextHour } from './hour-coverage.js';
import { getLightCategory, type LightCategory } from './light-category.js';
import { findTagCell, isInWrongLight } from './plant-light.js';
import { PlantPositionsRepository, type PlantPosition } from './plant-positions.repository.js';
import { getSeason } from './season.js';

@Injectable()
export class HeatmapsService {
  constructor(
    private readonly database: Database,
    private readonly repository: HeatmapsRepository,
    private readonly plantPositions: PlantPositionsRepository,
    private readonly zonesService: ZonesService,
    private readonly alignmentService: AlignmentService,
    private readonly jobQueue: JobQueue,
  ) {}

  async listHeatmaps(userId: string, zoneId: string): Promise<ZoneHeatmaps> {
    const zone = await this.zonesService.getZone(userId, zoneId);
    const isProcessing = await this.isProcessing(zone);
    const heatmaps = await this.repository.listHeatmaps(zone);
    const positions = await this.plantPositions.listZonePositions(zone);
    return {
      items: heatmaps.map((heatmap) => ({
        ...heatmap,
        categories: heatmap.sunHours.map(getLightCategory),
        suggestedHour: suggestNextHour(heatmap),
        isRoughEstimate: heatmap.roughEstimateReason !== null,
        plants: positions
          .filter((position) => position.season === heatmap.season)
          .flatMap((position) => toHeatmapPlant(position) ?? []),
      })),
      latestSeason: maxBy(heatmaps, (heatmap) => heatmap.latestSampleAt.getTime())?.season ?? null,
      hasLocation: zone.lat !== null,
      isProcessing,
    };
  }

  /**
   * Returns the light of each plant's cell, else of its zone's median cell, in the season of `date`.
   * A plant is absent when that heatmap is missing or rough, which is no ground for advice.
   */
  async getPlantLightCategories(
    executor: Executor,
    plantIds: string[],
    date: Date,
  ): Promise<Map<string, LightCategory>> {
    const positions = await this.plantPositions.listReliablePositions(executor, plantIds);
    return new Map(
      positions
        .filter(({ season, latitude }) => season === getSeason(date.getUTCMonth() + 1, latitude))
        .map((position) => [
          position.id,
          toHeatmapPlant(position)?.category ?? getLightCategory(median(position.sunHours)),
        ]),
    );
  }

  /** Checks the stages in the order in which a photo passes them, so that none is missed between. */
  private async isProcessing({ id: zoneId, userId }: Zone): Promise<boolean> {
    return (
      (await this.alignmentService.hasUnalignedPhotos(zoneId)) ||
      this.jobQueue.isJobPending(this.database, recomputeHeatmapsJob, { userId, zoneId })
    );
  }
}

function toHeatmapPlant(position: PlantPosition): HeatmapPlant | null {
  const { id, name, lightNeed, tag, background } = position;
  const cellIndex = tag && findTagCell(tag, background);
  if (cellIndex === null) return null;
  const sunHours = position.sunHours[cellIndex];
  const category = getLightCategory(sunHours);
  return {
    id,
    name,
    cellIndex,
    sunHours,
    category,
    lightNeed,
    isInWrongLight: position.roughEstimateReason === null && isInWrongLight(position, category),
  };
}
