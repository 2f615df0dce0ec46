import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useProtocolIndexStore } from '../store/protocolIndex';
import { useAreProtocolsLoaded } from './useRecords';

/** The best `limit` protocols for `query`. While `isIndexing`, more may follow. */
export function useProtocolSearch(query: string, limit: number) {
  const state = useStore(useProtocolIndexStore());
  const areProtocolsLoaded = useAreProtocolsLoaded();
  return useMemo(
    () => ({
      results: query.trim() ? state.index.search(query, limit) : [],
      isIndexing: !areProtocolsLoaded || !state.index.isComplete,
    }),
    [state, query, limit, areProtocolsLoaded],
  );
}
