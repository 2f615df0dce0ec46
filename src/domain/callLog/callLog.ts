import Big from 'big.js';
import dayjs from 'dayjs';

import { formatAmount } from '../dosing/formatDose';
import type { DoseUnit } from '../dosing/formulary';
import { convertAmount } from '../dosing/units';

/** A log left open this long belongs to an earlier patient. */
const MAX_IDLE_MS = 12 * 60 * 60 * 1000;

export interface GivenDose {
  medicationName: string;
  /** A decimal string. For an infusion, the amount a minute. */
  amount: string;
  unit: DoseUnit;
  isInfusion: boolean;
  route: string;
}

export interface CallLogEntry extends GivenDose {
  id: string;
  givenAtMs: number;
}

/** The doses given to one patient, oldest first. It has at least one entry. */
export interface CallLog {
  id: string;
  isClosed: boolean;
  entries: CallLogEntry[];
}

export interface MedicationSummary {
  doseCount: number;
  lastEntry: CallLogEntry;
  /** Such as `0.6 mg`. Null when only infusions or shocks were given. */
  totalText: string | null;
}

export function getLastDoseTime(log: CallLog): number {
  return log.entries[log.entries.length - 1]?.givenAtMs ?? 0;
}

export function findOpenLog(
  logs: Iterable<CallLog>,
  nowMs: number,
): CallLog | undefined {
  return [...logs].find(
    (log) => !log.isClosed && nowMs - getLastDoseTime(log) < MAX_IDLE_MS,
  );
}

/** Sums in the unit of the latest dose. Unlike units are listed side by side. */
function formatTotal(entries: CallLogEntry[]): string | null {
  const totals: { amount: Big; unit: DoseUnit }[] = [];
  const boluses = entries.filter(
    (dose) => !dose.isInfusion && dose.unit !== 'J',
  );
  for (const { amount, unit } of boluses.reverse()) {
    const total = totals.find((sum) =>
      convertAmount(sum.amount, sum.unit, unit),
    );
    const addend = total && convertAmount(new Big(amount), unit, total.unit);
    if (addend) {
      total.amount = total.amount.plus(addend);
    } else {
      totals.push({ amount: new Big(amount), unit });
    }
  }
  const parts = totals.map(
    ({ amount, unit }) => `${formatAmount(amount)} ${unit}`,
  );
  return parts.join(' + ') || null;
}

/** Covers every concentration and route of the medication with that name. */
export function summarizeMedication(
  log: CallLog | undefined,
  medicationName: string,
): MedicationSummary | null {
  const entries = (log?.entries ?? []).filter(
    (entry) =>
      entry.medicationName.toLowerCase() === medicationName.toLowerCase(),
  );
  const lastEntry = entries[entries.length - 1];
  return lastEntry
    ? { doseCount: entries.length, lastEntry, totalText: formatTotal(entries) }
    : null;
}

/** Such as `14:32 Epinephrine 1 mg IV`, in the device's time zone. */
export function formatEntry(entry: CallLogEntry): string {
  const time = dayjs(entry.givenAtMs).format('HH:mm');
  const unit = entry.isInfusion ? `${entry.unit}/min` : entry.unit;
  return `${time} ${entry.medicationName} ${formatAmount(new Big(entry.amount))} ${unit} ${entry.route}`;
}

/** Appends the entries that `notes` lacks, so a second insertion repeats none. */
export function appendLogToNotes(notes: string, log: CallLog): string {
  let unmatchedNotes = notes;
  const newLines = log.entries.map(formatEntry).filter((line) => {
    // Two equal doses in one minute need two lines.
    const isPresent = unmatchedNotes.includes(line);
    unmatchedNotes = unmatchedNotes.replace(line, '');
    return !isPresent;
  });
  return newLines.length === 0
    ? notes
    : [notes.trimEnd(), ...newLines, ''].join('\n').trimStart();
}
