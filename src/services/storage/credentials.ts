import * as v from 'valibot';

import type { Services } from '../services';

const SECRET_NAME = 'credentials';
const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '1';

const credentialsSchema = v.object({ token: v.string(), userId: v.string() });
const storedCredentialsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  credentialsSchema,
);

export type Credentials = v.InferOutput<typeof credentialsSchema>;

type CredentialServices = Pick<Services, 'secrets' | 'storage'>;

export async function loadCredentials({
  secrets,
  storage,
}: CredentialServices): Promise<Credentials | null> {
  // The iOS keychain survives a reinstall, and the version key does not.
  if ((await storage.getItem(FORMAT_VERSION_KEY)) === null) {
    await secrets.delete(SECRET_NAME);
    return null;
  }
  const result = v.safeParse(
    storedCredentialsSchema,
    await secrets.get(SECRET_NAME),
  );
  return result.success ? result.output : null;
}

export async function saveCredentials(
  { secrets, storage }: CredentialServices,
  credentials: Credentials,
): Promise<void> {
  await secrets.set(SECRET_NAME, JSON.stringify(credentials));
  await storage.setItem(FORMAT_VERSION_KEY, FORMAT_VERSION);
}

export function deleteCredentials({
  secrets,
}: CredentialServices): Promise<void> {
  return secrets.delete(SECRET_NAME);
}
