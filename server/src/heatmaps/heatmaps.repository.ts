import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, isNull, notInArray, sql } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { photoAlignments, photoAlignmentSelection } from '../database/schema/alignments.js';
import { brightnessGrids, heatmaps, type Heatmap } from '../database/schema/heatmaps.js';
import { photos, type Photo } from '../database/schema/photos.js';
import { zones, type Zone } from '../database/schema/zones.js';
import type { MeasuredPhoto } from './sample-selection.js';

export interface HeatmapWithBackground extends Heatmap {
  backgroundPhoto: Pick<Photo, 'id' | 'width' | 'height'>;
}

@Injectable()
export class HeatmapsRepository {
  constructor(private readonly database: Database) {}

  listHeatmaps(zone: Zone): Promise<HeatmapWithBackground[]> {
    return this.database
      .select({
        ...getTableColumns(heatmaps),
        backgroundPhoto: { id: photos.id, width: photos.width, height: photos.height },
      })
      .from(heatmaps)
      .innerJoin(photos, eq(photos.id, heatmaps.backgroundPhotoId))
      .where(eq(heatmaps.zoneId, zone.id))
      .orderBy(heatmaps.season);
  }

  listUnmeasuredPhotos(zoneId: string): Promise<Pick<Photo, 'id' | 'thumbnailKey'>[]> {
    return this.database
      .select({ id: photos.id, thumbnailKey: photos.thumbnailKey })
      .from(photos)
      .leftJoin(brightnessGrids, eq(brightnessGrids.photoId, photos.id))
      .where(and(eq(photos.zoneId, zoneId), isNull(brightnessGrids.photoId)));
  }

  async insertBrightnessGrid(
    transaction: Executor,
    photoId: string,
    luma: Uint8Array,
  ): Promise<void> {
    await transaction.insert(brightnessGrids).values({ photoId, luma }).onConflictDoNothing();
  }

  /** Keeps the photos from deletion. Returns false when one is already gone. */
  async lockPhotos(transaction: Executor, photoIds: string[]): Promise<boolean> {
    const rows = await transaction
      .select({ id: photos.id })
      .from(photos)
      .where(inArray(photos.id, photoIds))
      .for('key share');
    return rows.length === new Set(photoIds).size;
  }

  /** Excludes another recomputation and the zone's deletion, but neither uploads nor edits. */
  async lockZone(transaction: Executor, zoneId: string): Promise<Zone | undefined> {
    const lockName = `heatmaps/${zoneId}`;
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
    const rows = await transaction
      .select()
      .from(zones)
      .where(eq(zones.id, zoneId))
      .for('key share');
    return rows.at(0);
  }

  listMeasuredPhotos(transaction: Executor, zone: Zone): Promise<MeasuredPhoto[]> {
    const { id, takenAt, utcOffsetMinutes, source, brightness, width, height } = photos;
    const photoColumns = { id, takenAt, utcOffsetMinutes, source, brightness, width, height };
    return transaction
      .select({ ...photoColumns, alignment: photoAlignmentSelection, luma: brightnessGrids.luma })
      .from(photos)
      .innerJoin(photoAlignments, eq(photoAlignments.photoId, id))
      .innerJoin(brightnessGrids, eq(brightnessGrids.photoId, id))
      .where(eq(photos.zoneId, zone.id))
      .orderBy(takenAt, id);
  }

  async replaceHeatmaps(
    transaction: Executor,
    zone: Zone,
    rows: Omit<Heatmap, 'id' | 'zoneId'>[],
  ): Promise<void> {
    const seasons = rows.map((row) => row.season);
    await transaction
      .delete(heatmaps)
      .where(and(eq(heatmaps.zoneId, zone.id), notInArray(heatmaps.season, seasons)));
    for (const row of rows) {
      await transaction
        .insert(heatmaps)
        .values({ ...row, zoneId: zone.id })
        .onConflictDoUpdate({ target: [heatmaps.zoneId, heatmaps.season], set: row });
    }
  }
}
