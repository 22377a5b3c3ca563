import { HttpStatus, Injectable } from '@nestjs/common';
import { hash, randomInt } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, MINUTE_MS } from '../clock/durations.js';
import { ApiError } from '../http/api-error.js';
import { Mailer } from '../mail/mailer.js';
import { getClientNetwork } from '../rate-limits/client-network.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import type { Identity } from '../users/users.service.js';
import type { Authenticator, Credentials } from './authenticator.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const CODES_PER_ADDRESS: RateLimit = { name: 'sign-in-codes-per-address', maxPerHour: 5 };
const CODES_PER_CLIENT: RateLimit = { name: 'sign-in-codes-per-client', maxPerHour: 30 };
const ATTEMPTS_PER_CLIENT: RateLimit = { name: 'sign-in-attempts-per-client', maxPerHour: 100 };

@Injectable()
export class SignInCodesService implements Authenticator {
  constructor(
    private readonly repository: SignInCodesRepository,
    private readonly mailer: Mailer,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  /** Behaves the same whether or not `email` has an account. */
  async sendCode(email: string, clientAddress: string): Promise<void> {
    await this.rateLimiter.consumeRequest(CODES_PER_CLIENT, getClientNetwork(clientAddress));
    await this.rateLimiter.consumeRequest(CODES_PER_ADDRESS, email);
    const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
    await this.repository.replaceCode({
      emailHash: hash('sha256', email),
      codeHash: hashCode(email, code),
      attemptCount: 0,
      expiresAt: addMilliseconds(this.clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    await this.mailer.sendMail({
      to: email,
      subject: `${code} is your Yardlapse sign-in code`,
      text:
        `Your Yardlapse sign-in code is ${code}.\n\n` +
        `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. ` +
        `If you didn't ask for it, you can ignore this email.\n`,
    });
  }

  async verifyCredentials({ email, code }: Credentials, clientAddress: string): Promise<Identity> {
    if (!email || !code) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'credentials_required',
        'email and code are required',
      );
    }
    await this.rateLimiter.consumeRequest(ATTEMPTS_PER_CLIENT, getClientNetwork(clientAddress));
    const emailHash = hash('sha256', email);
    const stored = await this.repository.countAttempt(emailHash);
    if (
      !stored ||
      stored.expiresAt <= this.clock.now() ||
      stored.attemptCount > MAX_ATTEMPT_COUNT
    ) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'code_expired',
        'email has no usable code; request another',
      );
    }
    if (!(await this.repository.deleteMatchingCode(emailHash, hashCode(email, code)))) {
      throw new ApiError(HttpStatus.UNAUTHORIZED, 'code_incorrect', 'code does not match');
    }
    return { authSubject: `email:${email}`, email };
  }

  deleteExpiredCodes(): Promise<void> {
    return this.repository.deleteExpiredCodes(this.clock.now());
  }
}

function hashCode(email: string, code: string): string {
  return hash('sha256', `${email}:${code}`);
}
