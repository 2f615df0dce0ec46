import type { Services } from '../services';
import type { Codec } from './table';

type EncryptionServices = Pick<Services, 'crypto' | 'secrets'>;

const getSecretName = (userId: string) => `dataKey.${userId}`;

/** Encrypts under the user's key, which is created on first use. */
export async function openEncryptionCodec(
  { crypto, secrets }: EncryptionServices,
  userId: string,
): Promise<Codec> {
  const storedKey = await secrets.get(getSecretName(userId));
  const key = storedKey ?? (await crypto.createKey());
  if (storedKey === null) {
    await secrets.set(getSecretName(userId), key);
  }
  return {
    encode: (text) => crypto.encrypt(text, key),
    decode: (storedText) => crypto.decrypt(storedText, key),
  };
}

export function deleteEncryptionKey(
  { secrets }: EncryptionServices,
  userId: string,
): Promise<void> {
  return secrets.delete(getSecretName(userId));
}
