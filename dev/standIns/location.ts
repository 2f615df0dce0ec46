import type {
  LocationAccess,
  LocationService,
} from '../../src/services/device/location';

/** Among the hospitals of dev/server/samples/hospitals.py. */
const SAMPLE_COORDINATES = { lat: 44.052, lng: -123.087 };
const STALE_AGE_MS = 14 * 60_000;
const RESTRICTED_ACCESS: LocationAccess[] = [
  'undetermined',
  'denied',
  'blocked',
  'servicesOff',
];

let hasUserGrantedAccess = false;

/**
 * `?location=` in the preview's URL selects a scenario: undetermined, denied,
 * blocked, servicesOff, approximate, stale or timeout. The default is a
 * granted, precise position.
 */
function getScenario(): string | null {
  return new URLSearchParams(window.location.search).get('location');
}

async function getAccess(): Promise<LocationAccess> {
  const access = RESTRICTED_ACCESS.find((value) => value === getScenario());
  return access && !hasUserGrantedAccess ? access : 'granted';
}

function createPosition(ageMs: number) {
  return {
    ...SAMPLE_COORDINATES,
    accuracyMeters: getScenario() === 'approximate' ? 5000 : 12,
    measuredAt: Date.now() - ageMs,
  };
}

export const locationStandIn: LocationService = {
  getAccess,

  requestAccess() {
    hasUserGrantedAccess = getScenario() === 'undetermined';
    return getAccess();
  },

  async getCurrentPosition() {
    if (getScenario() === 'stale' || getScenario() === 'timeout') {
      throw new Error(`No position fix in scenario "${getScenario()}".`);
    }
    return createPosition(0);
  },

  getLastKnownPosition: async () =>
    getScenario() === 'stale' ? createPosition(STALE_AGE_MS) : null,

  async openSettings() {
    hasUserGrantedAccess = true;
  },
};
