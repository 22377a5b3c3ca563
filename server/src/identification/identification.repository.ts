import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../database/keyset.js';
import { identifications, type Identification } from '../database/schema/identifications.js';
import type { Photo } from '../database/schema/photos.js';

function matchIdentification(userId: string, identificationId: string): SQL | undefined {
  return and(eq(identifications.userId, userId), eq(identifications.id, identificationId));
}

@Injectable()
export class IdentificationRepository {
  constructor(private readonly database: Database) {}

  async findIdentification(
    userId: string,
    identificationId: string,
  ): Promise<Identification | undefined> {
    const rows = await this.database
      .select()
      .from(identifications)
      .where(matchIdentification(userId, identificationId));
    return rows.at(0);
  }

  listIdentifications(photo: Photo, page: PageRequest): Promise<Identification[]> {
    const keyset = buildKeysetClauses(
      page,
      { time: identifications.createdAt, id: identifications.id },
      'desc',
    );
    return this.database
      .select()
      .from(identifications)
      .where(and(eq(identifications.photoId, photo.id), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }

  /** Returns undefined when an identification with this ID exists. */
  async insertIdentification(
    values: typeof identifications.$inferInsert,
  ): Promise<Identification | undefined> {
    const rows = await this.database
      .insert(identifications)
      .values(values)
      .onConflictDoNothing()
      .returning();
    return rows.at(0);
  }

  async updateIdentification(
    { userId, id }: Identification,
    changes: Partial<Identification>,
  ): Promise<void> {
    await this.database.update(identifications).set(changes).where(matchIdentification(userId, id));
  }
}
