import type { Position } from './types';

const MAX_POSITION_AGE_MS = 2 * 60_000;
const APPROXIMATE_ACCURACY_METERS = 500;

export function isPositionStale(position: Position, nowMs: number): boolean {
  return nowMs - position.measuredAt > MAX_POSITION_AGE_MS;
}

/** An "approximate" permission counts as granted but can be 20 km off. */
export function isPositionApproximate({ accuracyMeters }: Position): boolean {
  return (
    accuracyMeters === null || accuracyMeters > APPROXIMATE_ACCURACY_METERS
  );
}
