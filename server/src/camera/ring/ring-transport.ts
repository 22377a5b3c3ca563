import { Injectable } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { Clock } from '../../clock/clock.js';
import { SECOND_MS } from '../../clock/durations.js';
import { AppConfig } from '../../config/app-config.js';
import { CameraError } from '../camera-errors.js';
import { requireRingConfig } from './require-ring-config.js';

/** Ring allows 100 for each client ID, so four processes together stay within its limit. */
const MAX_REQUESTS_PER_SECOND = 25;
const MAX_RESPONSE_BYTES = 10 * 1024 * 1024;
const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = SECOND_MS;
/** A longer `Retry-After` fails the request, so that it does not occupy a worker. */
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;

export interface RingRequest {
  method: 'GET' | 'POST' | 'PATCH';
  url: string;
  headers: Record<string, string>;
  body?: string | URLSearchParams;
}

export interface RingResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

/** Sends requests within Ring's rate limit, with a timeout and a size limit. Follows no redirect. */
@Injectable()
export class RingTransport {
  private nextRequestSlot = Promise.resolve();

  constructor(
    private readonly config: AppConfig,
    private readonly clock: Clock,
  ) {}

  async sendRequest(request: RingRequest): Promise<RingResponse> {
    let response = await this.sendOnce(request);
    for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const retryDelayMs = getRetryDelayMs(response, this.clock.now());
      if (retryDelayMs === null || retryDelayMs > MAX_RETRY_DELAY_MS) break;
      await setTimeout(retryDelayMs);
      response = await this.sendOnce(request);
    }
    return response;
  }

  private async sendOnce({ url, ...options }: RingRequest): Promise<RingResponse> {
    await this.acquireRequestSlot();
    const signal = AbortSignal.timeout(requireRingConfig(this.config).requestTimeoutMs);
    try {
      const response = await fetch(url, { ...options, redirect: 'manual', signal });
      return { status: response.status, headers: response.headers, body: await readBody(response) };
    } catch (error) {
      if (error instanceof CameraError) throw error;
      throw new CameraError('unavailable', `request to ${new URL(url).host} failed`, error);
    }
  }

  /** Spaces requests evenly, because captures that run in bursts delay the API's responses. */
  private acquireRequestSlot(): Promise<void> {
    const slot = this.nextRequestSlot;
    this.nextRequestSlot = slot.then(() => setTimeout(SECOND_MS / MAX_REQUESTS_PER_SECOND));
    return slot;
  }
}

/** Returns null when the response does not ask for a retry. `Retry-After` is seconds or a date. */
export function getRetryDelayMs(
  { status, headers }: Pick<RingResponse, 'status' | 'headers'>,
  now: Date,
): number | null {
  const retryAfter = headers.get('Retry-After') ?? '';
  const isRetryRequested = status === 429 || (status === 503 && retryAfter !== '');
  if (!isRetryRequested) return null;
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * SECOND_MS;
  const delayMs = Date.parse(retryAfter) - now.getTime();
  return delayMs > 0 ? delayMs : DEFAULT_RETRY_DELAY_MS;
}

async function readBody(response: Response): Promise<Buffer> {
  const stream: ReadableStream<Uint8Array> | null = response.body;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new CameraError('invalid_image', `response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
