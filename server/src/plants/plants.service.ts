import { HttpStatus, Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import { Database, type Executor } from '../database/database.js';
import type { PageRequest } from '../database/keyset.js';
import type { Plant } from '../database/schema/plants.js';
import { ApiError, NotFoundError } from '../http/api-error.js';
import { toPage, type Page } from '../http/pagination.js';
import { refreshPlantCareJob } from '../jobs/definitions/care.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { SpeciesService } from '../species/species.service.js';
import { ZonesService } from '../zones/zones.service.js';
import { toPlantDetailDto } from './plant-responses.js';
import type { NewPlant, PlantChanges, PlantDetailDto, PlantDto } from './plants.dto.js';
import { PlantsRepository } from './plants.repository.js';

type PlantNames = Pick<Plant, 'speciesId' | 'commonName' | 'scientificName'>;

@Injectable()
export class PlantsService {
  constructor(
    private readonly database: Database,
    private readonly repository: PlantsRepository,
    private readonly zonesService: ZonesService,
    private readonly speciesService: SpeciesService,
    private readonly jobQueue: JobQueue,
    private readonly clock: Clock,
  ) {}

  /** The ownership check of every route that takes a plant ID. */
  async getPlant(userId: string, plantId: string): Promise<Plant> {
    const plant = await this.repository.findPlant(userId, plantId);
    if (!plant) throw new NotFoundError('plant', plantId);
    return plant;
  }

  /** Serializes changes to a plant, its tags and its scores until `transaction` ends. */
  lockPlant(transaction: Executor, userId: string, plantId: string): Promise<Plant | undefined> {
    return this.repository.lockPlant(transaction, userId, plantId);
  }

  async getPlantDetail(userId: string, plantId: string): Promise<PlantDetailDto> {
    const summary = await this.repository.findSummary(userId, plantId);
    if (!summary) throw new NotFoundError('plant', plantId);
    return toPlantDetailDto(summary);
  }

  async listPlants(userId: string, zoneId: string, page: PageRequest): Promise<Page<PlantDto>> {
    const zone = await this.zonesService.getZone(userId, zoneId);
    const rows = await this.repository.listSummaries(zone, page);
    const { items, nextCursor } = toPage(rows, page, ({ plant }) => ({
      time: plant.createdAt,
      id: plant.id,
    }));
    return { items: items.map(toPlantDetailDto), nextCursor };
  }

  /** Idempotent on `id`, also after the plant has moved and its first zone was deleted. */
  async createPlant(
    userId: string,
    { id = randomUUID(), ...fields }: NewPlant,
  ): Promise<PlantDetailDto> {
    const existingSummary = await this.repository.findSummary(userId, id);
    if (existingSummary) return toPlantDetailDto(existingSummary);

    const names = await this.resolveNames(fields.speciesId ?? null, fields.commonName);
    await this.zonesService.getZone(userId, fields.zoneId);
    const values = { ...fields, ...names, id, userId, createdAt: this.clock.now() };
    await this.database.transaction(async (transaction) => {
      await this.repository.insertPlant(transaction, values);
      await this.jobQueue.enqueueJob(transaction, refreshPlantCareJob, { userId, plantId: id });
    });
    return this.getPlantDetail(userId, id);
  }

  async updatePlant(
    userId: string,
    plantId: string,
    changes: PlantChanges,
  ): Promise<PlantDetailDto> {
    const plant = await this.getPlant(userId, plantId);
    if (changes.zoneId) await this.zonesService.getZone(userId, changes.zoneId);
    const names = await this.resolveChangedNames(plant, changes);
    await this.database.transaction(async (transaction) => {
      await this.repository.updatePlant(transaction, plant, { ...changes, ...names });
      await this.jobQueue.enqueueJob(transaction, refreshPlantCareJob, { userId, plantId });
    });
    return this.getPlantDetail(userId, plantId);
  }

  async deletePlant(userId: string, plantId: string): Promise<void> {
    await this.repository.deletePlant(await this.getPlant(userId, plantId));
  }

  /** A new species brings its name; a plant that loses its species keeps its name as free text. */
  private async resolveChangedNames(
    plant: Plant,
    { speciesId, commonName }: PlantChanges,
  ): Promise<Partial<PlantNames>> {
    if (speciesId === undefined || speciesId === plant.speciesId) return {};
    return speciesId === null ? { scientificName: null } : this.resolveNames(speciesId, commonName);
  }

  private async resolveNames(speciesId: string | null, commonName?: string): Promise<PlantNames> {
    if (speciesId !== null) {
      const { displayName, scientificName } = await this.speciesService.getSpecies(speciesId);
      return { speciesId, commonName: commonName ?? displayName, scientificName };
    }
    if (commonName === undefined) {
      throw new ApiError(
        HttpStatus.BAD_REQUEST,
        'validation_failed',
        'speciesId or commonName must be set',
      );
    }
    return { speciesId, commonName, scientificName: null };
  }
}
