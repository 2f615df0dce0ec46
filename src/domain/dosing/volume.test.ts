import Big from 'big.js';

import { formatTwoSignificantDigits } from './formatDose';
import { calculateDropsPerMinute, selectSyringe } from './volume';

test.each([
  [0.03, 1],
  [1, 1],
  [1.004, 1],
  [1.01, 3],
  [12, 20],
  [60, 60],
  [60.01, undefined],
])('%d mL is drawn in a %p mL syringe', (volumeMl, expectedCapacity) => {
  expect(selectSyringe(new Big(volumeMl))?.capacityMl).toBe(expectedCapacity);
});

test.each([
  [13.125, 60, '13'],
  [13.125, 10, '2.2'],
  [150, 15, '38'],
  [1, 10, '0.17'],
])(
  '%d mL/h at %d drops/mL is %s a minute',
  (mlPerHour, dropsPerMl, expected) => {
    expect(
      calculateDropsPerMinute(new Big(mlPerHour), dropsPerMl).toFixed(),
    ).toBe(expected);
  },
);

test.each([
  [0.0145, '0.015'],
  [0.03, '0.030'],
  [0.00000012, '0.00000012'],
])('%d to two significant digits is %s', (volumeMl, expected) => {
  expect(formatTwoSignificantDigits(new Big(volumeMl))).toBe(expected);
});
