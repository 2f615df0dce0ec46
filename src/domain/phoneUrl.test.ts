import { createPhoneUrl } from './phoneUrl';

test.each([
  ['(541) 555-0100', 'tel:5415550100'],
  ['+1 541.555.0100', 'tel:+15415550100'],
  ['541-555-0100 ext. 12', 'tel:5415550100,12'],
  ['541-555-0100 x12', 'tel:5415550100,12'],
])('dials %p as %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});
