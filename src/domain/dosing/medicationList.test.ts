import {
  createDoseRule,
  createMedication,
} from '../../../test/factories/medications';
import { formatVial } from './formatDose';
import { hasOtherVial, searchMedications } from './medicationList';

const midazolam = createMedication({
  name: 'Midazolam',
  concentrationMgPerMl: 5,
  rules: [createDoseRule({ indication: 'Seizure' })],
});
const epinephrine = createMedication({ concentrationMgPerMl: 1 });
const medications = [
  midazolam,
  epinephrine,
  createMedication({ name: 'Naloxone', concentrationMgPerMl: 0.4 }),
  createMedication(),
];

test.each([
  ['versed', ['Midazolam 5 mg/mL']],
  ['narc', ['Naloxone 0.4 mg/mL']],
  ['midazolan', ['Midazolam 5 mg/mL']],
  ['epi', ['Epinephrine 0.1 mg/mL', 'Epinephrine 1 mg/mL']],
  ['seizure', ['Midazolam 5 mg/mL']],
  ['ketamine', []],
])('the query %p finds %j', (query, expectedVials) => {
  expect(searchMedications(medications, query).map(formatVial)).toEqual(
    expectedVials,
  );
});

test('only a drug in two concentrations has another vial', () => {
  expect(hasOtherVial(medications, epinephrine)).toBe(true);
  expect(hasOtherVial(medications, midazolam)).toBe(false);
});
