import {
  type ApiClient,
  type Authorization,
  createApiClient,
} from '../api/client';
import type { Services } from '../services';
import { CheckpointStore, checkpointSchema } from '../sync/checkpoint';
import type { Replica } from '../sync/pullChanges';
import { recordEntrySchema } from '../sync/recordEntry';
import { RecordStore } from '../sync/recordStore';
import { SyncEngine } from '../sync/syncEngine';
import { UserStorage } from './userStorage';

/** All state of the signed-in user. Nothing in it is shared with another user. */
export interface UserSession extends Replica {
  userId: string;
  authorization: Authorization;
  client: ApiClient;
  storage: UserStorage;
  syncEngine: SyncEngine;
}

type SessionServices = Pick<Services, 'api' | 'crypto' | 'secrets' | 'storage'>;

/** Resolves when every record except the protocols is in memory. */
export async function openUserSession(
  services: SessionServices,
  userId: string,
  authorization: Authorization,
): Promise<UserSession> {
  const storage = new UserStorage(services, userId);
  const checkpoint = new CheckpointStore(
    storage.openTable({ name: 'sync', schema: checkpointSchema }),
  );
  const openRecordTable = (name: string) =>
    storage.openTable({
      name,
      schema: recordEntrySchema,
      // A pull from the start restores the damaged records.
      onDamage: () => checkpoint.update({ cursor: null }),
    });
  const records = new RecordStore({
    protocols: openRecordTable('protocols'),
    others: openRecordTable('records'),
  });
  await checkpoint.load();
  await records.loadEssentials();

  const client = createApiClient(services.api, authorization);
  const syncEngine = new SyncEngine(client, { records, checkpoint });
  return {
    userId,
    authorization,
    client,
    storage,
    records,
    checkpoint,
    syncEngine,
  };
}

export function closeUserSession({
  syncEngine,
  storage,
}: UserSession): Promise<void> {
  syncEngine.stop();
  return storage.close();
}
