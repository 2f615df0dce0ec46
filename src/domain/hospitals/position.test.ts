import {
  isPositionApproximate,
  isPositionStale,
  selectPosition,
} from './position';

const MINUTE_MS = 60_000;
const POSITION = { lat: 44, lng: -123, accuracyMeters: 10, measuredAt: 0 };

test('a position is stale after two minutes', () => {
  expect(isPositionStale(POSITION, 2 * MINUTE_MS)).toBe(false);
  expect(isPositionStale(POSITION, 2 * MINUTE_MS + 1)).toBe(true);
});

test.each([
  [10, false],
  [2000, true],
  [null, true],
])('an accuracy of %p m is approximate: %p', (accuracyMeters, expected) => {
  expect(isPositionApproximate({ ...POSITION, accuracyMeters })).toBe(expected);
});

test('selects the newest position', () => {
  const newer = { ...POSITION, measuredAt: MINUTE_MS };

  expect(selectPosition([POSITION, undefined, newer], MINUTE_MS)).toBe(newer);
});

test('discards a position older than an hour', () => {
  expect(selectPosition([POSITION], 61 * MINUTE_MS)).toBeNull();
});
