import type { Coordinates } from './types';

const MEAN_EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_MILE = 1.609344;

export const KM_PER_LATITUDE_DEGREE = MEAN_EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export type DistanceUnit = 'mi' | 'km';

/** Haversine distance. */
export function calculateDistanceKm(
  start: Coordinates,
  end: Coordinates,
): number {
  const latSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  // Rounding can push the haversine of antipodal points above 1.
  return (
    2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)))
  );
}

/** One decimal below 10 units, whole units from there. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const value = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  return `${value.toFixed(value < 9.95 ? 1 : 0)} ${unit}`;
}
