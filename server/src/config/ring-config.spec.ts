import { describe, expect, it } from 'vitest';
import { parseRingConfig } from './ring-config.js';

const SETTINGS = {
  RING_CLIENT_ID: 'client',
  RING_CLIENT_SECRET: 'secret',
  RING_HMAC_KEY: 'key',
  RING_CONNECT_URL: 'https://store.example.com/yardlapse',
  TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
  PUBLIC_BASE_URL: 'https://api.example.com',
};

describe('parseRingConfig', () => {
  it.each([{}, { RING_CLIENT_ID: '' }, { PUBLIC_BASE_URL: 'https://api.example.com' }])(
    'returns null for %j',
    (environment) => {
      expect(parseRingConfig(environment)).toBeNull();
    },
  );

  it.each(Object.keys(SETTINGS))('requires %s with the other settings', (name) => {
    expect(() => parseRingConfig({ ...SETTINGS, [name]: undefined })).toThrow(
      `${name} is required`,
    );
  });

  it.each([
    ['TOKEN_ENCRYPTION_KEY', 'password'],
    ['RING_API_URL', 'http://api.example.com'],
    ['RING_OAUTH_URL', 'http://localhost.example.com'],
    ['PUBLIC_BASE_URL', 'api.example.com'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseRingConfig({ ...SETTINGS, [name]: value })).toThrow(`${name} must be`);
  });

  it('removes a trailing slash from a base URL', () => {
    const config = parseRingConfig({ ...SETTINGS, PUBLIC_BASE_URL: 'https://api.example.com/' });

    expect(config?.publicBaseUrl).toBe('https://api.example.com');
  });
});
