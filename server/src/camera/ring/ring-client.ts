import { Injectable } from '@nestjs/common';
import { attempt } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { Clock } from '../../clock/clock.js';
import { SECOND_MS } from '../../clock/durations.js';
import { AppConfig } from '../../config/app-config.js';
import type { CaptureFailure } from '../../database/schema/camera.js';
import { CameraError } from '../camera-errors.js';
import { requireRingConfig } from './require-ring-config.js';
import {
  deviceListResponseSchema,
  extractCameras,
  invalidClientResponseSchema,
  tokenResponseSchema,
  userResponseSchema,
  type RingCamera,
} from './ring-responses.js';
import { RingTransport, type RingRequest, type RingResponse } from './ring-transport.js';

const USER_AGENT = 'Yardlapse/1.0.0';
const IMAGE_OPTIONS = { format: 'jpeg', resolution: { width: 1920, height: 1080 } };

/** Any other error status is `unavailable`. */
type FailureByStatus = Partial<Record<number, CaptureFailure>>;

const TOKEN_FAILURES: FailureByStatus = { 400: 'expired', 401: 'expired' };
const API_FAILURES: FailureByStatus = { 401: 'expired', 403: 'not_permitted' };
/** The download request and the pre-signed URL may each return these. */
const MEDIA_FAILURES: FailureByStatus = {
  416: 'no_recent_image',
  422: 'invalid_image',
  425: 'no_recent_image',
};
const DOWNLOAD_FAILURES: FailureByStatus = { ...API_FAILURES, ...MEDIA_FAILURES, 404: 'removed' };

export interface RingTokens {
  accessToken: string;
  accessTokenExpiresAtMs: number;
  refreshToken: string;
  /** Ring requires the same value on all of an account's requests. */
  hardwareId: string;
}

export interface TimeRange {
  start: Date;
  end: Date;
}

export interface RingImage {
  bytes: Buffer;
  takenAt: Date;
}

interface ApiRequest {
  method: RingRequest['method'];
  path: string;
  json?: object;
  failures?: FailureByStatus;
}

/** Ring's Partner API. Every failure is a `CameraError` whose message holds no token. */
@Injectable()
export class RingClient {
  constructor(
    private readonly config: AppConfig,
    private readonly transport: RingTransport,
    private readonly clock: Clock,
  ) {}

  exchangeCode(code: string): Promise<RingTokens> {
    return this.requestTokens({ grant_type: 'authorization_code', code }, randomUUID());
  }

  /** Invalidates `refreshToken`: the caller must store the result. */
  refreshTokens({ refreshToken, hardwareId }: RingTokens): Promise<RingTokens> {
    const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
    return this.requestTokens(grant, hardwareId);
  }

  async getAccountId(tokens: RingTokens): Promise<string> {
    const response = await this.callApi(tokens, { method: 'GET', path: '/v1/users/me' });
    return parseBody(response, userResponseSchema).data.id;
  }

  /** Ring shows `accountLabel` to the user as the name of the linked account. */
  async confirmIntegration(tokens: RingTokens, nonce: string, accountLabel: string): Promise<void> {
    const path = '/v1/accounts/me/app-integrations';
    const account = { account_identifier: accountLabel };
    await this.callApi(tokens, { method: 'POST', path, json: { ...account, nonce } });
    await this.callApi(tokens, {
      method: 'PATCH',
      path,
      json: { ...account, status: 'completed' },
    });
  }

  async listCameras(tokens: RingTokens): Promise<RingCamera[]> {
    const path = '/v1/devices?include=status,capabilities,configurations';
    const response = await this.callApi(tokens, { method: 'GET', path });
    return extractCameras(parseBody(response, deviceListResponseSchema));
  }

  async downloadLatestImage(
    tokens: RingTokens,
    camera: Pick<RingCamera, 'id' | 'isMultiLens'>,
    range: TimeRange,
  ): Promise<RingImage> {
    const redirect = await this.callApi(tokens, {
      method: 'POST',
      path: `/v1/devices/${encodeURIComponent(camera.id)}/media/image/download`,
      json: {
        type: 'latest_in_range',
        start_timestamp: range.start.getTime(),
        end_timestamp: range.end.getTime(),
        image_options: IMAGE_OPTIONS,
        components: camera.isMultiLens ? [{ component_id: '0' }] : undefined,
      },
      failures: DOWNLOAD_FAILURES,
    });
    // The URL is pre-signed and may be on another host, so it gets no token.
    const response = await this.transport.sendRequest({
      method: 'GET',
      url: this.getMediaUrl(redirect),
      headers: { 'User-Agent': USER_AGENT },
    });
    assertSuccess(response, 'the pre-signed image URL', MEDIA_FAILURES);
    const timestamp = response.headers.get('X-Media-Timestamp') ?? '';
    if (!/^\d{1,14}$/.test(timestamp)) {
      throw new CameraError('invalid_image', 'X-Media-Timestamp must be epoch milliseconds');
    }
    return { bytes: response.body, takenAt: new Date(Number(timestamp)) };
  }

  private getMediaUrl({ status, headers }: RingResponse): string {
    const { apiUrl } = requireRingConfig(this.config);
    const { protocol } = new URL(apiUrl);
    const location = headers.get('Location');
    const url = status === 303 && location ? URL.parse(location, apiUrl) : null;
    if (url?.protocol !== protocol) {
      throw new CameraError(
        'unavailable',
        `image download must return 303 with an ${protocol}// Location, received ${status}`,
      );
    }
    return url.href;
  }

  private async requestTokens(
    grant: Record<string, string>,
    hardwareId: string,
  ): Promise<RingTokens> {
    const { oauthUrl, clientId, clientSecret } = requireRingConfig(this.config);
    const response = await this.transport.sendRequest({
      method: 'POST',
      url: `${oauthUrl}/oauth/token`,
      headers: { 'User-Agent': USER_AGENT, Hardware_Id: hardwareId },
      body: new URLSearchParams({ ...grant, client_id: clientId, client_secret: clientSecret }),
    });
    // A mistyped setting also gives 401, and must not expire every user's account.
    if (invalidClientResponseSchema.safeParse(parseJson(response)).success) {
      throw new CameraError('unavailable', 'Ring rejected RING_CLIENT_ID or RING_CLIENT_SECRET');
    }
    assertSuccess(response, 'POST /oauth/token', TOKEN_FAILURES);
    const body = parseBody(response, tokenResponseSchema);
    return {
      accessToken: body.access_token,
      accessTokenExpiresAtMs: this.clock.now().getTime() + body.expires_in * SECOND_MS,
      refreshToken: body.refresh_token,
      hardwareId,
    };
  }

  private async callApi(
    tokens: RingTokens,
    { method, path, json, failures = API_FAILURES }: ApiRequest,
  ): Promise<RingResponse> {
    const response = await this.transport.sendRequest({
      method,
      url: `${requireRingConfig(this.config).apiUrl}${path}`,
      headers: {
        'User-Agent': USER_AGENT,
        Hardware_Id: tokens.hardwareId,
        Authorization: `Bearer ${tokens.accessToken}`,
        ...(json && { 'Content-Type': 'application/json' }),
      },
      body: json && JSON.stringify(json),
    });
    assertSuccess(response, `${method} ${path}`, failures);
    return response;
  }
}

function assertSuccess(
  { status }: RingResponse,
  requestName: string,
  failures: FailureByStatus,
): void {
  if (status < 400) return;
  throw new CameraError(
    failures[status] ?? 'unavailable',
    `Ring returned ${status} for ${requestName}`,
  );
}

/** Returns null for invalid JSON. The `SyntaxError` is dropped because it quotes the body. */
function parseJson({ body }: RingResponse): unknown {
  const [, value] = attempt((): unknown => JSON.parse(body.toString()));
  return value;
}

function parseBody<Body>(response: RingResponse, schema: z.ZodType<Body>): Body {
  const { success, data, error } = schema.safeParse(parseJson(response));
  if (success) return data;
  throw new CameraError('unavailable', `Ring's response is invalid: ${z.prettifyError(error)}`);
}
