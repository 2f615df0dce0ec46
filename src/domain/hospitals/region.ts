import type { HospitalMatch } from './nearest';
import type { Coordinates } from './types';

const MAX_FRAMED_COUNT = 5;
const FRAMED_MARGIN_KM = 15;
const MIN_SPAN_DEGREES = 0.03;
/** Keeps the outermost markers clear of the map's edges. */
const PADDING_FACTOR = 1.45;

export interface Region extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

function fitRange(values: number[]) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    center: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/**
 * Frames `origin` and the hospitals that are about as near as the nearest one.
 * Framing all of `matches` would pile the nearest markers on top of each other.
 */
export function computeNearestRegion(
  origin: Coordinates,
  matches: readonly HospitalMatch[],
): Region {
  const maxDistanceKm = (matches[0]?.distanceKm ?? 0) + FRAMED_MARGIN_KM;
  const points = [
    origin,
    ...matches
      .slice(0, MAX_FRAMED_COUNT)
      .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
      .map(({ hospital }) => hospital),
  ];
  const lat = fitRange(points.map((point) => point.lat));
  const lng = fitRange(points.map((point) => point.lng));
  return {
    lat: lat.center,
    lng: lng.center,
    latSpan: Math.min(lat.span, 180),
    lngSpan: Math.min(lng.span, 360),
  };
}
