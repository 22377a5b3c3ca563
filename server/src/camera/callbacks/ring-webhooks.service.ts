import { Injectable } from '@nestjs/common';
import { Clock } from '../../clock/clock.js';
import { addMilliseconds, DAY_MS } from '../../clock/durations.js';
import { Database, type Executor } from '../../database/database.js';
import { CameraAccountsRepository } from '../accounts/camera-accounts.repository.js';
import { UnclaimedAccountsRepository } from '../accounts/unclaimed-accounts.repository.js';
import { CameraLinksRepository } from '../links/camera-links.repository.js';
import type { WebhookEvent } from './ring-callbacks.dto.js';
import { RingWebhooksRepository } from './ring-webhooks.repository.js';

const REQUEST_ID_RETENTION_MS = 30 * DAY_MS;

@Injectable()
export class RingWebhooksService {
  constructor(
    private readonly database: Database,
    private readonly repository: RingWebhooksRepository,
    private readonly accounts: CameraAccountsRepository,
    private readonly unclaimedAccounts: UnclaimedAccountsRepository,
    private readonly links: CameraLinksRepository,
    private readonly clock: Clock,
  ) {}

  /** Ignores other events, such as motion. Links are kept, so that reconnecting restores them. */
  async handleEvent({ meta, data }: WebhookEvent): Promise<void> {
    const deviceId = data.attributes?.source;
    if (data.type === 'app_integration_removed') {
      await this.applyOnce(meta.request_id, async (transaction) => {
        await this.unclaimedAccounts.deleteAccount(transaction, meta.account_id);
        await this.accounts.expireRingAccount(transaction, meta.account_id);
      });
    } else if (data.type === 'device_removed' && deviceId) {
      await this.applyOnce(meta.request_id, (transaction) =>
        this.links.markDeviceRemoved(transaction, meta.account_id, deviceId),
      );
    }
  }

  deleteExpiredRequestIds(): Promise<void> {
    const cutoff = addMilliseconds(this.clock.now(), -REQUEST_ID_RETENTION_MS);
    return this.repository.deleteRequestsReceivedBefore(cutoff);
  }

  private async applyOnce(
    requestId: string,
    applyEvent: (transaction: Executor) => Promise<void>,
  ): Promise<void> {
    await this.database.transaction(async (transaction) => {
      if (await this.repository.insertRequest(transaction, requestId, this.clock.now())) {
        await applyEvent(transaction);
      }
    });
  }
}
