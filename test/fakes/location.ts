import type { Position } from '../../src/domain/hospitals/types';
import type {
  LocationAccess,
  LocationService,
} from '../../src/services/device/location';

export interface FakeLocation extends LocationService {
  access: LocationAccess;
  /** What `access` becomes when the system prompt is answered. */
  accessAfterRequest: LocationAccess;
  /** With null, `getCurrentPosition` never settles. */
  currentPosition: Omit<Position, 'measuredAt'> | null;
  lastKnownPosition: Position | null;
  openSettingsCount: number;
}

export function createFakeLocation(): FakeLocation {
  const fake: FakeLocation = {
    access: 'granted',
    accessAfterRequest: 'granted',
    currentPosition: { lat: 44, lng: -123, accuracyMeters: 10 },
    lastKnownPosition: null,
    openSettingsCount: 0,

    getAccess: async () => fake.access,
    async requestAccess() {
      fake.access = fake.accessAfterRequest;
      return fake.access;
    },
    getCurrentPosition: () =>
      new Promise((resolve) => {
        if (fake.currentPosition) {
          resolve({ ...fake.currentPosition, measuredAt: Date.now() });
        }
      }),
    getLastKnownPosition: async () => fake.lastKnownPosition,
    async openSettings() {
      fake.openSettingsCount += 1;
    },
  };
  return fake;
}
