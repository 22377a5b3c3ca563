import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Box } from '../alignment/similarity-transform.js';
import { Database } from '../database/database.js';
import { photos } from '../database/schema/photos.js';
import { plantPhotoBox, plantPhotos } from '../database/schema/plants.js';

export interface FramePhoto {
  photoId: string;
  date: string;
  brightness: number;
  width: number;
  height: number;
  /** The plant's box, in a plant's timelapse. */
  box?: Box;
}

const FRAME_COLUMNS = {
  photoId: photos.id,
  date: photos.localDate,
  brightness: photos.brightness,
  width: photos.width,
  height: photos.height,
};

@Injectable()
export class FramesRepository {
  constructor(private readonly database: Database) {}

  listZonePhotos(userId: string, zoneId: string): Promise<FramePhoto[]> {
    return this.database
      .select(FRAME_COLUMNS)
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.zoneId, zoneId)))
      .orderBy(photos.takenAt, photos.id);
  }

  listPlantPhotos(userId: string, plantId: string): Promise<FramePhoto[]> {
    return this.database
      .select({ ...FRAME_COLUMNS, box: plantPhotoBox })
      .from(plantPhotos)
      .innerJoin(photos, eq(photos.id, plantPhotos.photoId))
      .where(and(eq(photos.userId, userId), eq(plantPhotos.plantId, plantId)))
      .orderBy(photos.takenAt, photos.id);
  }

  async findFileKey(userId: string, photoId: string): Promise<string | undefined> {
    const rows = await this.database
      .select({ fileKey: photos.fileKey })
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.id, photoId)));
    return rows.at(0)?.fileKey;
  }
}
