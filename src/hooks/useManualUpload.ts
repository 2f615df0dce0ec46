import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../services/api/errors';
import type { ManualImportState } from '../services/api/generated';
import type { PickedDocument } from '../services/device/documents';
import { useServices } from '../store/contexts';
import { useFileTransfer } from './useFileTransfer';

const MAX_MANUAL_SIZE = 100 * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 255;

interface UploadProgress {
  fileName: string;
  fraction: number;
}

/** Picks a PDF and uploads it. Leaving the screen cancels the upload. */
export function useManualUpload(onUploaded: (importId: string) => void) {
  const { documents } = useServices();
  const transfer = useFileTransfer();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function uploadDocument({ uri, name, size }: PickedDocument) {
    if (size > MAX_MANUAL_SIZE) {
      throw new ApiError(
        'too_large',
        `size ${size} exceeds ${MAX_MANUAL_SIZE}`,
      );
    }
    const { signal } = (controller.current = new AbortController());
    const fileName = name.slice(0, MAX_FILE_NAME_LENGTH);
    setProgress({ fileName, fraction: 0 });
    try {
      const { id } = await transfer.upload<ManualImportState>({
        method: 'POST',
        path: `/manual-imports?fileName=${encodeURIComponent(fileName)}`,
        sourceUri: uri,
        mimeType: 'application/pdf',
        signal,
        onProgress: (fraction) => setProgress({ fileName, fraction }),
      });
      onUploaded(id);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const document = await documents.pick(['pdf']);
      if (document) await uploadDocument(document);
    },
    onSettled: () => setProgress(null),
  });

  return {
    progress: isPending ? progress : null,
    error,
    isPending,
    pickAndUpload: () => mutate(),
    cancel: () => controller.current?.abort(),
  };
}
