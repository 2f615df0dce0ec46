import { createStore } from 'zustand/vanilla';

import { ProtocolIndex } from '../domain/search/ProtocolIndex';
import type { RecordOf } from '../services/sync/recordTypes';
import { defineSessionState } from './sessionState';

/** `index` is mutated in place. A new state object tells subscribers to search again. */
export const useProtocolIndexStore = defineSessionState(() =>
  createStore(() => ({ index: new ProtocolIndex<RecordOf<'protocol'>>() })),
);
