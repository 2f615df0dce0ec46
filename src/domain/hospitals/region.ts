import type { Coordinates } from './types';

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

/** Returns a map region that shows all of `points`, which must not be empty. */
export function fitRegion(points: readonly Coordinates[]): Region {
  const lat = fitRange(points.map((point) => point.lat));
  const lng = fitRange(points.map((point) => point.lng));
  return {
    lat: lat.center,
    lng: lng.center,
    latSpan: Math.min(lat.span, 180),
    lngSpan: Math.min(lng.span, 360),
  };
}
