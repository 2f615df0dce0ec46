import Big from 'big.js';

import {
  createDoseRule,
  createFixedRule,
  createMedication,
} from '../../../test/factories/medications';
import {
  findBandedAlternative,
  findOtherVials,
  groupByIndication,
  isOffered,
  listDoses,
} from './listDoses';

test('exactly one band is offered at a boundary', () => {
  const medication = createMedication({
    rules: [
      createFixedRule(0.5, { maxWeightKg: 25, isMaxWeightInclusive: false }),
      createFixedRule(1, { minWeightKg: 25 }),
    ],
  });
  const entries = listDoses([medication], new Big(25)).filter(isOffered);
  expect(entries.map(({ rule }) => rule.fixedDose)).toEqual([1]);
});

test('indications are grouped across medications, whatever their letter case', () => {
  const medications = ['Seizure', 'Pain', 'seizure'].map((indication) =>
    createMedication({ rules: [createDoseRule({ indication })] }),
  );
  const groups = groupByIndication(listDoses(medications, new Big(10)));
  expect(
    groups.map(({ indication, entries }) => [indication, entries.length]),
  ).toEqual([
    ['Pain', 1],
    ['Seizure', 2],
  ]);
});

describe('an adult dose with no band', () => {
  const adultRule = createFixedRule(1);
  const childRule = createDoseRule({ population: 'Child', maxWeightKg: 40 });
  const medication = createMedication({ rules: [adultRule, childRule] });

  test('has an alternative inside the pediatric band', () => {
    expect(findBandedAlternative(medication, adultRule, new Big(10))?.id).toBe(
      childRule.id,
    );
  });

  test('has no alternative above the pediatric band', () => {
    expect(
      findBandedAlternative(medication, adultRule, new Big(80)),
    ).toBeUndefined();
  });
});

test('other vials are the same drug at another concentration', () => {
  const dilute = createMedication();
  const concentrated = createMedication({ concentrationMgPerMl: 1 });
  const otherDrug = createMedication({ name: 'Atropine' });
  expect(findOtherVials([dilute, concentrated, otherDrug], dilute)).toEqual([
    concentrated,
  ]);
});
