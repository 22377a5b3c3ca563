import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { Database, type Executor } from '../../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../../database/keyset.js';
import {
  cameraAccounts,
  cameraCaptures,
  cameraLinks,
  type CameraLink,
} from '../../database/schema/camera.js';
import { zones } from '../../database/schema/zones.js';

export type NewCameraLink = typeof cameraLinks.$inferInsert;

export interface CameraLinkSummary extends CameraLink {
  isExpired: boolean;
  zoneName: string | null;
  lastPhotoId: string | null;
}

@Injectable()
export class CameraLinksRepository {
  constructor(private readonly database: Database) {}

  /** Unpaginated: a user has at most one link for each camera. */
  listLinks(executor: Executor, userId: string): Promise<CameraLink[]> {
    return executor.select().from(cameraLinks).where(eq(cameraLinks.userId, userId));
  }

  listSummaries(
    userId: string,
    query: PageRequest & { linkId?: string },
  ): Promise<CameraLinkSummary[]> {
    const keyset = buildKeysetClauses(
      query,
      { time: cameraLinks.createdAt, id: cameraLinks.id },
      'asc',
    );
    const lastPhotoId = this.database
      .select({ photoId: cameraCaptures.photoId })
      .from(cameraCaptures)
      .where(and(eq(cameraCaptures.linkId, cameraLinks.id), isNotNull(cameraCaptures.photoId)))
      .orderBy(desc(cameraCaptures.localDate))
      .limit(1);
    return this.database
      .select({
        ...getTableColumns(cameraLinks),
        isExpired: sql<boolean>`${isNull(cameraAccounts.encryptedTokens)}`,
        zoneName: zones.name,
        lastPhotoId: sql<string | null>`${lastPhotoId}`,
      })
      .from(cameraLinks)
      .innerJoin(cameraAccounts, eq(cameraAccounts.id, cameraLinks.accountId))
      .leftJoin(zones, eq(zones.id, cameraLinks.zoneId))
      .where(
        and(
          eq(cameraLinks.userId, userId),
          query.linkId ? eq(cameraLinks.id, query.linkId) : undefined,
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }

  /** Does nothing when `values.id` is another user's link. */
  async upsertLink(transaction: Executor, values: NewCameraLink): Promise<void> {
    await transaction
      .insert(cameraLinks)
      .values(values)
      .onConflictDoUpdate({
        target: cameraLinks.id,
        set: values,
        setWhere: eq(cameraLinks.userId, values.userId),
      });
  }

  async updateLink(
    transaction: Executor,
    link: CameraLink,
    changes: Partial<CameraLink>,
  ): Promise<void> {
    await transaction.update(cameraLinks).set(changes).where(eq(cameraLinks.id, link.id));
  }

  async markDeviceRemoved(
    transaction: Executor,
    ringAccountId: string,
    deviceId: string,
  ): Promise<void> {
    const accountIds = transaction
      .select({ id: cameraAccounts.id })
      .from(cameraAccounts)
      .where(eq(cameraAccounts.ringAccountId, ringAccountId));
    await transaction
      .update(cameraLinks)
      .set({ status: 'error', lastFailure: 'removed' })
      .where(and(inArray(cameraLinks.accountId, accountIds), eq(cameraLinks.deviceId, deviceId)));
  }

  async deleteLink(transaction: Executor, link: CameraLink): Promise<void> {
    await transaction.delete(cameraLinks).where(eq(cameraLinks.id, link.id));
  }
}
