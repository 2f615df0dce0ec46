import { type LedgerEntry, roundToCents } from './ledger';
import type { Period } from './periods';

export interface PayTotals {
  regularMinutes: number;
  overtimeMinutes: number;
  /** Every hour, overtime included, at its shift's rate. */
  baseCents: number;
  premiumCents: number;
  grossCents: number;
  overlapCount: number;
}

function findFirstIndexFrom(
  ledger: readonly LedgerEntry[],
  day: number,
): number {
  let low = 0;
  let high = ledger.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ledger[middle]?.day ?? Infinity) < day) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The entries that start in `period`. `ledger` must be in order of start. */
export function selectPeriodEntries<Entry extends LedgerEntry>(
  ledger: readonly Entry[],
  period: Period,
): Entry[] {
  return ledger.slice(
    findFirstIndexFrom(ledger, period.firstDay),
    findFirstIndexFrom(ledger, period.lastDay + 1),
  );
}

/** Rounds each job to whole cents, as its own pay stub does, so that jobs add up to the total. */
export function sumEntries(entries: readonly LedgerEntry[]): PayTotals {
  const totals: PayTotals = {
    regularMinutes: 0,
    overtimeMinutes: 0,
    baseCents: 0,
    premiumCents: 0,
    grossCents: 0,
    overlapCount: 0,
  };
  const amountsByJob = new Map<
    string | null,
    { base: number; premium: number }
  >();
  for (const entry of entries) {
    totals.regularMinutes += entry.paidMinutes - entry.overtimeMinutes;
    totals.overtimeMinutes += entry.overtimeMinutes;
    totals.overlapCount += entry.hasOverlap ? 1 : 0;
    const amounts = amountsByJob.get(entry.shift.jobId) ?? {
      base: 0,
      premium: 0,
    };
    amounts.base += entry.baseAmount;
    amounts.premium += entry.premiumAmount;
    amountsByJob.set(entry.shift.jobId, amounts);
  }
  amountsByJob.forEach(({ base, premium }) => {
    totals.baseCents += roundToCents(base);
    totals.premiumCents += roundToCents(premium);
  });
  totals.grossCents = totals.baseCents + totals.premiumCents;
  return totals;
}

export function summarizePeriod(
  ledger: readonly LedgerEntry[],
  period: Period,
): PayTotals {
  return sumEntries(selectPeriodEntries(ledger, period));
}
