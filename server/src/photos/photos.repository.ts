import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses } from '../database/keyset.js';
import { photos, type Photo } from '../database/schema/photos.js';
import { plantPhotoBox, plantPhotos, plants } from '../database/schema/plants.js';
import type { Zone } from '../database/schema/zones.js';
import type { PhotoListQuery, TaggedPlant } from './photos.dto.js';

function matchPhoto(userId: string, photoId: string): SQL | undefined {
  return and(eq(photos.userId, userId), eq(photos.id, photoId));
}

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  async findPhoto(userId: string, photoId: string): Promise<Photo | undefined> {
    const rows = await this.database.select().from(photos).where(matchPhoto(userId, photoId));
    return rows.at(0);
  }

  listPhotos(zone: Zone, query: PhotoListQuery): Promise<Photo[]> {
    const keyset = buildKeysetClauses(query, { time: photos.takenAt, id: photos.id }, query.order);
    return this.database
      .select()
      .from(photos)
      .where(and(eq(photos.zoneId, zone.id), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }

  listTaggedPlants(executor: Executor, photo: Photo): Promise<TaggedPlant[]> {
    return executor
      .select({
        id: plants.id,
        commonName: plants.commonName,
        scientificName: plants.scientificName,
        nickname: plants.nickname,
        box: plantPhotoBox,
      })
      .from(plantPhotos)
      .innerJoin(plants, eq(plants.id, plantPhotos.plantId))
      .where(eq(plantPhotos.photoId, photo.id))
      .orderBy(plants.createdAt, plants.id);
  }

  /** Returns undefined when a photo with this ID exists. */
  async insertPhoto(
    transaction: Executor,
    values: typeof photos.$inferInsert,
  ): Promise<Photo | undefined> {
    const rows = await transaction.insert(photos).values(values).onConflictDoNothing().returning();
    return rows.at(0);
  }

  async updatePhoto(
    transaction: Executor,
    photo: Photo,
    changes: Partial<typeof photos.$inferInsert>,
  ): Promise<void> {
    await transaction.update(photos).set(changes).where(matchPhoto(photo.userId, photo.id));
  }

  async deletePhoto(transaction: Executor, photo: Photo): Promise<void> {
    await transaction.delete(photos).where(matchPhoto(photo.userId, photo.id));
  }
}
