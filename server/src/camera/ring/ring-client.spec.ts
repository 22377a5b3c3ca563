import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createDevelopmentConfig } from '../../../dev/development-config.js';
import { FakeClock } from '../../../dev/fake-clock.js';
import type { MockRingAccount } from '../../../dev/ring/mock-ring-account.js';
import { MockRingServer } from '../../../dev/ring/mock-ring-server.js';
import type { AppConfig } from '../../config/app-config.js';
import type { RingConfig } from '../../config/ring-config.js';
import { serializeError } from '../../logging/serialize-error.js';
import { RingClient, type RingTokens } from './ring-client.js';
import { RingTransport } from './ring-transport.js';

const CAMERA = { id: 'back-garden', isMultiLens: false };
const RANGE = { start: new Date('2027-06-01T09:00Z'), end: new Date('2027-06-01T10:00Z') };

const clock = new FakeClock();
let ring: MockRingServer;
let account: MockRingAccount;
let client: RingClient;
let tokens: RingTokens;

function createClient(overrides: Partial<RingConfig> = {}) {
  const baseConfig = createDevelopmentConfig(ring.getSettings());
  const config = { ...baseConfig, ring: { ...baseConfig.ring, ...overrides } } as AppConfig;
  return new RingClient(config, new RingTransport(config, clock), clock);
}

function queueResponse(status: number, { headers = {}, body = '' } = {}) {
  ring.queuedHandlers.push((_request, response) => response.status(status).set(headers).send(body));
}

beforeEach(async () => {
  ring = await new MockRingServer({ clock, renderFrame: async () => Buffer.from('frame') }).start();
  account = ring.findOrCreateAccount();
  client = createClient();
  clock.setTime(RANGE.start);
  tokens = await client.exchangeCode(account.issueCode(clock.now()));
  clock.setTime(RANGE.end);
});

afterEach(() => ring.stop());

describe('refreshTokens', () => {
  it('keeps the hardware ID', async () => {
    const refreshedTokens = await client.refreshTokens(tokens);

    expect(refreshedTokens.hardwareId).toBe(tokens.hardwareId);
  });

  it('reports a used refresh token as expired', async () => {
    await client.refreshTokens(tokens);

    await expect(client.refreshTokens(tokens)).rejects.toMatchObject({ failure: 'expired' });
  });

  it('does not report a wrong client secret as expired', async () => {
    const result = createClient({ clientSecret: 'mistyped' }).refreshTokens(tokens);

    await expect(result).rejects.toMatchObject({ failure: 'unavailable' });
  });

  it.each([
    ['invalid JSON', 200, 'access_token=SECRET'],
    [
      'an invalid token',
      200,
      '{"access_token":"SECRET\\n","refresh_token":"SECRET","expires_in":1}',
    ],
    ['an error', 500, '{"errors":[{"detail":"SECRET"}]}'],
  ])('keeps a response with %s out of the logged error', async (_description, status, body) => {
    queueResponse(status, { body });

    const loggedError = await client.refreshTokens(tokens).catch(serializeError);

    expect(loggedError).toEqual({ stack: expect.not.stringContaining('SECRET') });
  });
});

describe('listCameras', () => {
  it('retries after a 429 with a short Retry-After', async () => {
    queueResponse(429, { headers: { 'Retry-After': '0' } });

    expect(await client.listCameras(tokens)).toHaveLength(4);
  });

  it('fails after three 429 responses', async () => {
    queueResponse(429, { headers: { 'Retry-After': '0' } });
    queueResponse(429, { headers: { 'Retry-After': '0' } });
    queueResponse(429, { headers: { 'Retry-After': '0' } });

    await expect(client.listCameras(tokens)).rejects.toThrow('Ring returned 429');
  });

  it('fails without a retry when Retry-After is long', async () => {
    queueResponse(429, { headers: { 'Retry-After': '3600' } });

    await expect(client.listCameras(tokens)).rejects.toThrow('Ring returned 429');
  });

  it.each([
    ['headers', () => undefined],
    ['end of the body', (_request, response) => response.write('{')],
  ])('times out waiting for the %s', async (_description, handler) => {
    ring.queuedHandlers.push(handler);

    const result = createClient({ requestTimeoutMs: 200 }).listCameras(tokens);

    await expect(result).rejects.toMatchObject({
      failure: 'unavailable',
      cause: { name: 'TimeoutError' },
    });
  });

  it('rejects a response of the wrong shape', async () => {
    queueResponse(200, { body: '{"data":[{"id":7}]}' });

    await expect(client.listCameras(tokens)).rejects.toMatchObject({ failure: 'unavailable' });
  });
});

describe('downloadLatestImage', () => {
  it('returns the image with its own timestamp', async () => {
    account.getDevice(CAMERA.id).imageTime = new Date('2027-06-01T09:42Z');

    expect(await client.downloadLatestImage(tokens, CAMERA, RANGE)).toEqual({
      bytes: Buffer.from('frame'),
      takenAt: new Date('2027-06-01T09:42Z'),
    });
  });

  it('sends no token to the pre-signed URL', async () => {
    const mediaHandler = vi.fn((_request, _response, next) => next());
    ring.queuedHandlers.push((_request, _response, next) => next(), mediaHandler);

    await client.downloadLatestImage(tokens, CAMERA, RANGE);

    const [[mediaRequest]] = mediaHandler.mock.calls;
    expect(mediaRequest.headers).not.toHaveProperty('authorization');
  });

  it.each([
    [{ downloadStatus: 401 }, 'expired'],
    [{ downloadStatus: 403 }, 'not_permitted'],
    [{ downloadStatus: 404 }, 'removed'],
    [{ downloadStatus: 406 }, 'unavailable'],
    [{ downloadStatus: 416 }, 'no_recent_image'],
    [{ downloadStatus: 422 }, 'invalid_image'],
    [{ downloadStatus: 425 }, 'no_recent_image'],
    [{ downloadStatus: 503 }, 'unavailable'],
    [{ mediaStatus: 401 }, 'unavailable'],
    [{ mediaStatus: 416 }, 'no_recent_image'],
    [{ mediaStatus: 422 }, 'invalid_image'],
  ])('reports %j as %s', async (behaviour, expectedFailure) => {
    Object.assign(account.getDevice(CAMERA.id), behaviour);

    const result = client.downloadLatestImage(tokens, CAMERA, RANGE);

    await expect(result).rejects.toMatchObject({ failure: expectedFailure });
  });

  it('rejects an image over 10 MiB', async () => {
    account.getDevice(CAMERA.id).image = Buffer.alloc(10 * 1024 * 1024 + 1);

    const result = client.downloadLatestImage(tokens, CAMERA, RANGE);

    await expect(result).rejects.toThrow('response exceeds 10485760 bytes');
  });

  it('rejects an image without a timestamp', async () => {
    queueResponse(303, { headers: { Location: '/image' } });
    queueResponse(200, { body: 'frame' });

    const result = client.downloadLatestImage(tokens, CAMERA, RANGE);

    await expect(result).rejects.toMatchObject({ failure: 'invalid_image' });
  });

  it('does not follow a redirect to another protocol', async () => {
    queueResponse(303, { headers: { Location: 'data:image/jpeg,frame' } });

    const result = client.downloadLatestImage(tokens, CAMERA, RANGE);

    await expect(result).rejects.toThrow('must return 303 with an http:// Location');
  });
});
