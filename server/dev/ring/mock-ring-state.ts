import type { Response } from 'express';
import { randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import type { Clock } from '../../src/clock/clock.js';
import type { FrameRenderer } from './mock-frames.js';
import type { MockRingAccount } from './mock-ring-account.js';

export const MOCK_CLIENT = {
  id: 'mock-client-id',
  secret: 'mock-client-secret',
  hmacKey: 'mock-hmac-key',
};

const ERROR_CODE_BY_STATUS: Partial<Record<number, string>> = {
  403: 'TIME_RANGE_NOT_AUTHORIZED',
  416: 'MEDIA_NOT_FOUND',
  422: 'CORRUPT_RECORDING',
  425: 'RECORDING_NOT_READY',
};

/** What the mock's routers share. */
export interface MockRingState {
  clock: Clock;
  accounts: Map<string, MockRingAccount>;
  renderFrame: FrameRenderer;
}

export type AuthenticatedResponse = Response<unknown, { account: MockRingAccount }>;

export function sendError(response: Response, status: number): void {
  const error = {
    id: randomUUID(),
    status: String(status),
    code: ERROR_CODE_BY_STATUS[status] ?? 'ERROR',
    detail: STATUS_CODES[status],
  };
  response.status(status).json({ errors: [error] });
}
