import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomUUID,
} from 'node:crypto';

import type { CryptoService } from '../../src/services/device/crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** AES-256-GCM in expo-crypto's layout: nonce, ciphertext, tag. */
export const nodeCrypto: CryptoService = {
  createId: randomUUID,
  createKey: async () => randomBytes(32).toString('base64'),
  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      nonce,
    );
    return Buffer.concat([
      nonce,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  },
  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      bytes.subarray(0, NONCE_LENGTH),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    ]).toString();
  },
};
