import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../../database/database.js';
import {
  cameraAccounts,
  cameraCaptures,
  cameraLinks,
  type CameraLink,
} from '../../database/schema/camera.js';
import { photos } from '../../database/schema/photos.js';

export type AssignedLink = CameraLink & { zoneId: string };

/** Also the join condition of `cameraLinks` and `cameraAccounts`. */
function matchDueLinks(now: Date): SQL | undefined {
  return and(
    eq(cameraAccounts.id, cameraLinks.accountId),
    isNotNull(cameraAccounts.encryptedTokens),
    isNotNull(cameraLinks.zoneId),
    lte(cameraLinks.nextAttemptAt, now),
    or(isNull(cameraLinks.leaseExpiresAt), lte(cameraLinks.leaseExpiresAt, now)),
  );
}

@Injectable()
export class CapturesRepository {
  constructor(private readonly database: Database) {}

  listDueLinks(now: Date): Promise<{ userId: string; linkId: string }[]> {
    return this.database
      .select({ userId: cameraLinks.userId, linkId: cameraLinks.id })
      .from(cameraLinks)
      .innerJoin(cameraAccounts, matchDueLinks(now))
      .orderBy(cameraLinks.nextAttemptAt);
  }

  /** Returns undefined when the link is gone, not due, or leased to another worker. */
  async leaseDueLink(
    linkId: string,
    now: Date,
    leaseExpiresAt: Date,
  ): Promise<AssignedLink | undefined> {
    const rows = await this.database
      .update(cameraLinks)
      .set({ leaseExpiresAt })
      .from(cameraAccounts)
      .where(and(eq(cameraLinks.id, linkId), matchDueLinks(now)))
      .returning(getTableColumns(cameraLinks));
    return rows.find((link): link is AssignedLink => link.zoneId !== null);
  }

  /** Releases the lease. Returns false when the link was deleted or rescheduled during the attempt. */
  async completeAttempt(
    executor: Executor,
    link: CameraLink,
    changes: Partial<CameraLink>,
  ): Promise<boolean> {
    const { rowCount } = await executor
      .update(cameraLinks)
      .set({ ...changes, leaseExpiresAt: null })
      .where(and(eq(cameraLinks.id, link.id), eq(cameraLinks.nextAttemptAt, link.nextAttemptAt)));
    return rowCount === 1;
  }

  /** Returns false when the link already has a capture on `link.captureDate`. */
  async insertCapture(transaction: Executor, link: CameraLink, photoId: string): Promise<boolean> {
    const { rowCount } = await transaction
      .insert(cameraCaptures)
      .values({ linkId: link.id, localDate: link.captureDate, photoId })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  /** The link's latest snapshot in its current zone. */
  async findLatestPhotoId(transaction: Executor, link: AssignedLink): Promise<string | null> {
    const rows = await transaction
      .select({ id: photos.id })
      .from(cameraCaptures)
      .innerJoin(photos, eq(photos.id, cameraCaptures.photoId))
      .where(and(eq(cameraCaptures.linkId, link.id), eq(photos.zoneId, link.zoneId)))
      .orderBy(desc(cameraCaptures.localDate))
      .limit(1);
    return rows.at(0)?.id ?? null;
  }
}
