import Big from 'big.js';

import {
  createDoseRule,
  createFixedRule,
  createMedication,
} from '../../../test/factories/medications';
import { calculateDose } from './calculateDose';
import { formatArithmetic } from './formatArithmetic';
import { formatDose, formatVolume } from './formatDose';
import type { DoseRule, Medication } from './formulary';

function calculate(
  rule: DoseRule,
  weight: number | null,
  vialOverrides: Partial<Medication> = {},
) {
  const vial = createMedication(vialOverrides);
  const weightKg = weight === null ? null : new Big(weight);
  const outcome = calculateDose(vial, rule, weightKg);
  if (outcome.status !== 'calculated') {
    return outcome;
  }
  return {
    ...outcome,
    ...formatArithmetic(vial, rule, weightKg, outcome),
    dose: formatDose(outcome.amount, rule),
    volume: formatVolume(outcome, rule),
  };
}

describe('a per-kg dose', () => {
  test('is capped at the maximum', () => {
    expect(calculate(createDoseRule(), 60)).toMatchObject({
      dose: '0.5 mg',
      volume: '5.00 mL',
      isMaxApplied: true,
    });
  });

  test('is not capped when it equals the maximum', () => {
    const rule = createDoseRule({ dosePerKg: 0.1, maxSingleDose: 0.3 });
    expect(calculate(rule, 3)).toMatchObject({
      dose: '0.3 mg',
      isMaxApplied: false,
    });
  });

  test('is raised to the minimum', () => {
    const rule = createDoseRule({ dosePerKg: 0.02, minSingleDose: 0.1 });
    expect(calculate(rule, 3)).toMatchObject({
      dose: '0.1 mg',
      isMinApplied: true,
    });
  });

  test('is not rounded, while its volume rounds half up', () => {
    expect(
      calculate(createDoseRule(), 14.5, { concentrationMgPerMl: 1 }),
    ).toMatchObject({ dose: '0.145 mg', volume: '0.15 mL' });
  });

  test('requires a weight', () => {
    expect(calculate(createDoseRule(), null).status).toBe('weightRequired');
  });

  test('shows its arithmetic before and after the cap', () => {
    expect(calculate(createDoseRule(), 60)).toMatchObject({
      doseEquation: '60.0 kg × 0.01 mg/kg = 0.6 mg',
      volumeEquation: '0.5 mg ÷ 0.1 mg/mL = 5.00 mL',
    });
  });
});

describe('a fixed dose', () => {
  test('needs no weight when it has no band', () => {
    expect(calculate(createFixedRule(1), null)).toMatchObject({
      dose: '1 mg',
      volume: '10.00 mL',
    });
  });

  test('is not multiplied by the weight', () => {
    expect(calculate(createFixedRule(1), 80)).toMatchObject({ dose: '1 mg' });
  });

  test('requires a weight when it has a band', () => {
    const rule = createFixedRule(1, { minWeightKg: 25 });
    expect(calculate(rule, null).status).toBe('weightRequired');
  });
});

describe('a weight band', () => {
  test.each([
    [{ minWeightKg: 25 }, 24.9, 'outsideBand'],
    [{ minWeightKg: 25 }, 25, 'calculated'],
    [{ minWeightKg: 25, isMinWeightInclusive: false }, 25, 'outsideBand'],
    [{ maxWeightKg: 25 }, 25, 'calculated'],
    [{ maxWeightKg: 25, isMaxWeightInclusive: false }, 25, 'outsideBand'],
    [{ maxWeightKg: 25 }, 25.01, 'outsideBand'],
  ])('%j at %d kg is %s', (band, weight, expectedStatus) => {
    expect(calculate(createFixedRule(1, band), weight).status).toBe(
      expectedStatus,
    );
  });
});

describe('a dose range', () => {
  const fentanyl = { concentrationMgPerMl: 0.05 };
  const perKgRange = createDoseRule({
    unit: 'mcg',
    dosePerKg: 1,
    upperDose: 2,
    maxSingleDose: 100,
  });

  test('has a volume for each end', () => {
    const rule = createFixedRule(25, { upperDose: 50, unit: 'mcg' });
    expect(calculate(rule, null, fentanyl)).toMatchObject({
      dose: '25 to 50 mcg',
      volume: '0.50 to 1.00 mL',
    });
  });

  test('caps only the end that exceeds the maximum', () => {
    expect(calculate(perKgRange, 70, fentanyl)).toMatchObject({
      dose: '70 to 100 mcg',
      isMaxApplied: true,
    });
  });

  test('becomes one value when both ends are capped', () => {
    expect(calculate(perKgRange, 120, fentanyl)).toMatchObject({
      dose: '100 mcg',
    });
  });
});

describe('an infusion', () => {
  test('converts mcg/kg/min to mL/h', () => {
    const rule = createDoseRule({
      unit: 'mcg',
      dosePerKg: 5,
      maxSingleDose: null,
      isInfusion: true,
    });
    expect(calculate(rule, 70, { concentrationMgPerMl: 1.6 })).toMatchObject({
      doseEquation: '70.0 kg × 5 mcg/kg/min = 350 mcg/min',
      volumeEquation: '350 mcg/min × 60 min ÷ 1600 mcg/mL = 13.13 mL/h',
    });
  });

  test('converts mg/min to mL/h', () => {
    const rule = createFixedRule(2, { isInfusion: true });
    expect(calculate(rule, null, { concentrationMgPerMl: 4 })).toMatchObject({
      dose: '2 mg/min',
      volume: '30.00 mL/h',
    });
  });
});

describe('the volume', () => {
  const noMass = { concentrationMgPerMl: null };

  test.each<[DoseRule['unit'], Partial<Medication>, string | null]>([
    ['g', { concentrationMgPerMl: 500 }, '4.00 mL'],
    ['mEq', { ...noMass, unit: 'mEq', concentrationUnitsPerMl: 1 }, '2.00 mL'],
    ['mEq', { concentrationMgPerMl: 84 }, null],
    ['mg', { ...noMass, unit: 'units', concentrationUnitsPerMl: 1 }, null],
    ['mg', noMass, null],
    ['J', { ...noMass, unit: 'J' }, null],
  ])('of 2 %s from %j is %p', (unit, vial, expectedVolume) => {
    expect(calculate(createFixedRule(2, { unit }), null, vial)).toMatchObject({
      volume: expectedVolume,
    });
  });

  test('is never shown as 0.00 mL', () => {
    expect(
      calculate(createDoseRule(), 0.5, { concentrationMgPerMl: 4 }),
    ).toMatchObject({ volume: '0.0013 mL' });
  });
});
