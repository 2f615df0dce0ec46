import { KM_PER_LATITUDE_DEGREE } from '../../src/domain/hospitals/distance';
import type { HospitalRecord } from '../../src/services/api/generated';

/** The fake location service reports this position by default. */
export const ORIGIN = { lat: 44, lng: -123 };

let nextId = 1;

export function createHospital(
  overrides: Partial<HospitalRecord> = {},
): HospitalRecord {
  return {
    id: `hospital-${nextId++}`,
    agencyId: 'agency-1',
    revision: 1,
    name: 'Alder General Hospital',
    ...ORIGIN,
    phone: '(541) 555-0100',
    placeId: null,
    address: '100 Alder St, Eugene, OR 97401',
    facilityKind: 'acuteCare',
    openingStatus: 'open',
    traumaLevel: null,
    pediatricTraumaLevel: null,
    strokeLevel: 'none',
    stemi: false,
    pediatric: false,
    burn: false,
    ob: false,
    helipad: false,
    diversionNote: '',
    diversionExpiresAt: null,
    updatedAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}

/** Creates a hospital `distanceKm` due north of ORIGIN. */
export function createHospitalAt(
  distanceKm: number,
  overrides: Partial<HospitalRecord> = {},
): HospitalRecord {
  const lat = ORIGIN.lat + distanceKm / KM_PER_LATITUDE_DEGREE;
  return createHospital({ lat, ...overrides });
}
