import { parseCoordinates } from './coordinatesInput';

test.each([
  '44.052, -123.087',
  '44.052,-123.087',
  ' (44.052 −123.087) ',
  '44,052; -123,087',
  '44,052, -123,087',
  '44.05200° N, 123.08700° W',
])('parses "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 44.052, lng: -123.087 });
});

test('parses whole degrees', () => {
  expect(parseCoordinates('44, -123')).toEqual({ lat: 44, lng: -123 });
});

test.each(['', '44.052', '44,052', '-123.087, 44.052', '44°03′N 123°05′W'])(
  'rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
