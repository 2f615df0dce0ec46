import { calculateDistanceKm, KM_PER_LATITUDE_DEGREE } from './distance';
import { matchesFilter } from './filter';
import type { CapabilityFilter } from './filter';
import { isReceivingHospital } from './status';
import type { Coordinates, Hospital } from './types';

export const SEARCH_RADIUS_KM = 150;
const MAX_RESULT_COUNT = 20;

export interface HospitalMatch {
  hospital: Hospital;
  distanceKm: number;
}

export interface NearestHospitals {
  /** Nearest first. */
  withinRadius: HospitalMatch[];
  /** Null unless `withinRadius` is empty. */
  beyondRadius: HospitalMatch | null;
}

export function findNearestHospitals(
  hospitals: readonly Hospital[],
  origin: Coordinates,
  filter: CapabilityFilter,
): NearestHospitals {
  const withinRadius: HospitalMatch[] = [];
  let nearest: HospitalMatch | null = null;
  // The latitude difference is a lower bound of the distance, and testing it
  // first skips most of a national list.
  let maxLatDifference = Infinity;

  for (const hospital of hospitals) {
    if (
      Math.abs(hospital.lat - origin.lat) > maxLatDifference ||
      !isReceivingHospital(hospital) ||
      !matchesFilter(hospital, filter)
    ) {
      continue;
    }
    const distanceKm = calculateDistanceKm(origin, hospital);
    if (distanceKm <= SEARCH_RADIUS_KM) {
      withinRadius.push({ hospital, distanceKm });
    }
    if (nearest === null || distanceKm < nearest.distanceKm) {
      nearest = { hospital, distanceKm };
      maxLatDifference =
        Math.max(distanceKm, SEARCH_RADIUS_KM) / KM_PER_LATITUDE_DEGREE;
    }
  }

  withinRadius.sort((left, right) => left.distanceKm - right.distanceKm);
  return {
    withinRadius: withinRadius.slice(0, MAX_RESULT_COUNT),
    beyondRadius: withinRadius.length === 0 ? nearest : null,
  };
}
