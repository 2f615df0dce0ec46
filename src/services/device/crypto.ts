import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface CryptoService {
  createId(): string;
  createKey(): Promise<string>;
  encrypt(plaintext: string, key: string): Promise<string>;
  decrypt(ciphertext: string, key: string): Promise<string>;
}

export const deviceCrypto: CryptoService = {
  createId: randomUUID,
  createKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return sealedData.combined('base64');
  },
  async decrypt(ciphertext, key) {
    // On Android, fromCombined accepts bytes only.
    const bytes = Uint8Array.from(atob(ciphertext), (character) =>
      character.charCodeAt(0),
    );
    const plaintext = await aesDecryptAsync(
      AESSealedData.fromCombined(bytes),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return new TextDecoder().decode(plaintext);
  },
};
