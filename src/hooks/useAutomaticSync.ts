import { useEffect } from 'react';

import { subscribeToLiveUpdates } from '../services/sync/liveUpdates';
import { retryFailedSyncs } from '../services/sync/retryFailedSyncs';
import { useServices, useSession } from '../store/contexts';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Syncs on launch, foreground and reconnect, and when the server has changes. */
export function useAutomaticSync(): void {
  const { network, api } = useServices();
  const { records, syncEngine, authorization } = useSession();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A sync retries a failed load and reports its error.
    records.loadProtocols().catch(() => syncEngine.sync());
  }, [records, syncEngine]);

  useEffect(() => {
    if (!isForeground || !isOnline) {
      return;
    }
    const onChange = () => void syncEngine.sync();
    onChange();
    const stopRetries = retryFailedSyncs(syncEngine);
    const stopLiveUpdates = subscribeToLiveUpdates({
      network,
      baseUrl: api.baseUrl,
      token: authorization.token,
      onChange,
    });
    return () => {
      stopRetries();
      stopLiveUpdates();
    };
  }, [isForeground, isOnline, network, api, authorization, syncEngine]);
}
