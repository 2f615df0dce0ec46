import { useMemo } from 'react';

import { findNextShift } from '../domain/pay/shifts';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

/** The shift in progress or, without one, the next to start. */
export function useNextShift() {
  const shifts = useRecords('shift');
  const now = useNow();
  return useMemo(() => {
    const shift = findNextShift(shifts, new Date(now));
    return shift && { ...shift, isInProgress: Date.parse(shift.start) <= now };
  }, [shifts, now]);
}
