import Big from 'big.js';
import fc from 'fast-check';

import {
  createDoseRule,
  createMedication,
} from '../../../test/factories/medications';
import { calculateDose } from './calculateDose';
import { formatAmount, formatVolume } from './formatDose';
import type { DoseRule } from './formulary';

fc.configureGlobal({ seed: 1309, numRuns: 2000 });

const amounts = fc
  .tuple(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: -4, max: 0 }))
  .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
const weights = fc
  .integer({ min: 50, max: 30_000 })
  .map((hundredths) => new Big(hundredths).div(100));
const sortedPairs = fc
  .tuple(amounts, amounts)
  .map((pair) => [Math.min(...pair), Math.max(...pair)] as const);
const rules = fc
  .tuple(sortedPairs, sortedPairs, fc.boolean(), fc.boolean(), fc.boolean())
  .map(([doses, limits, isRange, hasMinimum, isInfusion]) =>
    createDoseRule({
      id: 'rule',
      dosePerKg: doses[0],
      upperDose: isRange ? doses[1] : null,
      minSingleDose: hasMinimum ? limits[0] : null,
      maxSingleDose: limits[1],
      isInfusion,
    }),
  );

function calculate(rule: DoseRule, weightKg: Big, concentrationMgPerMl = 1) {
  const vial = createMedication({ concentrationMgPerMl });
  const outcome = calculateDose(vial, rule, weightKg);
  if (outcome.status !== 'calculated') {
    throw new Error(`Expected a dose at ${weightKg} kg: ${outcome.status}`);
  }
  return outcome;
}

function convertRuleToMcg(rule: DoseRule): DoseRule {
  const toMcg = (mg: number | null) => mg && new Big(mg).times(1000).toNumber();
  return {
    ...rule,
    unit: 'mcg',
    dosePerKg: toMcg(rule.dosePerKg),
    upperDose: toMcg(rule.upperDose),
    minSingleDose: toMcg(rule.minSingleDose),
    maxSingleDose: toMcg(rule.maxSingleDose),
  };
}

test('the dose is never above the maximum', () => {
  fc.assert(
    fc.property(rules, weights, (rule, weightKg) => {
      const { low, high } = calculate(rule, weightKg).amount;
      expect(low.lte(high) && high.lte(rule.maxSingleDose ?? 0)).toBe(true);
    }),
  );
});

test('the dose never decreases with weight', () => {
  fc.assert(
    fc.property(rules, weights, weights, (rule, firstKg, secondKg) => {
      const isAscending = firstKg.lte(secondKg);
      const lighter = calculate(rule, isAscending ? firstKg : secondKg).amount;
      const heavier = calculate(rule, isAscending ? secondKg : firstKg).amount;
      expect(heavier.low.gte(lighter.low)).toBe(true);
      expect(heavier.high.gte(lighter.high)).toBe(true);
    }),
  );
});

test('the volume is the same for a rule in mg and in mcg', () => {
  fc.assert(
    fc.property(rules, weights, amounts, (rule, weightKg, concentration) => {
      const mcgRule = convertRuleToMcg(rule);
      expect(
        formatVolume(calculate(mcgRule, weightKg, concentration), mcgRule),
      ).toBe(formatVolume(calculate(rule, weightKg, concentration), rule));
    }),
  );
});

test('the volume never reads zero', () => {
  fc.assert(
    fc.property(rules, weights, amounts, (rule, weightKg, concentration) => {
      const dose = calculate(rule, weightKg, concentration);
      expect(parseFloat(formatVolume(dose, rule) ?? '')).toBeGreaterThan(0);
    }),
  );
});

test('the dose has a leading zero, no trailing zero and no exponent', () => {
  fc.assert(
    fc.property(rules, weights, (rule, weightKg) => {
      expect(formatAmount(calculate(rule, weightKg).amount.low)).toMatch(
        /^\d+(\.\d*[1-9])?$/,
      );
    }),
  );
});
