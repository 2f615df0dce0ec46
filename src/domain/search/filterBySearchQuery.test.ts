import { filterBySearchQuery } from './filterBySearchQuery';

const names = ['Midazolam', 'Naloxone', 'Epinephrine 1 mg/mL', 'Normal saline'];

it.each([
  ['versed', ['Midazolam']],
  ['n', ['Naloxone', 'Normal saline']],
  ['epi', ['Epinephrine 1 mg/mL']],
  ['naloxne', ['Naloxone']],
  ['normal sal', ['Normal saline']],
  ['ativan', []],
  ['', names],
])('filters by %j', (query, expectedNames) => {
  expect(filterBySearchQuery(names, query, (name) => name)).toEqual(
    expectedNames,
  );
});
