import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatAge } from '../localization/formatAge';
import { getErrorCode } from '../services/api/errors';
import { useSession } from '../store/contexts';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

export function useSyncStatus() {
  const { t } = useTranslation();
  const { syncEngine, checkpoint } = useSession();
  const { isSyncing, progress, error } = useStore(syncEngine.state);
  const lastSyncedAtMs = useStore(
    checkpoint.state,
    (state) => state.lastSyncedAtMs,
  );
  const isOffline = !useIsOnline() || getErrorCode(error) === 'offline';
  const now = useNow();

  function getSummary(): string {
    if (progress !== null) {
      return t('common.sync.downloading', {
        percent: Math.round(progress * 100),
      });
    }
    if (lastSyncedAtMs === null) {
      return t(isSyncing ? 'common.sync.syncing' : 'common.sync.never');
    }
    return t(isOffline ? 'common.sync.offline' : 'common.sync.synced', {
      age: formatAge(lastSyncedAtMs, now),
    });
  }

  return {
    isSyncing,
    isOffline,
    progress,
    error,
    lastSyncedAtMs,
    /** False until the current agency's records have all arrived once. */
    hasSynced: lastSyncedAtMs !== null,
    summary: getSummary(),
  };
}

/** The props of a RefreshControl that syncs. */
export function usePullToSync(): { refreshing: boolean; onRefresh(): void } {
  const { syncEngine } = useSession();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void syncEngine.sync().then(() => setRefreshing(false));
    },
  };
}
