import Big from 'big.js';

import { parseNumberInput } from './numberInput';

test.each([
  ['12.5', '12.5'],
  ['12,5', '12.5'],
  [' 70 ', '70'],
  ['.5', '0.5'],
  ['12.', '12'],
  ['0,125', '0.125'],
])('parses %p as %s', (text, expected) => {
  expect(parseNumberInput(text)).toEqual({
    isValid: true,
    value: new Big(expected),
  });
});

test.each([
  ['', 'empty'],
  ['1.2.5', 'malformed'],
  ['12abc', 'malformed'],
  ['7 5', 'malformed'],
  ['-4', 'malformed'],
  ['1e3', 'malformed'],
  ['1,000', 'ambiguous'],
])('rejects %p as %s', (text, error) => {
  expect(parseNumberInput(text)).toEqual({ isValid: false, error });
});
