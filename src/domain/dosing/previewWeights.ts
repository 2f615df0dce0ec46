import Big from 'big.js';

import type { WeightBand } from './formulary';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './weight';
import { isWeightInBand } from './weightBand';

const SAMPLE_WEIGHTS_KG = [3, 10, 25, 70, 120];
const BOUND_STEP_KG = 0.1;

/** The sample weights inside `band`, with the weights at or just inside its bounds. */
export function listPreviewWeights(band: WeightBand): Big[] {
  const { minWeightKg, maxWeightKg } = band;
  const weights = [...SAMPLE_WEIGHTS_KG];
  if (minWeightKg !== null) {
    const step = band.isMinWeightInclusive ? 0 : BOUND_STEP_KG;
    weights.push(new Big(minWeightKg).plus(step).toNumber());
  }
  if (maxWeightKg !== null) {
    const step = band.isMaxWeightInclusive ? 0 : BOUND_STEP_KG;
    weights.push(new Big(maxWeightKg).minus(step).toNumber());
  }
  return [...new Set(weights)]
    .filter((weight) => weight >= MIN_WEIGHT_KG && weight <= MAX_WEIGHT_KG)
    .sort((left, right) => left - right)
    .map((weight) => new Big(weight))
    .filter((weight) => isWeightInBand(weight, band));
}
