import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, gt, inArray, isNull, lt, or } from 'drizzle-orm';
import type { Box, Size } from '../alignment/similarity-transform.js';
import { Database } from '../database/database.js';
import { photoAlignments } from '../database/schema/alignments.js';
import { photos, type Photo } from '../database/schema/photos.js';
import { plantPhotoBox, plantPhotos, plants } from '../database/schema/plants.js';

export interface SourceTag {
  plantId: string;
  photoId: string;
  photoSize: Size;
  box: Box;
}

@Injectable()
export class SnapshotTrackingRepository {
  constructor(private readonly database: Database) {}

  async findSnapshot(userId: string, photoId: string): Promise<Photo | undefined> {
    const rows = await this.database
      .select()
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.id, photoId)));
    return rows.at(0);
  }

  /**
   * One tag for each active plant of the zone, from the earlier snapshots of the same viewpoint.
   * The newest box that the user drew comes first, because a carried one may have been clipped.
   */
  listSourceTags(snapshot: Photo): Promise<SourceTag[]> {
    const viewpoint = this.database
      .select({ id: photoAlignments.viewpointId })
      .from(photoAlignments)
      .where(eq(photoAlignments.photoId, snapshot.id));
    return this.database
      .selectDistinctOn([plants.id], {
        plantId: plants.id,
        photoId: photos.id,
        photoSize: { width: photos.width, height: photos.height },
        box: plantPhotoBox,
      })
      .from(plants)
      .innerJoin(plantPhotos, eq(plantPhotos.plantId, plants.id))
      .innerJoin(photos, eq(photos.id, plantPhotos.photoId))
      .innerJoin(photoAlignments, eq(photoAlignments.photoId, photos.id))
      .where(
        and(
          eq(plants.zoneId, snapshot.zoneId),
          eq(plants.status, 'active'),
          eq(photos.source, 'camera'),
          lt(plantPhotos.takenAt, snapshot.takenAt),
          or(isNull(plants.untaggedSnapshotAt), gt(plantPhotos.takenAt, plants.untaggedSnapshotAt)),
          inArray(photoAlignments.viewpointId, viewpoint),
        ),
      )
      .orderBy(plants.id, asc(plantPhotos.isCarried), desc(plantPhotos.takenAt));
  }
}
