import express, { type RequestHandler } from 'express';
import { createHmac, hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { RING_CALLBACK_PATHS } from '../../src/camera/callbacks/ring-callbacks.dto.js';
import type { AccountClaim } from '../../src/camera/camera.dto.js';
import { Clock } from '../../src/clock/clock.js';
import { SECOND_MS } from '../../src/clock/durations.js';
import type { Environment } from '../../src/config/parse-settings.js';
import { createAccountRouter } from './account-router.js';
import { createMediaRouter } from './media-router.js';
import { renderMockFrame } from './mock-frames.js';
import { MockRingAccount } from './mock-ring-account.js';
import { MOCK_CLIENT, sendError, type MockRingState } from './mock-ring-state.js';
import { createBearerGuard, createOauthRouter, requireClientHeaders } from './oauth-router.js';

export const RING_MAX_REQUESTS_PER_SECOND = 100;

export interface MockWebhook {
  type: string;
  deviceId?: string;
  requestId?: string;
  hmacKey?: string;
}

/** Ring's Partner API on a free loopback port. `serverUrl` parameters are Yardlapse's address. */
export class MockRingServer {
  /** Each one replaces the mock's own handling of one request, in order, unless it calls `next`. */
  readonly queuedHandlers: RequestHandler[] = [];
  /** Counts OAuth and API requests, not pre-signed downloads. */
  requestCount = 0;
  peakRequestsPerSecond = 0;
  private recentRequestTimes: number[] = [];
  private readonly state: MockRingState;
  private readonly server: Server;

  constructor(options: Partial<Pick<MockRingState, 'clock' | 'renderFrame'>> = {}) {
    this.state = {
      clock: new Clock(),
      accounts: new Map(),
      renderFrame: renderMockFrame,
      ...options,
    };
    const app = express()
      .disable('etag')
      .use(['/oauth', '/v1'], this.createRateLimiter(), requireClientHeaders)
      .use((request, response, next) => {
        const handler = this.queuedHandlers.shift();
        return handler ? handler(request, response, next) : next();
      })
      .use('/oauth', createOauthRouter(this.state))
      .use('/v1', createBearerGuard(this.state), express.json(), createAccountRouter())
      .use(createMediaRouter(this.state));
    this.server = createServer(app);
  }

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** The settings that point a server at this mock. */
  getSettings(): Environment {
    const url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return {
      RING_CLIENT_ID: MOCK_CLIENT.id,
      RING_CLIENT_SECRET: MOCK_CLIENT.secret,
      RING_HMAC_KEY: MOCK_CLIENT.hmacKey,
      RING_API_URL: url,
      RING_OAUTH_URL: url,
      RING_CONNECT_URL: 'http://localhost:3000/mock-ring',
      PUBLIC_BASE_URL: 'http://localhost:3000',
      TOKEN_ENCRYPTION_KEY: hash('sha256', 'mock-token-encryption-key'),
    };
  }

  findOrCreateAccount(accountId: string = randomUUID()): MockRingAccount {
    const account = this.state.accounts.get(accountId) ?? new MockRingAccount(accountId);
    this.state.accounts.set(accountId, account);
    return account;
  }

  /** What Ring does when a user enables the app. Returns the link page's query parameters. */
  async enableIntegration(serverUrl: string, account: MockRingAccount): Promise<AccountClaim> {
    const now = this.state.clock.now();
    const response = await fetch(`${serverUrl}${RING_CALLBACK_PATHS.tokenExchange}`, {
      method: 'POST',
      body: new URLSearchParams({ code: account.issueCode(now) }),
    });
    if (!response.ok) throw new Error(`token exchange URL returned ${response.status}`);

    const time = now.getTime();
    const nonce = createHmac('sha256', MOCK_CLIENT.hmacKey)
      .update(`${time}:${account.id}`)
      .digest('base64url');
    account.integration = { nonce };
    return { nonce, time };
  }

  sendWebhook(
    serverUrl: string,
    account: MockRingAccount,
    { type, deviceId, requestId = randomUUID(), hmacKey = MOCK_CLIENT.hmacKey }: MockWebhook,
  ): Promise<Response> {
    const event = {
      meta: { request_id: requestId, account_id: account.id },
      data: { type, attributes: { source: deviceId } },
    };
    // Indented, so that the signature matches only the raw body and not a re-serialized one.
    const body = JSON.stringify(event, null, 2);
    const signature = createHmac('sha256', hmacKey).update(body).digest('hex');
    return fetch(`${serverUrl}${RING_CALLBACK_PATHS.webhook}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Signature': `sha256=${signature}` },
      body,
    });
  }

  /** A sliding window, which is the strictest reading of the limit. */
  private createRateLimiter(): RequestHandler {
    return (_request, response, next) => {
      const nowMs = performance.now();
      this.recentRequestTimes = [
        ...this.recentRequestTimes.filter((time) => time > nowMs - SECOND_MS),
        nowMs,
      ];
      const recentCount = this.recentRequestTimes.length;
      this.requestCount += 1;
      this.peakRequestsPerSecond = Math.max(this.peakRequestsPerSecond, recentCount);
      response.set({
        'X-RateLimit-Limit': RING_MAX_REQUESTS_PER_SECOND,
        'X-RateLimit-Remaining': Math.max(0, RING_MAX_REQUESTS_PER_SECOND - recentCount),
      });
      if (recentCount <= RING_MAX_REQUESTS_PER_SECOND) return next();
      sendError(response.set('Retry-After', '1'), 429);
    };
  }
}
