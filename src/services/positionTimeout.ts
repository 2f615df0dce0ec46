import type { Position } from '../domain/hospitals/types';
import type { LocationService } from './device/location';

const POSITION_TIMEOUT_MS = 10_000;

export function getPositionWithTimeout(
  location: LocationService,
): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getCurrentPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
