import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../store/contexts';
import { usePageImageCache } from './usePageImage';
import { useAreProtocolsLoaded, useRecords } from './useRecords';

/** After each sync, makes the device's page images those of its protocols. */
export function useOriginalPageDownloads(): void {
  const cache = usePageImageCache();
  const protocols = useRecords('protocol');
  const areProtocolsLoaded = useAreProtocolsLoaded();
  const isSyncing = useStore(
    useSession().syncEngine.state,
    (state) => state.isSyncing,
  );

  useEffect(() => {
    // An incomplete list of protocols would delete images that are still needed.
    if (!areProtocolsLoaded || isSyncing) return;
    const fileIds = protocols.flatMap(({ originalPages }) =>
      originalPages.map(({ fileId }) => fileId),
    );
    const controller = new AbortController();
    // The next sync retries, and the viewer reports a page that is missing.
    cache.reconcile(new Set(fileIds), controller.signal).catch(() => {});
    return () => controller.abort();
  }, [cache, protocols, areProtocolsLoaded, isSyncing]);

  useEffect(() => () => cache.cancelDownloads(), [cache]);
}
