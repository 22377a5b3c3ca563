import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../database/keyset.js';
import {
  healthScores,
  matchScoreToTag,
  unscoredPhotos,
  type UnscoredReason,
} from '../database/schema/health-scores.js';
import { photos, type Photo } from '../database/schema/photos.js';
import { plantPhotoBox, plantPhotos, type Plant } from '../database/schema/plants.js';
import type { Box } from '../http/field-schemas.js';

export interface TagKey {
  userId: string;
  plantId: string;
  photoId: string;
}

export interface NewTag {
  plant: Pick<Plant, 'id' | 'userId'>;
  photo: Photo;
  box: Box;
  isCarried: boolean;
}

export interface TaggedPhoto {
  photo: Photo;
  box: Box;
  score: number | null;
  unscoredReason: UnscoredReason | null;
}

function matchTag({ plantId, photoId }: TagKey): SQL | undefined {
  return and(eq(plantPhotos.plantId, plantId), eq(plantPhotos.photoId, photoId));
}

@Injectable()
export class PlantPhotosRepository {
  constructor(private readonly database: Database) {}

  /** Blocks the photo's deletion and re-dating until `transaction` ends. */
  async lockPhoto(transaction: Executor, { userId, photoId }: TagKey): Promise<Photo | undefined> {
    const rows = await transaction
      .select()
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.id, photoId)))
      .for('share');
    return rows.at(0);
  }

  async findTaggedPhoto(executor: Executor, key: TagKey): Promise<TaggedPhoto | undefined> {
    const filter = and(matchTag(key), eq(photos.userId, key.userId));
    const rows = await this.selectTaggedPhotos(executor, filter, { limit: 1 });
    return rows.at(0);
  }

  listTaggedPhotos(plant: Plant, page: PageRequest): Promise<TaggedPhoto[]> {
    return this.selectTaggedPhotos(this.database, eq(plantPhotos.plantId, plant.id), page);
  }

  /** Keeps an existing tag of the same plant and photo. */
  async insertTag(transaction: Executor, { plant, photo, box, isCarried }: NewTag): Promise<void> {
    await transaction
      .insert(plantPhotos)
      .values({
        plantId: plant.id,
        photoId: photo.id,
        takenAt: photo.takenAt,
        boxX: box.x,
        boxY: box.y,
        boxW: box.width,
        boxH: box.height,
        isCarried,
      })
      .onConflictDoNothing();
  }

  async deleteTag(transaction: Executor, key: TagKey): Promise<void> {
    await transaction.delete(plantPhotos).where(matchTag(key));
  }

  private selectTaggedPhotos(
    executor: Executor,
    filter: SQL | undefined,
    page: PageRequest,
  ): Promise<TaggedPhoto[]> {
    const { plantId, photoId, takenAt } = plantPhotos;
    const keyset = buildKeysetClauses(page, { time: takenAt, id: photoId }, 'desc');
    return executor
      .select({
        photo: photos,
        box: plantPhotoBox,
        score: healthScores.score,
        unscoredReason: unscoredPhotos.reason,
      })
      .from(plantPhotos)
      .innerJoin(photos, eq(photos.id, photoId))
      .leftJoin(healthScores, matchScoreToTag())
      .leftJoin(
        unscoredPhotos,
        and(eq(unscoredPhotos.plantId, plantId), eq(unscoredPhotos.photoId, photoId)),
      )
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }
}
