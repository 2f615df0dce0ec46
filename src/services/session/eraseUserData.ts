import type { Services } from '../services';
import { deleteEncryptionKey } from '../storage/encryption';
import { removeUserTables } from '../storage/table';

export async function eraseUserData(
  services: Services,
  userId: string,
): Promise<void> {
  await deleteEncryptionKey(services, userId);
  await removeUserTables(services.storage, userId);
  services.files.deleteAll(userId);
}
