import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { plants } from '../database/schema/plants.js';
import { users } from '../database/schema/users.js';
import { zones } from '../database/schema/zones.js';

/** Bounds the memory, the statement size and the lock time of a refresh. */
export const PLANT_BATCH_SIZE = 200;

/** All of a user's plants, or those of one zone, or one plant. */
export interface PlantScope {
  userId: string;
  zoneId?: string;
  plantId?: string;
}

/** A plant's row lock serializes every change to its scores, alerts and tasks. */
@Injectable()
export class PlantLocksRepository {
  /** Locks up to `PLANT_BATCH_SIZE` plants in ID order, and returns their IDs. */
  async lockPlants(
    transaction: Executor,
    { userId, zoneId, plantId }: PlantScope,
    afterPlantId?: string,
  ): Promise<string[]> {
    // Deleting an account or a zone locks the parent and then its plants; the same order here
    // prevents a deadlock.
    await transaction
      .select({ id: zones.id })
      .from(users)
      .innerJoin(zones, eq(zones.userId, users.id))
      .where(eq(users.id, userId))
      .for('key share');
    const rows = await transaction
      .select({ id: plants.id })
      .from(plants)
      .where(
        and(
          eq(plants.userId, userId),
          zoneId ? eq(plants.zoneId, zoneId) : undefined,
          plantId ? eq(plants.id, plantId) : undefined,
          afterPlantId ? gt(plants.id, afterPlantId) : undefined,
        ),
      )
      .orderBy(plants.id)
      .limit(PLANT_BATCH_SIZE)
      .for('no key update');
    return rows.map(({ id }) => id);
  }
}
