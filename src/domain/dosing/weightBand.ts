import type Big from 'big.js';

import type { WeightBand } from './formulary';

export function hasWeightBand(band: WeightBand): boolean {
  return band.minWeightKg !== null || band.maxWeightKg !== null;
}

export function isWeightInBand(weightKg: Big, band: WeightBand): boolean {
  const { minWeightKg, maxWeightKg } = band;
  const satisfiesMin =
    minWeightKg === null ||
    weightKg.gt(minWeightKg) ||
    (band.isMinWeightInclusive && weightKg.eq(minWeightKg));
  const satisfiesMax =
    maxWeightKg === null ||
    weightKg.lt(maxWeightKg) ||
    (band.isMaxWeightInclusive && weightKg.eq(maxWeightKg));
  return satisfiesMin && satisfiesMax;
}
