import Big from 'big.js';

import { type Concentration, DOSE_UNITS, type DoseUnit } from './formulary';

const MG_PER_MASS_UNIT: Partial<Record<DoseUnit, string>> = {
  mcg: '0.001',
  mg: '1',
  g: '1000',
};

/** The units in which a medication labelled in `labelUnit` can be dosed. */
export function listCompatibleUnits(labelUnit: DoseUnit): DoseUnit[] {
  return DOSE_UNITS.filter(
    (unit) =>
      convertAmount(new Big(1), unit, labelUnit) !== null ||
      (unit === 'mL' && labelUnit !== 'J'),
  );
}

/** Returns null when the units differ and are not both mass units. */
export function convertAmount(
  amount: Big,
  sourceUnit: DoseUnit,
  targetUnit: DoseUnit,
): Big | null {
  if (sourceUnit === targetUnit) {
    return amount;
  }
  const sourceFactor = MG_PER_MASS_UNIT[sourceUnit];
  const targetFactor = MG_PER_MASS_UNIT[targetUnit];
  return sourceFactor && targetFactor
    ? amount.times(sourceFactor).div(targetFactor)
    : null;
}

/** Returns the amount of `unit` in 1 mL, or null when the vial does not define it. */
export function getAmountPerMl(
  vial: Concentration,
  unit: DoseUnit,
): Big | null {
  if (vial.concentrationMgPerMl !== null) {
    return convertAmount(new Big(vial.concentrationMgPerMl), 'mg', unit);
  }
  if (vial.concentrationUnitsPerMl !== null && vial.unit === unit) {
    return new Big(vial.concentrationUnitsPerMl);
  }
  return null;
}
