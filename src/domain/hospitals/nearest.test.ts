import fc from 'fast-check';

import {
  createHospital,
  createHospitalAt,
  ORIGIN,
} from '../../../test/factories/hospital';
import { calculateDistanceKm } from './distance';
import { EMPTY_FILTER } from './filter';
import { findNearestHospitals } from './nearest';
import type { Hospital } from './types';

const BURN_FILTER = { ...EMPTY_FILTER, burn: true };

function findDistances(hospitals: Hospital[], filter = EMPTY_FILTER) {
  const result = findNearestHospitals(hospitals, ORIGIN, filter);
  return {
    within: result.withinRadius.map((match) => Math.round(match.distanceKm)),
    beyond: result.beyondRadius && Math.round(result.beyondRadius.distanceKm),
  };
}

function createSequence(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

test('lists the 20 nearest hospitals, nearest first', () => {
  const hospitals = createSequence(25)
    .reverse()
    .map((distanceKm) => createHospitalAt(distanceKm));

  expect(findDistances(hospitals).within).toEqual(createSequence(20));
});

test('filters before it applies the limit of 20', () => {
  const hospitals = [
    ...createSequence(25).map((distanceKm) => createHospitalAt(distanceKm)),
    createHospitalAt(90, { burn: true }),
  ];

  expect(findDistances(hospitals, BURN_FILTER).within).toEqual([90]);
});

test('omits hospitals beyond 150 km while one lies within', () => {
  const hospitals = [createHospitalAt(151), createHospitalAt(149)];

  expect(findDistances(hospitals)).toEqual({ within: [149], beyond: null });
});

test('returns the nearest capable hospital beyond 150 km separately', () => {
  const hospitals = [
    createHospitalAt(5),
    createHospitalAt(400, { burn: true }),
    createHospitalAt(200, { burn: true }),
  ];

  expect(findDistances(hospitals, BURN_FILTER)).toEqual({
    within: [],
    beyond: 200,
  });
});

test.each([
  { openingStatus: 'closed' },
  { facilityKind: 'psychiatric' },
  { facilityKind: 'rehabilitation' },
  { facilityKind: 'longTermCare' },
] as const)('never returns a facility with %j', (fields) => {
  expect(findDistances([createHospitalAt(1, fields)])).toEqual({
    within: [],
    beyond: null,
  });
});

test('latitude pruning gives the result of a full sort', () => {
  const offset = fc.double({ min: -4, max: 4, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset)), (offsets) => {
      const hospitals = offsets.map(([lat, lng]) =>
        createHospital({ lat: ORIGIN.lat + lat, lng: ORIGIN.lng + lng }),
      );
      const sorted = hospitals
        .map((hospital) => calculateDistanceKm(ORIGIN, hospital))
        .sort((left, right) => left - right);
      const within = sorted.filter((distanceKm) => distanceKm <= 150);

      const result = findDistances(hospitals);

      expect(result.within).toEqual(within.slice(0, 20).map(Math.round));
      expect(result.beyond).toBe(
        within.length === 0 && sorted[0] ? Math.round(sorted[0]) : null,
      );
    }),
  );
});
