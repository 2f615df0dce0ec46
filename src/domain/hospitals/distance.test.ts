import { calculateDistanceKm, formatDistance } from './distance';

test('a quarter of a meridian is 10,007.6 km', () => {
  expect(
    calculateDistanceKm({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }),
  ).toBeCloseTo(10_007.6, 1);
});

test('a degree of longitude at 60° north is 55.6 km across the antimeridian', () => {
  expect(
    calculateDistanceKm({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 }),
  ).toBeCloseTo(55.6, 1);
});

test.each([
  [3.24, 'km', '3.2 km'],
  [9.96, 'km', '10 km'],
  [1.609344, 'mi', '1.0 mi'],
  [150, 'mi', '93 mi'],
] as const)('formats %d km in %s as "%s"', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});
