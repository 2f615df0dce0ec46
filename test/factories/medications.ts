import { randomUUID } from 'node:crypto';

import type { DoseRule, Medication } from '../../src/domain/dosing/formulary';

/** 0.01 mg/kg with a 0.5 mg maximum, the rule of the acceptance checks. */
export function createDoseRule(overrides: Partial<DoseRule> = {}): DoseRule {
  return {
    id: randomUUID(),
    indication: 'Bradycardia',
    route: 'IV/IO',
    population: '',
    unit: 'mg',
    dosePerKg: 0.01,
    fixedDose: null,
    upperDose: null,
    minSingleDose: null,
    maxSingleDose: 0.5,
    isInfusion: false,
    minWeightKg: null,
    maxWeightKg: null,
    isMinWeightInclusive: true,
    isMaxWeightInclusive: true,
    instructions: '',
    requiresMedicalControl: false,
    protocolId: null,
    ...overrides,
  };
}

export function createFixedRule(
  fixedDose: number,
  overrides: Partial<DoseRule> = {},
): DoseRule {
  return createDoseRule({
    fixedDose,
    dosePerKg: null,
    maxSingleDose: null,
    population: 'Adult',
    ...overrides,
  });
}

export function createMedication(overrides: Partial<Medication> = {}) {
  const medication: Medication = {
    id: randomUUID(),
    name: 'Epinephrine',
    presentation: '',
    unit: 'mg',
    concentrationMgPerMl: 0.1,
    concentrationUnitsPerMl: null,
    rules: [createDoseRule()],
    ...overrides,
  };
  return {
    ...medication,
    agencyId: randomUUID(),
    pubchemCid: null,
    updatedAt: '2027-01-04T12:00:00Z',
    rules: medication.rules.map((rule) => ({
      ...rule,
      medicationId: medication.id,
    })),
  };
}
