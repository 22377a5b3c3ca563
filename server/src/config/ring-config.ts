import { z } from 'zod';
import { SECOND_MS } from '../clock/durations.js';
import { parseSettings, type Environment } from './parse-settings.js';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

/** Tokens and secrets travel to these addresses, so plain HTTP is for loopback only. */
const baseUrlSchema = z
  .url()
  .regex(SECURE_URL_PATTERN, 'must be an https:// URL')
  .transform((url) => url.replace(/\/+$/, ''));

const ringSettingsSchema = z.object({
  RING_CLIENT_ID: z.string(),
  RING_CLIENT_SECRET: z.string(),
  RING_HMAC_KEY: z.string(),
  RING_CONNECT_URL: z.url({ protocol: /^https?$/ }),
  RING_API_URL: baseUrlSchema.default('https://api.amazonvision.com'),
  RING_OAUTH_URL: baseUrlSchema.default('https://oauth.ring.com'),
  TOKEN_ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  PUBLIC_BASE_URL: baseUrlSchema,
});

export interface RingConfig {
  clientId: string;
  clientSecret: string;
  hmacKey: string;
  /** The page on which a user enables this app in Ring. */
  connectUrl: string;
  apiUrl: string;
  oauthUrl: string;
  tokenEncryptionKey: Buffer;
  publicBaseUrl: string;
  requestTimeoutMs: number;
}

/** Returns null without RING_* settings. Any one of them makes the others required. */
export function parseRingConfig(environment: Environment): RingConfig | null {
  const hasRingSetting = Object.keys(ringSettingsSchema.shape).some(
    (name) => name.startsWith('RING_') && environment[name],
  );
  if (!hasRingSetting) return null;

  const settings = parseSettings(ringSettingsSchema, environment);
  return {
    clientId: settings.RING_CLIENT_ID,
    clientSecret: settings.RING_CLIENT_SECRET,
    hmacKey: settings.RING_HMAC_KEY,
    connectUrl: settings.RING_CONNECT_URL,
    apiUrl: settings.RING_API_URL,
    oauthUrl: settings.RING_OAUTH_URL,
    tokenEncryptionKey: Buffer.from(settings.TOKEN_ENCRYPTION_KEY, 'hex'),
    publicBaseUrl: settings.PUBLIC_BASE_URL,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  };
}
