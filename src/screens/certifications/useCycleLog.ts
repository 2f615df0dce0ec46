import {
  getCycle,
  selectCountedEntries,
  selectCycleEntries,
} from '../../domain/certifications/cycles';
import { calculateProgress } from '../../domain/certifications/progress';
import { useCeEntries } from '../../hooks/useCeEntries';
import type { RecordOf } from '../../services/sync/recordTypes';

/** The entries and progress of one cycle, by default the current one. */
export function useCycleLog(
  certification: RecordOf<'certification'>,
  cycleIndex = certification.previousCycles.length,
) {
  const allEntries = useCeEntries(certification.id);
  const cycle = getCycle(certification, cycleIndex);
  const entries = selectCycleEntries(certification, allEntries, cycleIndex);
  const countedEntries = selectCountedEntries(entries, cycle);
  return {
    cycle,
    entries,
    progress: calculateProgress(certification, countedEntries),
  };
}
