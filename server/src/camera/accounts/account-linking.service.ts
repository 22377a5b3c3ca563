import { HttpStatus, Injectable } from '@nestjs/common';
import { Clock } from '../../clock/clock.js';
import { addMilliseconds, MINUTE_MS } from '../../clock/durations.js';
import { AppConfig } from '../../config/app-config.js';
import { Database, type Executor } from '../../database/database.js';
import type { CameraAccount, UnclaimedCameraAccount } from '../../database/schema/camera.js';
import type { User } from '../../database/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { getFailure, InvalidNonceError } from '../camera-errors.js';
import type { AccountClaim, CameraConnection, ConnectionRequest } from '../camera.dto.js';
import { CameraLinksService } from '../links/camera-links.service.js';
import { requireRingConfig } from '../ring/require-ring-config.js';
import { RingClient } from '../ring/ring-client.js';
import { isNonceCurrent, isNonceForAccount } from '../ring/ring-signatures.js';
import { CameraAccountsRepository } from './camera-accounts.repository.js';
import { TokenCipher } from './token-cipher.js';
import { UnclaimedAccountsRepository } from './unclaimed-accounts.repository.js';

const UNCLAIMED_LIFETIME_MS = 15 * MINUTE_MS;

/** Ring issues tokens before it is known which user they belong to; a nonce then matches the two. */
@Injectable()
export class AccountLinkingService {
  constructor(
    private readonly config: AppConfig,
    private readonly database: Database,
    private readonly accounts: CameraAccountsRepository,
    private readonly unclaimedAccounts: UnclaimedAccountsRepository,
    private readonly linksService: CameraLinksService,
    private readonly cipher: TokenCipher,
    private readonly ringClient: RingClient,
    private readonly clock: Clock,
  ) {}

  async exchangeCode(code: string): Promise<void> {
    const tokens = await this.ringClient.exchangeCode(code).catch((error: unknown) => {
      if (getFailure(error) !== 'expired') throw error;
      throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_code', 'Ring rejected code');
    });
    const ringAccountId = await this.ringClient.getAccountId(tokens);
    await this.unclaimedAccounts.upsertAccount({
      ringAccountId,
      encryptedTokens: this.cipher.encryptTokens(tokens, ringAccountId),
      createdAt: this.clock.now(),
    });
  }

  async linkAccount(user: User, { nonce, time }: ConnectionRequest): Promise<CameraConnection> {
    const { connectUrl } = requireRingConfig(this.config);
    if (nonce === undefined || time === undefined) return { connectUrl, tokenRef: null };
    const account = await this.claimAccount(user, { nonce, time });
    return { connectUrl, tokenRef: account.id };
  }

  /** Throws `InvalidNonceError` unless `claim` matches an account. Changes nothing. */
  async getUnclaimedAccount(claim: AccountClaim): Promise<UnclaimedCameraAccount> {
    const { hmacKey } = requireRingConfig(this.config);
    if (!isNonceCurrent(claim, this.clock.now())) throw new InvalidNonceError();
    const candidates = await this.unclaimedAccounts.listAccountsCreatedSince(this.getClaimCutoff());
    const account = candidates.find(({ ringAccountId }) =>
      isNonceForAccount(claim, ringAccountId, hmacKey),
    );
    if (!account) throw new InvalidNonceError();
    return account;
  }

  async claimAccount(user: User, claim: AccountClaim): Promise<CameraAccount> {
    const { encryptedTokens, ringAccountId } = await this.getUnclaimedAccount(claim);
    const tokens = this.cipher.decryptTokens(encryptedTokens, ringAccountId);
    await this.ringClient.confirmIntegration(tokens, claim.nonce, maskEmail(user.email));
    return this.database.transaction((transaction) =>
      this.assignAccount(transaction, user.id, ringAccountId),
    );
  }

  disconnectAccount(userId: string): Promise<void> {
    return this.accounts.deleteAccount(this.database, userId);
  }

  deleteExpiredUnclaimedAccounts(): Promise<void> {
    return this.unclaimedAccounts.deleteAccountsCreatedBefore(this.getClaimCutoff());
  }

  private async assignAccount(
    transaction: Executor,
    userId: string,
    ringAccountId: string,
  ): Promise<CameraAccount> {
    const unclaimedAccount = await this.unclaimedAccounts.deleteAccount(transaction, ringAccountId);
    if (!unclaimedAccount) throw new InvalidNonceError();

    // Links are kept only when they belong to the same Ring account.
    const previousAccount = await this.accounts.lockAccount(transaction, userId);
    if (previousAccount && previousAccount.ringAccountId !== ringAccountId) {
      await this.accounts.deleteAccount(transaction, userId);
    }
    // Ring shows its owner one linked user, so an earlier user must lose access.
    await this.accounts.expireRingAccount(transaction, ringAccountId);
    await this.linksService.resumeLinks(transaction, userId);
    return this.accounts.upsertAccount(transaction, {
      userId,
      ringAccountId,
      encryptedTokens: unclaimedAccount.encryptedTokens,
      refreshedAt: unclaimedAccount.createdAt,
      linkedAt: this.clock.now(),
    });
  }

  private getClaimCutoff(): Date {
    return addMilliseconds(this.clock.now(), -UNCLAIMED_LIFETIME_MS);
  }
}

/** gardener@example.com becomes g***@example.com. */
function maskEmail(email: string): string {
  return `${email[0]}***${email.slice(email.lastIndexOf('@'))}`;
}
