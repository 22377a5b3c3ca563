import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../clock/durations.js';
import { Database } from '../database/database.js';
import {
  checkPushReceiptsJob,
  sendPushJob,
  type PushContent,
  type ReceiptCheck,
} from '../jobs/definitions/care.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { PushTokensRepository } from './push-tokens.repository.js';

const DELIVERY_OPTIONS: Omit<ExpoPushMessage, 'to'> = {
  // The app creates this Android channel.
  channelId: 'alerts',
  sound: 'default',
  // At normal priority, Android holds a message until the phone wakes.
  priority: 'high',
  ttl: DAY_MS / SECOND_MS,
};

// Expo advises reading receipts after 15 minutes, and keeps them for 24 hours.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

/** Delivers pushes through Expo's service, and deletes the tokens that it reports as unregistered. */
@Injectable()
export class PushSender implements OnModuleInit {
  private readonly logger = new Logger(PushSender.name);

  constructor(
    private readonly expo: Expo,
    private readonly database: Database,
    private readonly repository: PushTokensRepository,
    private readonly jobQueue: JobQueue,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(sendPushJob, ({ userId, content }) =>
      this.sendPush(userId, content),
    );
    this.jobRegistry.registerHandler(checkPushReceiptsJob, (check) => this.checkReceipts(check));
  }

  private async sendPush(userId: string, content: PushContent): Promise<void> {
    const tokens = await this.repository.listEnabledTokens(userId);
    for (const tokenChunk of chunk(tokens, Expo.pushNotificationChunkSizeLimit)) {
      await this.sendChunk(userId, tokenChunk, content);
    }
  }

  private async sendChunk(userId: string, tokens: string[], content: PushContent): Promise<void> {
    const results = await this.expo.sendPushNotificationsAsync(
      tokens.map((token) => ({ to: token, ...content, ...DELIVERY_OPTIONS })),
    );
    const tickets: ReceiptCheck['tickets'] = [];
    for (const [index, result] of results.entries()) {
      if (result.status === 'ok') tickets.push({ id: result.id, token: tokens[index] });
      else await this.handleFailure(tokens[index], result);
    }
    const expiresAt = addMilliseconds(this.clock.now(), RECEIPT_LIFETIME_MS).toISOString();
    await this.enqueueReceiptCheck({ userId, tickets, expiresAt });
  }

  private async checkReceipts(check: ReceiptCheck): Promise<void> {
    const receipts = await this.expo.getPushNotificationReceiptsAsync(
      check.tickets.map(({ id }) => id),
    );
    for (const { id, token } of check.tickets) {
      const receipt = receipts[id];
      if (receipt?.status === 'error') await this.handleFailure(token, receipt);
    }
    const pendingTickets = check.tickets.filter(({ id }) => !(id in receipts));
    await this.enqueueReceiptCheck({ ...check, tickets: pendingTickets });
  }

  private async enqueueReceiptCheck(check: ReceiptCheck): Promise<void> {
    const runAt = addMilliseconds(this.clock.now(), RECEIPT_DELAY_MS);
    if (check.tickets.length === 0 || runAt > new Date(check.expiresAt)) return;
    await this.jobQueue.enqueueJob(this.database, checkPushReceiptsJob, check, runAt);
  }

  private async handleFailure(token: string, { details }: ExpoPushErrorReceipt): Promise<void> {
    if (details?.error === 'DeviceNotRegistered') {
      await this.repository.deleteToken(token);
    } else {
      // Expo's own message contains the token, so only the code is logged.
      this.logger.warn(`push delivery failed with error ${details?.error ?? 'unknown'}`);
    }
  }
}
