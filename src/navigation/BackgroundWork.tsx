import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useAttachmentUploads } from '../hooks/useAttachmentUploads';
import { useAutomaticSync } from '../hooks/useAutomaticSync';
import { useEntitlementRefresh } from '../hooks/useBilling';
import { useOriginalPageDownloads } from '../hooks/useOriginalPageDownloads';
import { useProtocolIndexing } from '../hooks/useProtocolIndexing';
import { useReminderReconciliation } from '../hooks/useReminderReconciliation';

function useReminders(): void {
  const navigation = useNavigation();
  useReminderReconciliation(
    useCallback(
      (certificationId: string) =>
        navigation.navigate('CertificationDetail', { certificationId }),
      [navigation],
    ),
  );
}

const BACKGROUND_HOOKS = [
  useAutomaticSync,
  useEntitlementRefresh,
  useProtocolIndexing,
  useOriginalPageDownloads,
  useAttachmentUploads,
  useReminders,
];

function HookRunner({ runHook }: { runHook: () => void }) {
  runHook();
  return null;
}

/** Work that runs for the whole session. A failure in one hook stops only that hook. */
export function BackgroundWork() {
  return BACKGROUND_HOOKS.map((runHook, index) => (
    <ErrorBoundary key={index} fallback={null}>
      <HookRunner runHook={runHook} />
    </ErrorBoundary>
  ));
}
