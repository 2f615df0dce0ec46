export const DOSE_UNITS = [
  'mg',
  'mcg',
  'g',
  'mEq',
  'units',
  'mL',
  'J',
] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];

/** A null bound leaves that side of the band open. */
export interface WeightBand {
  minWeightKg: number | null;
  maxWeightKg: number | null;
  isMinWeightInclusive: boolean;
  isMaxWeightInclusive: boolean;
}

/** Exactly one of `dosePerKg` and `fixedDose` is set. All amounts are in `unit`. */
export interface DoseFormula extends WeightBand {
  unit: DoseUnit;
  dosePerKg: number | null;
  fixedDose: number | null;
  /** Upper end of a range that starts at `dosePerKg` or `fixedDose`. */
  upperDose: number | null;
  minSingleDose: number | null;
  maxSingleDose: number | null;
  /** Every amount is per minute. */
  isInfusion: boolean;
}

export interface DoseRule extends DoseFormula {
  id: string;
  indication: string;
  route: string;
  population: string;
  instructions: string;
  requiresMedicalControl: boolean;
  protocolId: string | null;
}

/** Both concentrations are null for a tablet, a fluid or a shock. */
export interface Concentration {
  /** The unit on the label of the vial. */
  unit: DoseUnit;
  concentrationMgPerMl: number | null;
  concentrationUnitsPerMl: number | null;
}

export interface Medication extends Concentration {
  id: string;
  name: string;
  presentation: string;
  rules: DoseRule[];
}
