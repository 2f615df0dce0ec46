import Big from 'big.js';

import type { Concentration, DoseFormula, DoseUnit } from './formulary';
import { getAmountPerMl } from './units';
import { hasWeightBand, isWeightInBand } from './weightBand';

/** `low` equals `high` for a single value. */
export interface AmountRange {
  low: Big;
  high: Big;
}

/** No value is rounded. */
export interface CalculatedDose {
  status: 'calculated';
  /** Before the minimum and the maximum dose apply. */
  unclampedAmount: AmountRange;
  amount: AmountRange;
  /** In mL, or in mL/h for an infusion. Null for a tablet or a shock. */
  volume: AmountRange | null;
  isMinApplied: boolean;
  isMaxApplied: boolean;
}

export type DoseOutcome =
  CalculatedDose | { status: 'weightRequired' | 'outsideBand' };

export const MINUTES_PER_HOUR = 60;

function mapRange(
  range: AmountRange,
  transform: (value: Big) => Big,
): AmountRange {
  const low = transform(range.low);
  return { low, high: isSingleValue(range) ? low : transform(range.high) };
}

export function isSingleValue(range: AmountRange): boolean {
  return range.low.eq(range.high);
}

export function requiresWeight(formula: DoseFormula): boolean {
  return formula.dosePerKg !== null || hasWeightBand(formula);
}

/** Returns the dose as the protocol states it: per kg, or fixed. */
export function getPrescribedRange(formula: DoseFormula): AmountRange {
  const low = formula.dosePerKg ?? formula.fixedDose;
  if (low === null) {
    throw new Error('dosePerKg and fixedDose are both null');
  }
  return { low: new Big(low), high: new Big(formula.upperDose ?? low) };
}

function clampAmount(amount: Big, formula: DoseFormula): Big {
  const { minSingleDose, maxSingleDose } = formula;
  const raisedAmount =
    minSingleDose !== null && amount.lt(minSingleDose)
      ? new Big(minSingleDose)
      : amount;
  return maxSingleDose !== null && raisedAmount.gt(maxSingleDose)
    ? new Big(maxSingleDose)
    : raisedAmount;
}

function calculateVolume(
  amount: AmountRange,
  unit: DoseUnit,
  vial: Concentration,
): AmountRange | null {
  if (unit === 'mL') {
    return amount;
  }
  const amountPerMl = getAmountPerMl(vial, unit);
  return amountPerMl && mapRange(amount, (value) => value.div(amountPerMl));
}

export function calculateDose(
  vial: Concentration,
  formula: DoseFormula,
  weightKg: Big | null,
): DoseOutcome {
  if (weightKg === null && requiresWeight(formula)) {
    return { status: 'weightRequired' };
  }
  if (weightKg !== null && !isWeightInBand(weightKg, formula)) {
    return { status: 'outsideBand' };
  }
  const multiplier = formula.dosePerKg !== null && weightKg ? weightKg : 1;
  const unclampedAmount = mapRange(getPrescribedRange(formula), (value) =>
    value.times(multiplier),
  );
  const amount = mapRange(unclampedAmount, (value) =>
    clampAmount(value, formula),
  );
  // Multiplying before the division keeps an exact tie exact.
  const deliveredAmount = formula.isInfusion
    ? mapRange(amount, (value) => value.times(MINUTES_PER_HOUR))
    : amount;
  return {
    status: 'calculated',
    unclampedAmount,
    amount,
    volume: calculateVolume(deliveredAmount, formula.unit, vial),
    isMinApplied: amount.low.gt(unclampedAmount.low),
    isMaxApplied: amount.high.lt(unclampedAmount.high),
  };
}
