import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../src/clock/durations.js';
import type { SceneLayoutName } from '../scene/index.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 14_400;
const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;
const CODE_LIFETIME_MS = 60 * SECOND_MS;

export interface MockDevice {
  id: string;
  name: string;
  /** Absent for a device without a camera. */
  layoutName?: SceneLayoutName;
  isOffline?: boolean;
  isEncrypted?: boolean;
  isMultiLens?: boolean;
  /** An error status for the download request. */
  downloadStatus?: number;
  /** An error status for the pre-signed URL. */
  mediaStatus?: number;
  /** Replaces the rendered frame. */
  image?: Buffer;
  /** Replaces the default timestamp, which is the end of the requested range. */
  imageTime?: Date;
}

export interface TokenResponse {
  access_token: string;
  refresh_token: string;
  expires_in: number;
  scope: string;
  token_type: 'Bearer';
}

export type CredentialKind = 'code' | 'access' | 'refresh';

/** Every credential is `<kind>.<account ID>.<random>`. */
export function parseAccountId(credential: string): string {
  return credential.split('.').at(1) ?? '';
}

/** Holds one credential of each kind, so issuing another invalidates the previous one. */
export class MockRingAccount {
  devices: MockDevice[] = [
    { id: 'back-garden', name: 'Back garden', layoutName: 'backyard' },
    {
      id: 'vegetable-patch',
      name: 'Vegetable patch',
      layoutName: 'vegetableGarden',
      isMultiLens: true,
    },
    { id: 'side-gate', name: 'Side gate', layoutName: 'patio', isOffline: true },
    { id: 'front-door', name: 'Front door', layoutName: 'frontBorder', isEncrypted: true },
    { id: 'chime', name: 'Kitchen chime' },
  ];
  consentedAt = new Date(0);
  integration: { nonce?: string; accountIdentifier?: string; status?: string } = {};
  refreshCount = 0;
  downloadCount = 0;
  private readonly credentials = new Map<CredentialKind, { value: string; expiresAt: Date }>();

  constructor(readonly id: string) {}

  getDevice(deviceId: string): MockDevice {
    const device = this.devices.find(({ id }) => id === deviceId);
    if (!device) throw new Error(`account ${this.id} has no device ${deviceId}`);
    return device;
  }

  issueCode(now: Date): string {
    this.consentedAt = now;
    return this.issueCredential('code', now, CODE_LIFETIME_MS);
  }

  issueTokens(now: Date): TokenResponse {
    this.credentials.delete('code');
    return {
      access_token: this.issueCredential('access', now, ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS),
      refresh_token: this.issueCredential('refresh', now, REFRESH_TOKEN_LIFETIME_MS),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      scope: 'ava.v1:read',
      token_type: 'Bearer',
    };
  }

  isCredentialValid(kind: CredentialKind, value: string, now: Date): boolean {
    const credential = this.credentials.get(kind);
    return credential?.value === value && now < credential.expiresAt;
  }

  revokeAccessToken(): void {
    this.credentials.delete('access');
  }

  revokeTokens(): void {
    this.credentials.clear();
  }

  private issueCredential(kind: CredentialKind, now: Date, lifetimeMs: number): string {
    const value = `${kind}.${this.id}.${randomUUID()}`;
    this.credentials.set(kind, { value, expiresAt: addMilliseconds(now, lifetimeMs) });
    return value;
  }
}
