import Big from 'big.js';

import {
  createDoseRule,
  createFixedRule,
  createMedication,
} from '../../../test/factories/medications';
import { groupByIndication, listDoses, partitionDoses } from './listDoses';

test('exactly one band is offered at a boundary', () => {
  const medication = createMedication({
    rules: [
      createFixedRule(0.5, { maxWeightKg: 25, isMaxWeightInclusive: false }),
      createFixedRule(1, { minWeightKg: 25 }),
    ],
  });
  const { matching } = partitionDoses(listDoses([medication], new Big(25)));
  expect(matching.map(({ rule }) => rule.fixedDose)).toEqual([1]);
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

  test.each([
    [10, ['Child'], ['Adult']],
    [80, ['Adult'], []],
  ])('at %d kg, %j match and %j are set apart', (weight, ...expected) => {
    const { matching, otherPopulations } = partitionDoses(
      listDoses([medication], new Big(weight)),
    );
    expect(
      [matching, otherPopulations].map((entries) =>
        entries.map(({ rule }) => rule.population),
      ),
    ).toEqual(expected);
  });
});
