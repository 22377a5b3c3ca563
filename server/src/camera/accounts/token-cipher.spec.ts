import { describe, expect, it } from 'vitest';
import type { AppConfig } from '../../config/app-config.js';
import { TokenCipher } from './token-cipher.js';

const TOKENS = {
  accessToken: 'access',
  accessTokenExpiresAtMs: 1,
  refreshToken: 'refresh',
  hardwareId: 'hardware',
};

function createCipher(keyByte: number) {
  return new TokenCipher({ ring: { tokenEncryptionKey: Buffer.alloc(32, keyByte) } } as AppConfig);
}

describe('TokenCipher', () => {
  const encryptedTokens = createCipher(1).encryptTokens(TOKENS, 'account-1');

  it('decrypts what it encrypted', () => {
    expect(createCipher(1).decryptTokens(encryptedTokens, 'account-1')).toEqual(TOKENS);
  });

  it('gives a different ciphertext each time', () => {
    expect(createCipher(1).encryptTokens(TOKENS, 'account-1')).not.toBe(encryptedTokens);
  });

  it.each([
    ['key', 2, 'account-1'],
    ['account', 1, 'account-2'],
  ])('does not decrypt with another %s', (_description, keyByte, ringAccountId) => {
    expect(() => createCipher(keyByte).decryptTokens(encryptedTokens, ringAccountId)).toThrow(
      'TOKEN_ENCRYPTION_KEY does not decrypt the tokens',
    );
  });
});
