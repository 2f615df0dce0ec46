import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PageImageCache } from '../services/originalPages/pageImageCache';
import { useServices, useSession } from '../store/contexts';
import { defineSessionState } from '../store/sessionState';
import { useFileTransfer } from './useFileTransfer';
import { useIsOnline } from './useIsOnline';

const useCacheHolder = defineSessionState(() => {
  let cache: PageImageCache | undefined;
  return (createCache: () => PageImageCache) => (cache ??= createCache());
});

export function usePageImageCache(): PageImageCache {
  const { files } = useServices();
  const { userId } = useSession();
  const transfer = useFileTransfer();
  return useCacheHolder()(() => new PageImageCache(files, transfer, userId));
}

/** The local URI of a manual page's image, downloaded first when it is missing. */
export function usePageImage(fileId: string) {
  const cache = usePageImageCache();
  const isOnline = useIsOnline();
  useEffect(() => cache.retain(fileId), [cache, fileId]);
  return useQuery({
    // A change of connection makes a new query, which retries a failed download.
    queryKey: ['pageImage', fileId, isOnline],
    queryFn: () => cache.loadUri(fileId),
    initialData: () => cache.findUri(fileId),
    staleTime: Infinity,
  });
}
