import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../database/keyset.js';
import { alerts } from '../database/schema/alerts.js';
import { healthScores } from '../database/schema/health-scores.js';
import { photos, type Photo } from '../database/schema/photos.js';
import {
  effectiveNeeds,
  plantPhotoBox,
  plantPhotos,
  plants,
  zoneLocation,
  type Plant,
  type PlantNeeds,
} from '../database/schema/plants.js';
import { species } from '../database/schema/species.js';
import { zones, type Zone } from '../database/schema/zones.js';
import type { Box } from '../http/field-schemas.js';
import type { Species } from '../species/species.dto.js';
import type { Coordinates } from '../weather/climate-grid.js';

export interface PlantSummary {
  plant: Plant;
  zoneName: string;
  location: Coordinates | null;
  species: Species | null;
  needs: PlantNeeds;
  latestScore: number | null;
  latestPhoto: Pick<Photo, 'id' | 'width' | 'height'> | null;
  latestBox: Box | null;
  openAlertCount: number;
}

function matchPlant(userId: string, plantId: string): SQL | undefined {
  return and(eq(plants.userId, userId), eq(plants.id, plantId));
}

@Injectable()
export class PlantsRepository {
  constructor(private readonly database: Database) {}

  async findPlant(userId: string, plantId: string): Promise<Plant | undefined> {
    const rows = await this.database.select().from(plants).where(matchPlant(userId, plantId));
    return rows.at(0);
  }

  async lockPlant(
    transaction: Executor,
    userId: string,
    plantId: string,
  ): Promise<Plant | undefined> {
    const rows = await transaction
      .select()
      .from(plants)
      .where(matchPlant(userId, plantId))
      .for('no key update');
    return rows.at(0);
  }

  async findSummary(userId: string, plantId: string): Promise<PlantSummary | undefined> {
    const rows = await this.selectSummaries(matchPlant(userId, plantId), { limit: 1 });
    return rows.at(0);
  }

  listSummaries(zone: Zone, page: PageRequest): Promise<PlantSummary[]> {
    return this.selectSummaries(eq(plants.zoneId, zone.id), page);
  }

  async insertPlant(transaction: Executor, values: typeof plants.$inferInsert): Promise<void> {
    await transaction.insert(plants).values(values).onConflictDoNothing();
  }

  async updatePlant(transaction: Executor, plant: Plant, changes: Partial<Plant>): Promise<void> {
    if (Object.keys(changes).length === 0) return;
    await transaction.update(plants).set(changes).where(matchPlant(plant.userId, plant.id));
  }

  async deletePlant(plant: Plant): Promise<void> {
    await this.database.delete(plants).where(matchPlant(plant.userId, plant.id));
  }

  private selectSummaries(filter: SQL | undefined, page: PageRequest): Promise<PlantSummary[]> {
    const keyset = buildKeysetClauses(page, { time: plants.createdAt, id: plants.id }, 'asc');
    const latestTag = this.database
      .select({ photoId: plantPhotos.photoId, ...plantPhotoBox })
      .from(plantPhotos)
      .where(eq(plantPhotos.plantId, plants.id))
      .orderBy(desc(plantPhotos.takenAt), desc(plantPhotos.photoId))
      .limit(1)
      .as('latest_tag');
    const latestScore = this.database
      .select({ score: healthScores.score })
      .from(healthScores)
      .where(eq(healthScores.plantId, plants.id))
      .orderBy(desc(healthScores.takenAt), desc(healthScores.photoId))
      .limit(1)
      .as('latest_score');
    return this.database
      .select({
        plant: plants,
        zoneName: zones.name,
        location: zoneLocation,
        species,
        needs: effectiveNeeds,
        latestScore: latestScore.score,
        latestPhoto: { id: photos.id, width: photos.width, height: photos.height },
        latestBox: {
          x: latestTag.x,
          y: latestTag.y,
          width: latestTag.width,
          height: latestTag.height,
        },
        openAlertCount: this.database.$count(
          alerts,
          and(eq(alerts.plantId, plants.id), eq(alerts.state, 'open')),
        ),
      })
      .from(plants)
      .innerJoin(zones, eq(zones.id, plants.zoneId))
      .leftJoin(species, eq(species.id, plants.speciesId))
      .leftJoinLateral(latestScore, sql`true`)
      .leftJoinLateral(latestTag, sql`true`)
      .leftJoin(photos, eq(photos.id, latestTag.photoId))
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }
}
