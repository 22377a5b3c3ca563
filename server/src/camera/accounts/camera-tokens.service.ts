import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Clock } from '../../clock/clock.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock/durations.js';
import { Database, type Executor } from '../../database/database.js';
import type { CameraAccount } from '../../database/schema/camera.js';
import { refreshCameraTokensJob } from '../../jobs/definitions/camera.jobs.js';
import { JobQueue } from '../../jobs/job-queue.js';
import { CameraError, CameraNotConnectedError, getFailure } from '../camera-errors.js';
import { RingClient, type RingTokens } from '../ring/ring-client.js';
import { CameraAccountsRepository } from './camera-accounts.repository.js';
import { TokenCipher } from './token-cipher.js';

const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;
/** An unused refresh token expires after about 30 days. */
const REFRESH_INTERVAL_MS = DAY_MS;
/** A rotation holds a database connection, so a slow Ring could otherwise exhaust the pool. */
const MAX_CONCURRENT_ROTATIONS = 6;

type ActiveAccount = CameraAccount & { encryptedTokens: string };

@Injectable()
export class CameraTokensService {
  private readonly limitRotations = pLimit(MAX_CONCURRENT_ROTATIONS);

  constructor(
    private readonly database: Database,
    private readonly repository: CameraAccountsRepository,
    private readonly cipher: TokenCipher,
    private readonly ringClient: RingClient,
    private readonly jobQueue: JobQueue,
    private readonly clock: Clock,
  ) {}

  /** After a 401, refreshes the tokens and repeats `request` once. A second 401 expires the account. */
  async callWithTokens<Result>(
    userId: string,
    request: (tokens: RingTokens, account: CameraAccount) => Promise<Result>,
  ): Promise<Result> {
    const account = await this.getUsableAccount(userId);
    try {
      return await request(this.readTokens(account), account);
    } catch (error) {
      if (getFailure(error) !== 'expired') throw error;
    }

    const refreshedAccount = requireActiveAccount(await this.rotateTokens(account));
    try {
      return await request(this.readTokens(refreshedAccount), refreshedAccount);
    } catch (error) {
      if (getFailure(error) === 'expired') {
        await this.repository.replaceTokens(this.database, refreshedAccount, {
          encryptedTokens: null,
        });
      }
      throw error;
    }
  }

  async enqueueDueRefreshes(): Promise<void> {
    for (const payload of await this.repository.listAccountsRefreshedBefore(
      this.getRefreshCutoff(),
    )) {
      await this.jobQueue.enqueueJob(this.database, refreshCameraTokensJob, payload);
    }
  }

  async refreshTokensIfDue(userId: string): Promise<void> {
    const account = await this.repository.findAccount(userId);
    if (isActiveAccount(account) && account.refreshedAt <= this.getRefreshCutoff()) {
      await this.rotateTokens(account);
    }
  }

  private async getUsableAccount(userId: string): Promise<ActiveAccount> {
    const account = requireActiveAccount(await this.repository.findAccount(userId));
    const remainingMs =
      this.readTokens(account).accessTokenExpiresAtMs - this.clock.now().getTime();
    if (remainingMs > EXPIRY_MARGIN_MS) return account;
    return requireActiveAccount(await this.rotateTokens(account));
  }

  /** Commits the new tokens before any request uses them. Returns the account as it is afterwards. */
  private rotateTokens(staleAccount: ActiveAccount): Promise<CameraAccount | undefined> {
    return this.limitRotations(() =>
      this.database.transaction((transaction) => this.rotateUnderLock(transaction, staleAccount)),
    );
  }

  /** Refresh tokens are single-use, so two processes must not send the same one. */
  private async rotateUnderLock(
    transaction: Executor,
    staleAccount: ActiveAccount,
  ): Promise<CameraAccount | undefined> {
    const account = await this.repository.lockAccount(transaction, staleAccount.userId);
    // Another request rotated or removed the tokens first.
    if (account?.encryptedTokens !== staleAccount.encryptedTokens) return account;

    const changes = {
      encryptedTokens: await this.requestEncryptedTokens(staleAccount),
      refreshedAt: this.clock.now(),
    };
    await this.repository.replaceTokens(transaction, staleAccount, changes);
    return { ...account, ...changes };
  }

  /** Returns null when Ring rejects the refresh token. */
  private async requestEncryptedTokens(account: ActiveAccount): Promise<string | null> {
    try {
      const tokens = await this.ringClient.refreshTokens(this.readTokens(account));
      return this.cipher.encryptTokens(tokens, account.ringAccountId);
    } catch (error) {
      if (getFailure(error) === 'expired') return null;
      throw error;
    }
  }

  private readTokens(account: ActiveAccount): RingTokens {
    return this.cipher.decryptTokens(account.encryptedTokens, account.ringAccountId);
  }

  private getRefreshCutoff(): Date {
    return addMilliseconds(this.clock.now(), -REFRESH_INTERVAL_MS);
  }
}

function isActiveAccount(account: CameraAccount | undefined): account is ActiveAccount {
  return Boolean(account?.encryptedTokens);
}

function requireActiveAccount(account: CameraAccount | undefined): ActiveAccount {
  if (!account) throw new CameraNotConnectedError();
  if (!isActiveAccount(account)) {
    throw new CameraError('expired', 'Ring tokens have expired or were revoked');
  }
  return account;
}
