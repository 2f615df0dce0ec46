import dayjs from 'dayjs';

const DEFAULT_CYCLE_YEARS = 2;

export interface Cycle {
  issuedOn: string | null;
  expiresOn: string;
}

interface Renewable extends Cycle {
  previousCycles: readonly Cycle[];
}

interface CycleEntry {
  cycleIndex: number;
  date: string;
}

/** Oldest first, so an entry's `cycleIndex` indexes it. The last is the current cycle. */
export function listCycles({
  previousCycles,
  issuedOn,
  expiresOn,
}: Renewable): Cycle[] {
  return [...previousCycles, { issuedOn, expiresOn }];
}

/**
 * Newest first. An entry's `cycleIndex` exceeds the last cycle when its renewal
 * lost a sync conflict; it then belongs to the last cycle.
 */
export function selectCycleEntries<Entry extends CycleEntry>(
  certification: Renewable,
  entries: readonly Entry[],
  cycleIndex: number,
): Entry[] {
  const lastIndex = certification.previousCycles.length;
  return entries
    .filter((entry) => Math.min(entry.cycleIndex, lastIndex) === cycleIndex)
    .sort((left, right) => right.date.localeCompare(left.date));
}

/** A course that was taken before a cycle began does not count toward it. */
export function isBeforeCycle(date: string, cycle: Cycle): boolean {
  return cycle.issuedOn !== null && date < cycle.issuedOn;
}

/** Starts today and extends the expiry by the length of the current cycle in whole years. */
export function suggestNextCycle(cycle: Cycle, today: string) {
  const expiry = dayjs(cycle.expiresOn);
  const cycleYears =
    cycle.issuedOn === null
      ? DEFAULT_CYCLE_YEARS
      : Math.max(1, Math.round(expiry.diff(cycle.issuedOn, 'year', true)));
  const extendedExpiry = expiry.add(cycleYears, 'year');
  const nextExpiry = extendedExpiry.isAfter(today)
    ? extendedExpiry
    : dayjs(today).add(cycleYears, 'year');
  return { issuedOn: today, expiresOn: nextExpiry.format('YYYY-MM-DD') };
}

export function selectCountedEntries<Entry extends CycleEntry>(
  entries: readonly Entry[],
  cycle: Cycle,
): Entry[] {
  return entries.filter((entry) => !isBeforeCycle(entry.date, cycle));
}

export function getCycle(certification: Renewable, cycleIndex: number): Cycle {
  return certification.previousCycles[cycleIndex] ?? certification;
}
