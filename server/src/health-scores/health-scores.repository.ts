import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Box, PhotoAlignment } from '../alignment/similarity-transform.js';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../database/keyset.js';
import { photoAlignments, photoAlignmentSelection } from '../database/schema/alignments.js';
import {
  healthScores,
  matchScoreToTag,
  unscoredPhotos,
  type HealthScore,
  type UnscoredReason,
} from '../database/schema/health-scores.js';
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
import { zones } from '../database/schema/zones.js';
import type { TagKey } from '../plants/plant-photos.repository.js';
import type { Species } from '../species/species.dto.js';
import type { Coordinates } from '../weather/climate-grid.js';

/** A tag with everything that its score depends on. */
export interface ScoringTag {
  photo: Pick<Photo, keyof typeof photoColumns>;
  box: Box;
  alignment: PhotoAlignment | null;
  /** That of the photo's zone, which for a moved plant is where it stood at the time. */
  location: Coordinates | null;
  status: Plant['status'];
  needs: PlantNeeds;
  species: Species | null;
  score: HealthScore | null;
}

export interface ScoredTag extends Pick<ScoringTag, 'photo' | 'box' | 'alignment'> {
  score: HealthScore;
}

const SCORE_ORDER = { time: healthScores.takenAt, id: healthScores.photoId };

const photoColumns = {
  id: photos.id,
  takenAt: photos.takenAt,
  utcOffsetMinutes: photos.utcOffsetMinutes,
  localDate: photos.localDate,
  width: photos.width,
  height: photos.height,
  brightness: photos.brightness,
  isDateEstimated: photos.isDateEstimated,
  fileKey: photos.fileKey,
};

const tagColumns = {
  photo: photoColumns,
  box: plantPhotoBox,
  alignment: sql<PhotoAlignment | null>`(select ${photoAlignmentSelection}
    from ${photoAlignments} where ${photoAlignments.photoId} = ${photos.id})`,
  score: healthScores,
};

@Injectable()
export class HealthScoresRepository {
  constructor(private readonly database: Database) {}

  async findTag(
    executor: Executor,
    { userId, plantId, photoId }: TagKey,
  ): Promise<ScoringTag | undefined> {
    const rows = await executor
      .select({
        ...tagColumns,
        location: zoneLocation,
        status: plants.status,
        needs: effectiveNeeds,
        species,
      })
      .from(plantPhotos)
      .innerJoin(plants, eq(plants.id, plantPhotos.plantId))
      .innerJoin(photos, eq(photos.id, plantPhotos.photoId))
      .innerJoin(zones, eq(zones.id, photos.zoneId))
      .leftJoin(species, eq(species.id, plants.speciesId))
      .leftJoin(healthScores, matchScoreToTag())
      .where(and(eq(plants.userId, userId), eq(plants.id, plantId), eq(photos.id, photoId)));
    return rows.at(0);
  }

  /** Newest first. */
  listScores(
    plant: Plant,
    page: PageRequest,
  ): Promise<{ score: HealthScore; utcOffsetMinutes: number }[]> {
    const keyset = buildKeysetClauses(page, SCORE_ORDER, 'desc');
    return this.database
      .select({ score: healthScores, utcOffsetMinutes: photos.utcOffsetMinutes })
      .from(healthScores)
      .innerJoin(photos, eq(photos.id, healthScores.photoId))
      .where(and(eq(healthScores.plantId, plant.id), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }

  /** Oldest first. */
  listScoredTags(transaction: Executor, plantId: string): Promise<ScoredTag[]> {
    return selectScoredTags(transaction, plantId, { limit: Number.MAX_SAFE_INTEGER }, 'asc');
  }

  async findAdjacentTag(
    transaction: Executor,
    plantId: string,
    photo: ScoringTag['photo'],
    side: 'previous' | 'next',
  ): Promise<ScoredTag | undefined> {
    const page = { cursor: { time: photo.takenAt, id: photo.id }, limit: 1 };
    const rows = await selectScoredTags(
      transaction,
      plantId,
      page,
      side === 'next' ? 'asc' : 'desc',
    );
    return rows.at(0);
  }

  /** Returns undefined when another score has this ID. */
  async insertScore(
    transaction: Executor,
    values: typeof healthScores.$inferInsert,
  ): Promise<HealthScore | undefined> {
    await transaction
      .delete(unscoredPhotos)
      .where(
        and(eq(unscoredPhotos.plantId, values.plantId), eq(unscoredPhotos.photoId, values.photoId)),
      );
    const rows = await transaction
      .insert(healthScores)
      .values(values)
      .onConflictDoNothing({ target: healthScores.id })
      .returning();
    return rows.at(0);
  }

  async updateScore(
    transaction: Executor,
    scoreId: string,
    changes: Partial<HealthScore>,
  ): Promise<void> {
    await transaction.update(healthScores).set(changes).where(eq(healthScores.id, scoreId));
  }

  async saveUnscoredReason(
    transaction: Executor,
    { plantId, photoId }: TagKey,
    reason: UnscoredReason,
  ): Promise<void> {
    await transaction
      .insert(unscoredPhotos)
      .values({ plantId, photoId, reason })
      .onConflictDoUpdate({
        target: [unscoredPhotos.plantId, unscoredPhotos.photoId],
        set: { reason },
      });
  }
}

function selectScoredTags(
  executor: Executor,
  plantId: string,
  page: PageRequest,
  direction: 'asc' | 'desc',
): Promise<ScoredTag[]> {
  const keyset = buildKeysetClauses(page, SCORE_ORDER, direction);
  return executor
    .select(tagColumns)
    .from(healthScores)
    .innerJoin(plantPhotos, matchScoreToTag())
    .innerJoin(photos, eq(photos.id, healthScores.photoId))
    .where(and(eq(healthScores.plantId, plantId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
}
