import { searchHospitalsByName } from './nameSearch';

const HOSPITALS = [
  { name: "Children's Hospital at Mercy" },
  { name: 'Mercy General' },
  { name: "St. Mary's Medical Center" },
  { name: 'Saint José Hospital' },
];

function searchNames(query: string, limit?: number) {
  return searchHospitalsByName(HOSPITALS, query, limit).map(({ name }) => name);
}

test.each([
  ['saint marys', "St. Mary's Medical Center"],
  ['MED mary’s', "St. Mary's Medical Center"],
  ['st. jose', 'Saint José Hospital'],
])('"%s" finds %s', (query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test('ranks a name that starts with the query first', () => {
  expect(searchNames('merc', 1)).toEqual(['Mercy General']);
});

test.each(['', ' . ', 'ercy'])('"%s" finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});
