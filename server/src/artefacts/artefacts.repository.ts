import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { buildKeysetClauses, type PageRequest } from '../database/keyset.js';
import { artefacts, type Artefact } from '../database/schema/artefacts.js';
import type { Zone } from '../database/schema/zones.js';

function matchArtefact(userId: string, artefactId: string): SQL | undefined {
  return and(eq(artefacts.userId, userId), eq(artefacts.id, artefactId));
}

@Injectable()
export class ArtefactsRepository {
  constructor(private readonly database: Database) {}

  async findArtefact(userId: string, artefactId: string): Promise<Artefact | undefined> {
    const rows = await this.database
      .select()
      .from(artefacts)
      .where(matchArtefact(userId, artefactId));
    return rows.at(0);
  }

  listArtefacts(zone: Zone, page: PageRequest): Promise<Artefact[]> {
    const keyset = buildKeysetClauses(
      page,
      { time: artefacts.createdAt, id: artefacts.id },
      'desc',
    );
    return this.database
      .select()
      .from(artefacts)
      .where(and(eq(artefacts.zoneId, zone.id), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  }

  /** Returns undefined when an artefact with this ID exists. */
  async insertArtefact(
    transaction: Executor,
    values: typeof artefacts.$inferInsert,
  ): Promise<Artefact | undefined> {
    const rows = await transaction
      .insert(artefacts)
      .values(values)
      .onConflictDoNothing()
      .returning();
    return rows.at(0);
  }

  async deleteArtefact(transaction: Executor, artefact: Artefact): Promise<void> {
    await transaction.delete(artefacts).where(matchArtefact(artefact.userId, artefact.id));
  }
}
