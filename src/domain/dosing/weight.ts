import Big from 'big.js';

import { type NumberInputError, parseNumberInput } from '../numberInput';

export type WeightUnit = 'kg' | 'lb';

export interface Weight {
  /** The only value that enters a calculation. */
  kg: Big;
  lb: Big;
}

export type WeightError = NumberInputError | 'outOfRange';

export type ParsedWeight =
  { isValid: true; weight: Weight } | { isValid: false; error: WeightError };

export const MIN_WEIGHT_KG = 0.5;
export const MAX_WEIGHT_KG = 300;
export const WEIGHT_IDLE_TIMEOUT_MS = 30 * 60 * 1000;

const LB_PER_KG = '2.2046';

function convertWeight(value: Big, unit: WeightUnit): Weight {
  return unit === 'kg'
    ? { kg: value, lb: value.times(LB_PER_KG).round(1, Big.roundHalfUp) }
    : { kg: value.div(LB_PER_KG).round(1, Big.roundHalfUp), lb: value };
}

export function parseWeight(text: string, unit: WeightUnit): ParsedWeight {
  const parsedNumber = parseNumberInput(text);
  if (!parsedNumber.isValid) {
    return parsedNumber;
  }
  const weight = convertWeight(parsedNumber.value, unit);
  if (weight.kg.lt(MIN_WEIGHT_KG) || weight.kg.gt(MAX_WEIGHT_KG)) {
    return { isValid: false, error: 'outOfRange' };
  }
  return { isValid: true, weight };
}

/** A clock that was set back also counts as idle, since the elapsed time is then unknown. */
export function hasWeightTimedOut(lastUsedAt: number, now: number): boolean {
  return now < lastUsedAt || now - lastUsedAt >= WEIGHT_IDLE_TIMEOUT_MS;
}
