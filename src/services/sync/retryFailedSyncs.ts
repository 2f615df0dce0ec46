import { createBackoff } from './backoff';
import type { SyncEngine } from './syncEngine';

/** Syncs again, with backoff, after each failure. Returns the unsubscribe function. */
export function retryFailedSyncs(syncEngine: SyncEngine): () => void {
  const backoff = createBackoff();
  const unsubscribe = syncEngine.state.subscribe(({ isSyncing, error }) => {
    if (isSyncing) {
      return;
    }
    if (error) {
      backoff.schedule(() => void syncEngine.sync());
    } else {
      backoff.reset();
    }
  });
  return () => {
    unsubscribe();
    backoff.reset();
  };
}
