import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Box } from '../alignment/similarity-transform.js';
import { Database, type Executor } from '../database/database.js';
import { photoAlignments, photoAlignmentSelection } from '../database/schema/alignments.js';
import { heatmaps, type Heatmap } from '../database/schema/heatmaps.js';
import { photos } from '../database/schema/photos.js';
import { effectiveNeeds, plantNameColumn, plantPhotos, plants } from '../database/schema/plants.js';
import { species } from '../database/schema/species.js';
import { zones, type Zone } from '../database/schema/zones.js';
import type { LightCategory } from './light-category.js';
import type { AlignedPhoto } from './photo-projection.js';
import type { LightPreference } from './plant-light.js';

/** A plant, paired with one heatmap of its zone. */
export interface PlantPosition
  extends LightPreference, Pick<Heatmap, 'season' | 'sunHours' | 'roughEstimateReason'> {
  id: string;
  name: string;
  lightNeed: LightCategory | null;
  latitude: number | null;
  background: AlignedPhoto;
  /** The plant's latest tag in a photo of the heatmap's viewpoint. */
  tag: (AlignedPhoto & { box: Box }) | null;
}

const ALIGNED_PHOTO_FIELDS = sql`
  'width', ${photos.width}, 'height', ${photos.height}, 'alignment', ${photoAlignmentSelection}`;

const BOX_FIELD = sql`'box', json_build_object(
  'x', ${plantPhotos.boxX}, 'y', ${plantPhotos.boxY},
  'width', ${plantPhotos.boxW}, 'height', ${plantPhotos.boxH})`;

@Injectable()
export class PlantPositionsRepository {
  constructor(private readonly database: Database) {}

  listZonePositions(zone: Zone): Promise<PlantPosition[]> {
    return this.selectPositions(
      this.database,
      and(eq(plants.zoneId, zone.id), ne(plants.status, 'archived')),
    );
  }

  /** Leaves out the heatmaps that are rough estimates. */
  listReliablePositions(executor: Executor, plantIds: string[]): Promise<PlantPosition[]> {
    return this.selectPositions(
      executor,
      and(inArray(plants.id, plantIds), isNull(heatmaps.roughEstimateReason)),
    );
  }

  private selectPositions(executor: Executor, filter: SQL | undefined): Promise<PlantPosition[]> {
    const background = executor
      .select({
        viewpointId: photoAlignments.viewpointId,
        photo: sql<AlignedPhoto>`json_build_object(${ALIGNED_PHOTO_FIELDS})`.as('photo'),
      })
      .from(photos)
      .innerJoin(photoAlignments, eq(photoAlignments.photoId, photos.id))
      .where(eq(photos.id, heatmaps.backgroundPhotoId))
      .as('background');
    const latestTag = executor
      .select({
        tag: sql<PlantPosition['tag']>`json_build_object(${ALIGNED_PHOTO_FIELDS}, ${BOX_FIELD})`.as(
          'tag',
        ),
      })
      .from(plantPhotos)
      .innerJoin(photos, eq(photos.id, plantPhotos.photoId))
      .innerJoin(photoAlignments, eq(photoAlignments.photoId, photos.id))
      .where(
        and(
          eq(plantPhotos.plantId, plants.id),
          // The subquery hides the viewpoint index from the planner, which would otherwise read all
          // of the viewpoint's photos for each plant instead of starting at its newest tag.
          sql`(select ${eq(photoAlignments.viewpointId, background.viewpointId)})`,
        ),
      )
      .orderBy(desc(plantPhotos.takenAt), desc(plantPhotos.photoId))
      .limit(1)
      .as('latest_tag');
    return executor
      .select({
        id: plants.id,
        name: plantNameColumn,
        lightNeed: effectiveNeeds.lightNeed,
        lightOverride: plants.lightNeed,
        toleratedLight: species.toleratedLight,
        latitude: zones.lat,
        season: heatmaps.season,
        sunHours: heatmaps.sunHours,
        roughEstimateReason: heatmaps.roughEstimateReason,
        background: background.photo,
        tag: latestTag.tag,
      })
      .from(plants)
      .innerJoin(zones, eq(zones.id, plants.zoneId))
      .innerJoin(heatmaps, eq(heatmaps.zoneId, plants.zoneId))
      .leftJoin(species, eq(species.id, plants.speciesId))
      .crossJoinLateral(background)
      .leftJoinLateral(latestTag, sql`true`)
      .where(filter)
      .orderBy(plants.createdAt, plants.id);
  }
}
