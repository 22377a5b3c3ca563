import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../database/keyset.js';
import { alerts } from '../database/schema/alerts.js';
import { artefacts } from '../database/schema/artefacts.js';
import { photos } from '../database/schema/photos.js';
import { plantPhotos, plants } from '../database/schema/plants.js';
import { zones, type Zone } from '../database/schema/zones.js';
import type { DeletionImpact } from './zones.dto.js';

export interface ZoneSummary extends Zone {
  plantCount: number;
  openAlertCount: number;
  latestPhotoDate: string | null;
}

function matchZone(userId: string, zoneId: string): SQL | undefined {
  return and(eq(zones.userId, userId), eq(zones.id, zoneId));
}

@Injectable()
export class ZonesRepository {
  constructor(private readonly database: Database) {}

  async findZone(userId: string, zoneId: string): Promise<Zone | undefined> {
    const rows = await this.database.select().from(zones).where(matchZone(userId, zoneId));
    return rows.at(0);
  }

  async findSummary(userId: string, zoneId: string): Promise<ZoneSummary | undefined> {
    const rows = await this.selectSummaries(matchZone(userId, zoneId), { limit: 1 });
    return rows.at(0);
  }

  listSummaries(userId: string, page: PageRequest): Promise<ZoneSummary[]> {
    return this.selectSummaries(eq(zones.userId, userId), page);
  }

  async containsPhoto(zone: Zone, photoId: string): Promise<boolean> {
    const matchCount = await this.database.$count(
      photos,
      and(eq(photos.id, photoId), eq(photos.zoneId, zone.id)),
    );
    return matchCount > 0;
  }

  async countDependents(zone: Zone): Promise<DeletionImpact> {
    return {
      photoCount: await this.database.$count(photos, eq(photos.zoneId, zone.id)),
      plantCount: await this.database.$count(plants, eq(plants.zoneId, zone.id)),
      artefactCount: await this.database.$count(artefacts, eq(artefacts.zoneId, zone.id)),
      movedPlantCount: (await this.listMovedPlantIds(this.database, zone)).length,
    };
  }

  /** Plants of other zones that are tagged in this zone's photos. */
  async listMovedPlantIds(executor: Executor, zone: Zone): Promise<string[]> {
    const rows = await executor
      .selectDistinct({ id: plants.id })
      .from(plants)
      .innerJoin(plantPhotos, eq(plantPhotos.plantId, plants.id))
      .innerJoin(photos, eq(photos.id, plantPhotos.photoId))
      .where(and(ne(plants.zoneId, zone.id), eq(photos.zoneId, zone.id)));
    return rows.map((row) => row.id);
  }

  async insertZone(values: typeof zones.$inferInsert): Promise<void> {
    await this.database.insert(zones).values(values).onConflictDoNothing();
  }

  async updateZone(transaction: Executor, zone: Zone, changes: Partial<Zone>): Promise<void> {
    await transaction.update(zones).set(changes).where(matchZone(zone.userId, zone.id));
  }

  async deleteZone(transaction: Executor, zone: Zone): Promise<void> {
    await transaction.delete(zones).where(matchZone(zone.userId, zone.id));
  }

  private selectSummaries(filter: SQL | undefined, page: PageRequest): Promise<ZoneSummary[]> {
    const keyset = buildKeysetClauses(page, { time: zones.createdAt, id: zones.id }, 'asc');
    const latestPhoto = this.database
      .select({ id: photos.id, localDate: photos.localDate })
      .from(photos)
      .where(eq(photos.zoneId, zones.id))
      .orderBy(desc(photos.takenAt), desc(photos.id))
      .limit(1)
      .as('latest_photo');
    return this.database
      .select({
        ...getTableColumns(zones),
        coverPhotoId: sql<string | null>`coalesce(${zones.coverPhotoId}, ${latestPhoto.id})`,
        latestPhotoDate: latestPhoto.localDate,
        plantCount: this.database.$count(
          plants,
          and(eq(plants.zoneId, zones.id), ne(plants.status, 'archived')),
        ),
        openAlertCount: this.database.$count(
          sql`${alerts} join ${plants} on ${plants.id} = ${alerts.plantId}`,
          and(eq(plants.zoneId, zones.id), eq(alerts.state, 'open')),
        ),
      })
      .from(zones)
      .leftJoinLateral(latestPhoto, sql`true`)
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }
}
