import { Injectable } from '@nestjs/common';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { AppConfig } from '../../config/app-config.js';
import { CameraError } from '../camera-errors.js';
import { requireRingConfig } from '../ring/require-ring-config.js';
import type { RingTokens } from '../ring/ring-client.js';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

/** `ringAccountId` is authenticated, so tokens copied to another account's row do not decrypt. */
@Injectable()
export class TokenCipher {
  constructor(private readonly config: AppConfig) {}

  /** Returns `iv.ciphertext.authTag`, each part in base64url. */
  encryptTokens(tokens: RingTokens, ringAccountId: string): string {
    const key = requireRingConfig(this.config).tokenEncryptionKey;
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, key, iv, CIPHER_OPTIONS);
    cipher.setAAD(Buffer.from(ringAccountId));
    const ciphertext = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
    return [iv, ciphertext, cipher.getAuthTag()]
      .map((part) => part.toString('base64url'))
      .join('.');
  }

  decryptTokens(encryptedTokens: string, ringAccountId: string): RingTokens {
    const key = requireRingConfig(this.config).tokenEncryptionKey;
    const [iv, ciphertext, authTag] = encryptedTokens
      .split('.')
      .map((part) => Buffer.from(part, 'base64url'));
    try {
      const decipher = createDecipheriv(ALGORITHM, key, iv, CIPHER_OPTIONS);
      decipher.setAAD(Buffer.from(ringAccountId)).setAuthTag(authTag);
      const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
      return JSON.parse(plaintext.toString()) as RingTokens;
    } catch (cause) {
      throw new CameraError(
        'unavailable',
        'TOKEN_ENCRYPTION_KEY does not decrypt the tokens',
        cause,
      );
    }
  }
}
