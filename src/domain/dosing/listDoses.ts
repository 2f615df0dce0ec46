import type Big from 'big.js';

import {
  calculateDose,
  type DoseOutcome,
  requiresWeight,
} from './calculateDose';
import type { DoseRule, Medication } from './formulary';
import { hasWeightBand, isWeightInBand } from './weightBand';

export interface DoseEntry {
  medication: Medication;
  rule: DoseRule;
  outcome: DoseOutcome;
}

export interface IndicationGroup {
  indication: string;
  entries: DoseEntry[];
}

/** Ignores case, spacing and a final period, as the server does. */
export function normalizeName(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s|\.$/g, '');
}

export function listDoses(
  medications: readonly Medication[],
  weightKg: Big | null,
  includesRule: (rule: DoseRule) => boolean = () => true,
): DoseEntry[] {
  return medications.flatMap((medication) =>
    medication.rules.filter(includesRule).map((rule) => ({
      medication,
      rule,
      outcome: calculateDose(medication, rule, weightKg),
    })),
  );
}

export function isOffered({ outcome }: DoseEntry): boolean {
  return outcome.status !== 'outsideBand';
}

/**
 * Separates the doses that the weight selects from fixed doses with no band,
 * which the medic selects by the patient's age.
 */
export function partitionByBasis(entries: DoseEntry[]): {
  weightBased: DoseEntry[];
  ageBased: DoseEntry[];
} {
  return {
    weightBased: entries.filter(({ rule }) => requiresWeight(rule)),
    ageBased: entries.filter(({ rule }) => !requiresWeight(rule)),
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

/** For a rule with no band, finds the rule of the same indication whose band holds `weightKg`. */
export function findBandedAlternative(
  medication: Medication,
  rule: DoseRule,
  weightKg: Big,
): DoseRule | undefined {
  if (hasWeightBand(rule)) {
    return undefined;
  }
  return medication.rules.find(
    (candidate) =>
      normalizeName(candidate.indication) === normalizeName(rule.indication) &&
      normalizeName(candidate.population) !== normalizeName(rule.population) &&
      hasWeightBand(candidate) &&
      isWeightInBand(weightKg, candidate),
  );
}

/** Returns the other concentrations in which the drug of `medication` is stocked. */
export function findOtherVials(
  medications: readonly Medication[],
  medication: Medication,
): Medication[] {
  const name = normalizeName(medication.name);
  return medications.filter(
    (candidate) =>
      candidate.id !== medication.id && normalizeName(candidate.name) === name,
  );
}
