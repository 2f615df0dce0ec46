import { useEffect } from 'react';

import { parseAttachment } from '../domain/certifications/attachments';
import { createBackoff } from '../services/sync/backoff';
import { useAttachmentStore } from './useAttachmentStore';
import { useFileTransfer } from './useFileTransfer';
import { useIsOnline } from './useIsOnline';
import { useRecords } from './useRecords';

/** Uploads pending attachments while online, with retries, and evicts unreferenced copies. */
export function useAttachmentUploads(): void {
  const store = useAttachmentStore();
  const transfer = useFileTransfer();
  const isOnline = useIsOnline();
  const entries = useRecords('ceEntry');

  useEffect(() => store.refreshPendingIds(), [store]);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const controller = new AbortController();
    const backoff = createBackoff();
    async function uploadPending(): Promise<void> {
      const isComplete = await store.uploadPending(transfer, controller.signal);
      if (isComplete) {
        backoff.reset();
      } else if (!controller.signal.aborted) {
        backoff.schedule(uploadPending);
      }
    }
    void uploadPending();
    const unsubscribe = store.state.subscribe((state, previous) => {
      if (state.pendingIds.length > previous.pendingIds.length) {
        void uploadPending();
      }
    });
    return () => {
      unsubscribe();
      controller.abort();
      backoff.reset();
    };
  }, [store, transfer, isOnline]);

  useEffect(() => {
    store.evictAllExcept(
      new Set(entries.flatMap((entry) => parseAttachment(entry)?.id ?? [])),
    );
  }, [store, entries]);
}
