import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Position } from '../../domain/hospitals/types';

/** After `denied` the system prompt can appear again; after `blocked` it cannot. */
export type LocationAccess =
  'undetermined' | 'granted' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** May never settle, so the caller applies a timeout. */
  getCurrentPosition(): Promise<Position>;
  getLastKnownPosition(): Promise<Position | null>;
  /** Opens the system screen on which the user can lift `access`. */
  openSettings(access: 'blocked' | 'servicesOff'): Promise<void>;
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  if (permission.granted) {
    return 'granted';
  }
  if (permission.status === Location.PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return permission.canAskAgain ? 'denied' : 'blocked';
}

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    measuredAt: timestamp,
  };
}

export const deviceLocation: LocationService = {
  getAccess: async () =>
    resolveAccess(await Location.getForegroundPermissionsAsync()),

  requestAccess: async () =>
    resolveAccess(await Location.requestForegroundPermissionsAsync()),

  // High accuracy uses satellites; the default needs Wi-Fi or cell coverage.
  getCurrentPosition: async () =>
    toPosition(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }),
    ),

  async getLastKnownPosition() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toPosition(location);
  },

  async openSettings(access) {
    if (access === 'servicesOff' && Platform.OS === 'android') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
