import { Injectable } from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { Database, type Executor } from '../../database/database.js';
import { ringWebhookRequests } from '../../database/schema/camera.js';

@Injectable()
export class RingWebhooksRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when `requestId` is already recorded. */
  async insertRequest(
    transaction: Executor,
    requestId: string,
    receivedAt: Date,
  ): Promise<boolean> {
    const { rowCount } = await transaction
      .insert(ringWebhookRequests)
      .values({ requestId, receivedAt })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  async deleteRequestsReceivedBefore(cutoff: Date): Promise<void> {
    await this.database
      .delete(ringWebhookRequests)
      .where(lt(ringWebhookRequests.receivedAt, cutoff));
  }
}
