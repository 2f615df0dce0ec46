import { getCycleStart, getLocalDayNumber } from '../calendarDate';
import type { Job } from './jobs';
import { getOvertimeSchedule } from './periods';
import { countElapsedMinutes, type Shift } from './shifts';

/**
 * Amounts are integers: a rate in ten-thousandths (pay stubs print four
 * decimals) times minutes. They are rounded to cents only when summed.
 */
const RATE_SCALE = 10_000;
const AMOUNT_UNITS_PER_CENT = (RATE_SCALE * 60) / 100;

export interface LedgerEntry<Source extends Shift = Shift> {
  shift: Source;
  startTime: number;
  endTime: number;
  /** The day number of the local start date, which decides the shift's periods. */
  day: number;
  paidMinutes: number;
  /** The part of `paidMinutes` that is past the overtime threshold. */
  overtimeMinutes: number;
  /** All of `paidMinutes` at the shift's rate. */
  baseAmount: number;
  /** What `overtimeMinutes` earn on top of `baseAmount`. */
  premiumAmount: number;
  hasOverlap: boolean;
}

function getBaseAmount(paidMinutes: number, rate: number): number {
  return paidMinutes * Math.round(rate * RATE_SCALE);
}

export function roundToCents(amount: number): number {
  return Math.round(amount / AMOUNT_UNITS_PER_CENT);
}

export function getBaseCents(paidMinutes: number, rate: number): number {
  return roundToCents(getBaseAmount(paidMinutes, rate));
}

function createEntry<Source extends Shift>(shift: Source): LedgerEntry<Source> {
  const start = new Date(shift.start);
  const startTime = start.getTime();
  const endTime = Date.parse(shift.end);
  const paidMinutes =
    countElapsedMinutes(startTime, endTime) - shift.breakMinutes;
  return {
    shift,
    startTime,
    endTime,
    day: getLocalDayNumber(start),
    paidMinutes,
    overtimeMinutes: 0,
    baseAmount: getBaseAmount(paidMinutes, shift.rate),
    premiumAmount: 0,
    hasOverlap: false,
  };
}

function markOverlaps(sortedEntries: readonly LedgerEntry[]): void {
  let latestEnding: LedgerEntry | undefined;
  for (const entry of sortedEntries) {
    if (latestEnding && entry.startTime < latestEnding.endTime) {
      entry.hasOverlap = true;
      latestEnding.hasOverlap = true;
    }
    if (!latestEnding || entry.endTime > latestEnding.endTime) {
      latestEnding = entry;
    }
  }
}

function groupByOvertimePeriod(
  sortedEntries: readonly LedgerEntry[],
  job: Job,
): LedgerEntry[][] {
  const { anchorDay, dayCount } = getOvertimeSchedule(job);
  const groups: LedgerEntry[][] = [];
  let group: LedgerEntry[] = [];
  let nextPeriodStart = -Infinity;
  for (const entry of sortedEntries) {
    if (entry.shift.jobId !== job.id) {
      continue;
    }
    if (entry.day >= nextPeriodStart) {
      nextPeriodStart =
        getCycleStart(entry.day, anchorDay, dayCount) + dayCount;
      group = [];
      groups.push(group);
    }
    group.push(entry);
  }
  return groups;
}

/** The premium is based on the period's weighted average rate (29 CFR 778.115). */
function applyOvertime(periodEntries: readonly LedgerEntry[], job: Job): void {
  let totalMinutes = 0;
  let totalAmount = 0;
  const thresholdMinutes = Math.round(job.otThresholdHours * 60);
  for (const entry of periodEntries) {
    totalMinutes += entry.paidMinutes;
    totalAmount += entry.baseAmount;
    if (totalMinutes > thresholdMinutes) {
      const excessMinutes = totalMinutes - thresholdMinutes;
      entry.overtimeMinutes = Math.min(entry.paidMinutes, excessMinutes);
    }
  }
  if (totalMinutes <= thresholdMinutes) {
    return;
  }
  const premiumPerMinute =
    (totalAmount / totalMinutes) * (job.otMultiplier - 1);
  for (const entry of periodEntries) {
    entry.premiumAmount = Math.round(entry.overtimeMinutes * premiumPerMinute);
  }
}

/** Prices every shift, in order of start. Each job counts its own overtime. */
export function buildLedger<Source extends Shift>(
  shifts: readonly Source[],
  jobs: readonly Job[],
): LedgerEntry<Source>[] {
  const entries = shifts
    .map(createEntry)
    .sort((left, right) => left.startTime - right.startTime);
  markOverlaps(entries);
  for (const job of jobs) {
    for (const periodEntries of groupByOvertimePeriod(entries, job)) {
      applyOvertime(periodEntries, job);
    }
  }
  return entries;
}
