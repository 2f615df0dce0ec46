import Big from 'big.js';

import { MINUTES_PER_HOUR } from './calculateDose';

const MIN_MEASURABLE_VOLUME_ML = 0.1;
export const DRIP_SETS_DROPS_PER_ML = [60, 20, 15, 10];

export interface Syringe {
  capacityMl: number;
  /** Distance between numbered graduations. */
  labelStepMl: number;
  graduationStepMl: number;
}

const SYRINGES: Syringe[] = [
  { capacityMl: 1, labelStepMl: 0.2, graduationStepMl: 0.05 },
  { capacityMl: 3, labelStepMl: 0.5, graduationStepMl: 0.1 },
  { capacityMl: 5, labelStepMl: 1, graduationStepMl: 0.2 },
  { capacityMl: 10, labelStepMl: 2, graduationStepMl: 0.5 },
  { capacityMl: 20, labelStepMl: 5, graduationStepMl: 1 },
  { capacityMl: 30, labelStepMl: 5, graduationStepMl: 1 },
  { capacityMl: 60, labelStepMl: 10, graduationStepMl: 2 },
];

export function roundVolume(volumeMl: Big): Big {
  return volumeMl.round(2, Big.roundHalfUp);
}

export function isTooSmallToMeasure(volumeMl: Big): boolean {
  return volumeMl.lt(MIN_MEASURABLE_VOLUME_ML);
}

/** Returns the smallest syringe that holds `volumeMl`, if any does. */
export function selectSyringe(volumeMl: Big): Syringe | undefined {
  return SYRINGES.find(({ capacityMl }) =>
    roundVolume(volumeMl).lte(capacityMl),
  );
}

/** Whole drops, or two significant digits under 10, where a whole drop is over 10% of the rate. */
export function calculateDropsPerMinute(
  mlPerHour: Big,
  dropsPerMl: number,
): Big {
  const dropRate = mlPerHour.times(dropsPerMl).div(MINUTES_PER_HOUR);
  return dropRate.lt(10)
    ? dropRate.prec(2, Big.roundHalfUp)
    : dropRate.round(0, Big.roundHalfUp);
}

export function listGraduations(syringe: Syringe) {
  const step = new Big(syringe.graduationStepMl);
  const stepCount = new Big(syringe.capacityMl).div(step).toNumber();
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ml: step.times(index).toNumber(),
    isLabeled: step.times(index).mod(syringe.labelStepMl).eq(0),
  }));
}
