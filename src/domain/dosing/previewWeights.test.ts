import { createDoseRule } from '../../../test/factories/medications';
import { listPreviewWeights } from './previewWeights';

test.each([
  [{}, [3, 10, 25, 70, 120]],
  [{ minWeightKg: 0, maxWeightKg: 10 }, [3, 10]],
  [{ maxWeightKg: 25, isMaxWeightInclusive: false }, [3, 10, 24.9]],
  [{ minWeightKg: 40, maxWeightKg: 50 }, [40, 50]],
])('the band %j is previewed at %j kg', (band, expectedWeights) => {
  expect(listPreviewWeights(createDoseRule(band)).map(Number)).toEqual(
    expectedWeights,
  );
});
