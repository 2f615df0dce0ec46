import type { Coordinates } from './types';

/**
 * Both URLs are claimed by the platform's maps app. They carry no origin, so
 * the maps app starts from its own position.
 */
export function buildDirectionsUrl(
  destination: Coordinates,
  platform: string,
): string {
  const point = `${destination.lat},${destination.lng}`;
  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${point}&dirflg=d`;
  }
  return `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=driving`;
}
