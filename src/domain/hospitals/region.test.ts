import { createHospitalAt, ORIGIN } from '../../../test/factories/hospital';
import { computeNearestRegion } from './region';

function isFramed(distanceKm: number, allDistancesKm: number[]) {
  const region = computeNearestRegion(
    ORIGIN,
    allDistancesKm.map((value) => ({
      hospital: createHospitalAt(value),
      distanceKm: value,
    })),
  );
  return createHospitalAt(distanceKm).lat < region.lat + region.latSpan / 2;
}

test('frames the nearest hospital at any distance', () => {
  expect(isFramed(300, [300])).toBe(true);
});

test('does not zoom out for a much farther hospital', () => {
  expect(isFramed(90, [3, 90])).toBe(false);
});
