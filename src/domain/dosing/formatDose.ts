import Big, { type BigSource } from 'big.js';

import {
  type AmountRange,
  type CalculatedDose,
  getPrescribedRange,
} from './calculateDose';
import type { Concentration, DoseFormula } from './formulary';
import { getAmountPerMl } from './units';
import { isTooSmallToMeasure, roundVolume } from './volume';
import type { Weight } from './weight';

/** Plain notation with a leading zero and no trailing zero. */
export function formatAmount(amount: BigSource): string {
  return new Big(amount).toFixed();
}

/** A range is joined by "to", since a dash can be misread as a minus sign. */
export function formatRange(
  range: AmountRange,
  formatValue: (value: Big) => string = formatAmount,
): string {
  const low = formatValue(range.low);
  const high = formatValue(range.high);
  return low === high ? low : `${low} to ${high}`;
}

/** At least one decimal, and every decimal that was typed. */
export function formatWeightKg(weightKg: Big): string {
  const isWhole = weightKg.mod(1).eq(0);
  return `${isWhole ? weightKg.toFixed(1) : weightKg.toFixed()} kg`;
}

export function formatTwoSignificantDigits(value: Big): string {
  const roundedValue = value.prec(2, Big.roundHalfUp);
  return roundedValue.toFixed(Math.max(0, 1 - roundedValue.e));
}

/** Two decimals, unless they would read 0.00. */
function formatVolumeValue(volumeMl: Big): string {
  const roundedVolume = roundVolume(volumeMl);
  return roundedVolume.eq(0)
    ? formatTwoSignificantDigits(volumeMl)
    : roundedVolume.toFixed(2);
}

type DoseMeasure = Pick<DoseFormula, 'unit' | 'isInfusion'>;

export function getDoseUnitLabel(formula: DoseMeasure): string {
  return formula.isInfusion ? `${formula.unit}/min` : formula.unit;
}

function getVolumeUnitLabel(formula: DoseFormula): string {
  return formula.isInfusion ? 'mL/h' : 'mL';
}

export function formatDose(amount: AmountRange, formula: DoseFormula): string {
  return `${formatRange(amount)} ${getDoseUnitLabel(formula)}`;
}

export function formatQuantity(
  amount: BigSource,
  formula: DoseMeasure,
): string {
  return `${formatAmount(amount)} ${getDoseUnitLabel(formula)}`;
}

/** Null when the dose has no volume, or is itself that volume. */
export function formatVolume(
  { volume }: CalculatedDose,
  formula: DoseFormula,
): string | null {
  if (!volume || (formula.unit === 'mL' && !formula.isInfusion)) {
    return null;
  }
  return `${formatRange(volume, formatVolumeValue)} ${getVolumeUnitLabel(formula)}`;
}

/** Null from 0.1 mL up, where two decimals are at most 5% off. */
export function formatSmallVolume(
  { volume }: CalculatedDose,
  formula: DoseFormula,
): string | null {
  if (!volume || !isTooSmallToMeasure(volume.low)) {
    return null;
  }
  const values = formatRange(volume, (value) =>
    isTooSmallToMeasure(value)
      ? formatTwoSignificantDigits(value)
      : formatVolumeValue(value),
  );
  return `${values} ${getVolumeUnitLabel(formula)}`;
}

/** The dose as the protocol states it, such as "2 to 20 mcg/kg/min". */
export function formatPrescribedDose(formula: DoseFormula): string {
  const perKg = formula.dosePerKg === null ? '' : '/kg';
  const perMinute = formula.isInfusion ? '/min' : '';
  return `${formatRange(getPrescribedRange(formula))} ${formula.unit}${perKg}${perMinute}`;
}

export function formatConcentration(
  vial: Concentration,
  unit = vial.unit,
): string | null {
  const amountPerMl = getAmountPerMl(vial, unit);
  return amountPerMl && `${formatAmount(amountPerMl)} ${unit}/mL`;
}

export function formatVial(vial: Concentration & { name: string }): string {
  return `${vial.name} ${formatConcentration(vial) ?? ''}`.trim();
}

export function formatWeightLb(weightLb: Big): string {
  return `${formatAmount(weightLb)} lb`;
}

export function formatWeight({ kg, lb }: Weight): string {
  return `${formatWeightKg(kg)} = ${formatWeightLb(lb)}`;
}
