import type { Position } from './types';

const REFRESH_AGE_MS = 2 * 60_000;
/** After an hour an ambulance can be nearer to an entirely different set of hospitals. */
const MAX_USABLE_AGE_MS = 60 * 60_000;
const APPROXIMATE_ACCURACY_METERS = 500;

export function isPositionStale(position: Position, nowMs: number): boolean {
  return nowMs - position.measuredAt > REFRESH_AGE_MS;
}

/** An "approximate" permission counts as granted but can be 20 km off. */
export function isPositionApproximate({ accuracyMeters }: Position): boolean {
  return (
    accuracyMeters === null || accuracyMeters > APPROXIMATE_ACCURACY_METERS
  );
}

/** Returns the newest of `candidates`, or null when none is recent enough to use. */
export function selectPosition(
  candidates: (Position | null | undefined)[],
  nowMs: number,
): Position | null {
  const [newest] = candidates
    .filter((position) => !!position)
    .sort((left, right) => right.measuredAt - left.measuredAt);
  return newest && nowMs - newest.measuredAt <= MAX_USABLE_AGE_MS
    ? newest
    : null;
}
