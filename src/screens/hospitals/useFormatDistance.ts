import { formatDistance } from '../../domain/hospitals/distance';
import { usePreferences } from '../../hooks/usePreferences';

/** Returns a formatter that uses the unit from Settings. */
export function useFormatDistance(): (distanceKm: number) => string {
  const { distanceUnit } = usePreferences().preferences;
  return (distanceKm) => formatDistance(distanceKm, distanceUnit);
}
