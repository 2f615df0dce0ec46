import { useEffect } from 'react';

import { useProtocolIndexStore } from '../store/protocolIndex';
import { useRecords } from './useRecords';

/** Half a frame, which leaves the other half to input and rendering. */
const SLICE_DURATION_MS = 8;
const SLICES_PER_NOTIFICATION = 16;

/** Keeps the search index in step with the device's protocols, in short time slices. */
export function useProtocolIndexing(): void {
  const store = useProtocolIndexStore();
  const protocols = useRecords('protocol');

  useEffect(() => {
    const { index } = store.getState();
    let timer: ReturnType<typeof setTimeout>;

    function runSlice(sliceIndex: number): void {
      const deadline = performance.now() + SLICE_DURATION_MS;
      while (!index.isComplete && performance.now() < deadline) {
        index.indexNext();
      }
      if (index.isComplete || sliceIndex % SLICES_PER_NOTIFICATION === 0) {
        store.setState({ index });
      }
      if (!index.isComplete) timer = setTimeout(() => runSlice(sliceIndex + 1));
    }

    index.setProtocols(protocols);
    timer = setTimeout(() => runSlice(0));
    return () => clearTimeout(timer);
  }, [store, protocols]);
}
