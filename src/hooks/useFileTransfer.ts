import { useMemo } from 'react';

import {
  createFileTransfer,
  type FileTransfer,
} from '../services/api/fileTransfer';
import { useServices, useSession } from '../store/contexts';

export function useFileTransfer(): FileTransfer {
  const { api, files } = useServices();
  const { authorization } = useSession();
  return useMemo(
    () => createFileTransfer(files, api.baseUrl, authorization),
    [files, api, authorization],
  );
}
