import type Big from 'big.js';

import { calculateDose, type DoseOutcome } from './calculateDose';
import type { DoseRule, Medication } from './formulary';
import { hasWeightBand, isWeightInBand } from './weightBand';

export interface DoseEntry {
  medication: Medication;
  rule: DoseRule;
  outcome: DoseOutcome;
  /** For a rule with no band: the rule of another population whose band holds the weight. */
  bandedAlternative: DoseRule | undefined;
}

export interface IndicationGroup {
  indication: string;
  entries: DoseEntry[];
}

/** Ignores case, spacing and a final period, as the server does. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|\.$/g, '');
}

function findBandedAlternative(
  medication: Medication,
  rule: DoseRule,
  weightKg: Big | null,
): DoseRule | undefined {
  if (weightKg === null || hasWeightBand(rule)) {
    return undefined;
  }
  return medication.rules.find(
    (candidate) =>
      hasWeightBand(candidate) &&
      isWeightInBand(weightKg, candidate) &&
      normalizeName(candidate.indication) === normalizeName(rule.indication) &&
      rule.population !== '' &&
      normalizeName(candidate.population) !== normalizeName(rule.population),
  );
}

export function createDoseEntry(
  medication: Medication,
  rule: DoseRule,
  weightKg: Big | null,
): DoseEntry {
  return {
    medication,
    rule,
    outcome: calculateDose(medication, rule, weightKg),
    bandedAlternative: findBandedAlternative(medication, rule, weightKg),
  };
}

export function listDoses(
  medications: readonly Medication[],
  weightKg: Big | null,
  includesRule: (rule: DoseRule) => boolean = () => true,
): DoseEntry[] {
  return medications.flatMap((medication) =>
    medication.rules
      .filter(includesRule)
      .map((rule) => createDoseEntry(medication, rule, weightKg)),
  );
}

/** Keeps an adult dose with no band apart from the doses for a child's weight. */
export function partitionDoses(entries: DoseEntry[]) {
  const offered = entries.filter(
    ({ outcome }) => outcome.status !== 'outsideBand',
  );
  return {
    matching: offered.filter((entry) => !entry.bandedAlternative),
    otherPopulations: offered.filter((entry) => entry.bandedAlternative),
    outsideBand: entries.filter(
      ({ outcome }) => outcome.status === 'outsideBand',
    ),
  };
}

/** Groups are alphabetical; entries keep their order. */
export function groupByIndication(entries: DoseEntry[]): IndicationGroup[] {
  const groups = new Map<string, IndicationGroup>();
  for (const entry of entries) {
    const { indication } = entry.rule;
    const key = normalizeName(indication);
    const group = groups.get(key) ?? { indication, entries: [] };
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, group]) => group);
}
