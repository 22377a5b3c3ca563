import { Injectable } from '@nestjs/common';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import type { Executor } from '../database/database.js';
import { healthScores, type HealthScore } from '../database/schema/health-scores.js';
import { photos, type Photo } from '../database/schema/photos.js';
import { effectiveNeeds, plants, type Plant } from '../database/schema/plants.js';
import { species } from '../database/schema/species.js';
import { users } from '../database/schema/users.js';
import { zones, type Zone } from '../database/schema/zones.js';
import type { Species } from '../species/species.dto.js';

export type ScoreRecord = Pick<Photo, 'source'> &
  Pick<HealthScore, 'id' | 'plantId' | 'takenAt' | 'score' | 'colour' | 'leafCondition' | 'growth'>;

export interface PlantRecord {
  plant: Pick<Plant, 'id' | 'userId' | 'status' | 'lightNeed'>;
  /** The user's override, else the species' trait. */
  needs: Pick<Plant, 'waterNeed' | 'frostHardy'>;
  zone: Pick<Zone, 'id' | 'type' | 'lat' | 'lon'>;
  species: Species | null;
  genusCategory: Species['category'];
  timeZone: string;
}

@Injectable()
export class CareContextRepository {
  async listPlantRecords(transaction: Executor, plantIds: string[]): Promise<PlantRecord[]> {
    const genus = alias(species, 'genus');
    return transaction
      .select({
        plant: pick(plants, ['id', 'userId', 'status', 'lightNeed']),
        needs: effectiveNeeds,
        zone: pick(zones, ['id', 'type', 'lat', 'lon']),
        species,
        genusCategory: genus.category,
        timeZone: users.timeZone,
      })
      .from(plants)
      .innerJoin(users, eq(users.id, plants.userId))
      .innerJoin(zones, eq(zones.id, plants.zoneId))
      .leftJoin(species, eq(species.id, plants.speciesId))
      .leftJoin(genus, eq(genus.id, sql`split_part(${plants.speciesId}, '-', 1)`))
      .where(inArray(plants.id, plantIds));
  }

  /** The two newest scores of each plant, newest first. */
  async listNewestScores(transaction: Executor, plantIds: string[]): Promise<ScoreRecord[]> {
    const newestScores = transaction
      .select()
      .from(healthScores)
      .where(eq(healthScores.plantId, plants.id))
      .orderBy(desc(healthScores.takenAt), desc(healthScores.photoId))
      .limit(2)
      .as('newest_scores');
    const { id, plantId, takenAt, score, colour, leafCondition, growth } = newestScores;
    return transaction
      .select({ id, plantId, takenAt, score, colour, leafCondition, growth, source: photos.source })
      .from(plants)
      .crossJoinLateral(newestScores)
      .innerJoin(photos, eq(photos.id, newestScores.photoId))
      .where(inArray(plants.id, plantIds))
      .orderBy(desc(newestScores.takenAt), desc(newestScores.photoId));
  }
}
