import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Holds back an empty state while the first sync may still bring the user's records. */
export function OwnRecordsGate({ children }: { children: ReactNode }) {
  const { hasSynced, isSyncing } = useSyncStatus();
  return isSyncing && !hasSynced ? <LoadingState /> : children;
}

/** The header subtitle of a screen that stays editable offline. */
export function useSaveStatus(): string | undefined {
  const { t } = useTranslation();
  return useSyncStatus().isOffline ? t('shifts.offline') : undefined;
}
