import { formatWeightKg } from './formatDose';
import {
  hasWeightTimedOut,
  parseWeight,
  WEIGHT_IDLE_TIMEOUT_MS,
  type WeightUnit,
} from './weight';

test.each<[string, WeightUnit, string]>([
  ['22', 'lb', '10.0 kg'],
  ['1', 'lb', '0.5 kg'],
  ['22.15623', 'lb', '10.1 kg'],
  ['12,5', 'kg', '12.5 kg'],
  ['3.25', 'kg', '3.25 kg'],
  ['0.5', 'kg', '0.5 kg'],
  ['300', 'kg', '300.0 kg'],
  ['0.9', 'lb', 'outOfRange'],
  ['0.49', 'kg', 'outOfRange'],
  ['300.1', 'kg', 'outOfRange'],
  ['662', 'lb', 'outOfRange'],
  ['1.2.5', 'kg', 'malformed'],
  ['1,000', 'kg', 'ambiguous'],
])('%s %s is %s', (text, unit, expected) => {
  const parsed = parseWeight(text, unit);
  expect(parsed.isValid ? formatWeightKg(parsed.weight.kg) : parsed.error).toBe(
    expected,
  );
});

test.each([
  [WEIGHT_IDLE_TIMEOUT_MS - 1, false],
  [WEIGHT_IDLE_TIMEOUT_MS, true],
  [-1, true],
])('after %d ms the weight has timed out: %s', (elapsedMs, expected) => {
  expect(hasWeightTimedOut(5000, 5000 + elapsedMs)).toBe(expected);
});
