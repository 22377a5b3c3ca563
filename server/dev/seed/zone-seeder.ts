import type { INestApplicationContext } from '@nestjs/common';
import { sortBy, uniqBy } from 'es-toolkit';
import type { DateTime } from 'luxon';
import type { User } from '../../src/database/schema/users.js';
import { PhotosService } from '../../src/photos/photos.service.js';
import { PlantPhotosService } from '../../src/plants/plant-photos.service.js';
import { PlantsService } from '../../src/plants/plants.service.js';
import { SpeciesService } from '../../src/species/species.service.js';
import { TimelapsesService } from '../../src/timelapses/timelapses.service.js';
import { ZonesService } from '../../src/zones/zones.service.js';
import {
  createHandheldOffset,
  listScenePlants,
  renderScene,
  SCENE_LAYOUTS,
  type SceneOptions,
} from '../scene/index.js';
import type { DemoZone } from './demo-garden.js';

const MAX_PLANT_COUNT = 4;
const TAGGED_PHOTO_COUNT = 7;

/** Fills one zone through the application's own services. */
export class ZoneSeeder {
  constructor(
    private readonly app: INestApplicationContext,
    private readonly user: User,
    private readonly plan: DemoZone,
  ) {}

  async seedZone(): Promise<void> {
    const { fields, progressTimes, sunStudyTimes } = this.plan;
    const { id: zoneId } = await this.app.get(ZonesService).createZone(this.user.id, fields);
    const plantIdByPlantingIndex = await this.createPlants(zoneId);
    const taggedTimes = progressTimes.slice(-TAGGED_PHOTO_COUNT);
    for (const time of [...progressTimes, ...sunStudyTimes]) {
      const photoId = await this.createPhoto(zoneId, time);
      if (taggedTimes.includes(time)) await this.tagPlants(photoId, time, plantIdByPlantingIndex);
    }
    await this.app.get(TimelapsesService).createTimelapse(this.user.id, {
      zoneId,
      fps: 4,
      excludeDarkFrames: true,
      stabilize: true,
      showDate: true,
    });
  }

  private async createPlants(zoneId: string): Promise<Map<number, string>> {
    const { progressTimes } = this.plan;
    const latestScene = this.getScene(progressTimes[progressTimes.length - 1]);
    const largestFirst = sortBy(listScenePlants(latestScene), [
      ({ box }) => -box.width * box.height,
    ]);
    const scenePlants = uniqBy(largestFirst, (plant) => plant.scientificName).slice(
      0,
      MAX_PLANT_COUNT,
    );
    const speciesByName = await this.app
      .get(SpeciesService)
      .findByScientificNames(scenePlants.map((plant) => plant.scientificName));
    const plantIds = new Map<number, string>();
    for (const { plantingIndex, commonName, scientificName } of scenePlants) {
      const speciesId = speciesByName.get(scientificName)?.id;
      const plant = await this.app
        .get(PlantsService)
        .createPlant(this.user.id, { zoneId, speciesId, commonName });
      plantIds.set(plantingIndex, plant.id);
    }
    return plantIds;
  }

  private async createPhoto(zoneId: string, time: DateTime): Promise<string> {
    const upload = { zoneId, source: 'manual', takenAt: time.toString() } as const;
    const photo = await this.app
      .get(PhotosService)
      .createPhoto(this.user, upload, await renderScene(this.getScene(time)));
    return photo.id;
  }

  private async tagPlants(
    photoId: string,
    time: DateTime,
    plantIds: Map<number, string>,
  ): Promise<void> {
    for (const { plantingIndex, box } of listScenePlants(this.getScene(time))) {
      const plantId = plantIds.get(plantingIndex);
      if (plantId)
        await this.app
          .get(PlantPhotosService)
          .tagPhoto({ userId: this.user.id, plantId, photoId }, box);
    }
  }

  private getScene(time: DateTime): SceneOptions {
    return {
      layout: SCENE_LAYOUTS[this.plan.layoutName],
      takenAt: time.toJSDate(),
      location: this.plan.fields,
      cameraOffset: createHandheldOffset(time.ordinal * 24 + time.hour),
    };
  }
}
