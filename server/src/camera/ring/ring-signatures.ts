import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import { SECOND_MS } from '../../clock/durations.js';
import type { AccountClaim } from '../camera.dto.js';

const NONCE_LIFETIME_MS = 600 * SECOND_MS;

export function isNonceCurrent({ time }: AccountClaim, now: Date): boolean {
  const ageMs = now.getTime() - time;
  return ageMs >= 0 && ageMs <= NONCE_LIFETIME_MS;
}

export function isNonceForAccount(
  { nonce, time }: AccountClaim,
  ringAccountId: string,
  hmacKey: string,
): boolean {
  const hmac = createHmac('sha256', hmacKey).update(`${time}:${ringAccountId}`);
  return isEqualInConstantTime(nonce, hmac.digest('base64url'));
}

export function isWebhookSignatureValid(signature: string, body: Buffer, hmacKey: string): boolean {
  const hmac = createHmac('sha256', hmacKey).update(body);
  return isEqualInConstantTime(signature, `sha256=${hmac.digest('hex')}`);
}

/** Hashing gives `timingSafeEqual` the equal lengths that it requires. */
function isEqualInConstantTime(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}
