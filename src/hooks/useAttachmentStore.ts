import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  AttachmentStore,
  createAttachmentState,
} from '../services/attachments/attachmentStore';
import { useServices, useSession } from '../store/contexts';
import { defineSessionState } from '../store/sessionState';

const useAttachmentState = defineSessionState(createAttachmentState);

export function useAttachmentStore(): AttachmentStore {
  const { files } = useServices();
  const { userId } = useSession();
  const state = useAttachmentState();
  return useMemo(
    () => new AttachmentStore(files, userId, state),
    [files, userId, state],
  );
}

/** The number of attachments that exist only on this device. */
export function useUnsentAttachmentCount(): number {
  return useStore(useAttachmentState(), (state) => state.pendingIds.length);
}
