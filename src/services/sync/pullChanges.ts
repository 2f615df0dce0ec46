import type { ApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import { pullChanges as getSyncPage, type SyncPage } from '../api/generated';
import type { CheckpointStore } from './checkpoint';
import { getEntryKey } from './recordEntry';
import type { RecordStore } from './recordStore';
import {
  AGENCY_RECORD_TYPES,
  type Change,
  EMPTY_RECORD_LISTS,
} from './recordTypes';

export interface Replica {
  records: RecordStore;
  checkpoint: CheckpointStore;
}

export function applyChanges(
  records: RecordStore,
  changes: readonly Change[],
): Promise<void> {
  // A newer server may send types that this release does not know.
  const knownChanges = changes.filter(({ type }) => type in EMPTY_RECORD_LISTS);
  return records.update((entries) =>
    knownChanges.map((change) => ({
      synced: change,
      edit: entries.get(getEntryKey(change))?.edit,
    })),
  );
}

/** Removes the previous agency's records. Each step is safe to interrupt. */
export async function switchAgency(
  { records, checkpoint }: Replica,
  agencyId: string | null,
): Promise<void> {
  if (checkpoint.state.getState().agencyId === agencyId) {
    return;
  }
  await records.loadProtocols();
  await checkpoint.update({ cursor: null, lastSyncedAtMs: null });
  await records.update((entries) =>
    [...entries.values()]
      .filter(({ synced }) => AGENCY_RECORD_TYPES.includes(synced.type))
      .map(({ synced }) => ({ synced: { ...synced, record: null } })),
  );
  await checkpoint.update({ agencyId });
}

async function requestPage(
  client: ApiClient,
  checkpoint: CheckpointStore,
): Promise<SyncPage> {
  const since = checkpoint.state.getState().cursor ?? undefined;
  try {
    return (await getSyncPage({ client, query: { since } })).data;
  } catch (error) {
    if (getErrorCode(error) === 'invalid_cursor') {
      await checkpoint.update({ cursor: null });
    }
    throw error;
  }
}

export async function pullChanges(
  client: ApiClient,
  replica: Replica,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { records, checkpoint } = replica;
  let receivedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const sentAtMs = Date.now();
    const page = await requestPage(client, checkpoint);
    const clockOffsetMs = checkpoint.estimateClockOffset(
      page.serverTime,
      sentAtMs,
    );
    await switchAgency(replica, page.agencyId);
    // Records are stored before the cursor, so an interrupted pull repeats its page.
    await applyChanges(records, page.changes);
    await checkpoint.update({ cursor: page.cursor, clockOffsetMs });
    receivedCount += page.changes.length;
    hasMore = page.hasMore;
    if (hasMore) {
      onProgress(receivedCount / (receivedCount + page.remainingCount));
    }
  }
  await checkpoint.update({ lastSyncedAtMs: Date.now() });
}
