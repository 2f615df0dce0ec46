import { useMemo } from 'react';

import { buildLedger, type LedgerEntry } from '../domain/pay/ledger';
import type { RecordOf } from '../services/sync/recordTypes';
import { useJobs } from './useJobs';
import { useRecords } from './useRecords';

export type ShiftEntry = LedgerEntry<RecordOf<'shift'>>;

/** Every shift with its pay, in order of start. */
export function useLedger(): ShiftEntry[] {
  const shifts = useRecords('shift');
  const { jobs } = useJobs();
  return useMemo(() => buildLedger(shifts, jobs), [shifts, jobs]);
}
