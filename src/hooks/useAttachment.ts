import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Attachment } from '../domain/certifications/attachments';
import { useAttachmentStore } from './useAttachmentStore';
import { useFileTransfer } from './useFileTransfer';

/** A saved attachment: its upload state, the preview of an image, and the action that opens it. */
export function useAttachment(attachment: Attachment, name: string) {
  const store = useAttachmentStore();
  const transfer = useFileTransfer();
  const { pendingIds, rejectedIds } = useStore(store.state);
  const fetchUri = () => store.fetchUri(attachment, transfer);
  const isPending = pendingIds.includes(attachment.id);
  const unsentStatus = rejectedIds.includes(attachment.id)
    ? 'rejected'
    : 'pending';

  const preview = useQuery({
    // The file moves when its upload completes.
    queryKey: ['attachment', attachment.id, isPending],
    queryFn: fetchUri,
    enabled: attachment.mimeType.startsWith('image/'),
  });
  const opening = useMutation({
    mutationFn: async () =>
      store.share(await fetchUri(), name, attachment.mimeType),
  });

  return {
    status: isPending ? unsentStatus : 'synced',
    previewUri: preview.data,
    open: () => opening.mutate(),
    isOpening: opening.isPending,
    openError: opening.error,
  } as const;
}
