import type Big from 'big.js';

import { type CalculatedDose, MINUTES_PER_HOUR } from './calculateDose';
import {
  formatConcentration,
  formatDose,
  formatPrescribedDose,
  formatVolume,
  formatWeightKg,
} from './formatDose';
import type { Concentration, DoseFormula } from './formulary';

export interface Arithmetic {
  /** Null for a fixed dose. Ends in the dose before any limit applies. */
  doseEquation: string | null;
  volumeEquation: string | null;
}

export function formatArithmetic(
  vial: Concentration,
  formula: DoseFormula,
  weightKg: Big | null,
  dose: CalculatedDose,
): Arithmetic {
  const volume = formatVolume(dose, formula);
  const concentration = formatConcentration(vial, formula.unit);
  const perHour = formula.isInfusion ? ` × ${MINUTES_PER_HOUR} min` : '';
  const division = concentration ? ` ÷ ${concentration}` : '';
  return {
    doseEquation:
      weightKg && formula.dosePerKg !== null
        ? `${formatWeightKg(weightKg)} × ${formatPrescribedDose(formula)} = ${formatDose(dose.unclampedAmount, formula)}`
        : null,
    volumeEquation:
      volume &&
      `${formatDose(dose.amount, formula)}${perHour}${division} = ${volume}`,
  };
}
