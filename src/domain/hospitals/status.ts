import type { Hospital } from './types';

/** Only a receiving hospital may be listed as the nearest one. */
export function isReceivingHospital(hospital: Hospital): boolean {
  return (
    hospital.facilityKind === 'acuteCare' && hospital.openingStatus !== 'closed'
  );
}

/** The expiry is evaluated on the device, so a diversion also ends offline. */
export function isOnDiversion(hospital: Hospital, nowMs: number): boolean {
  return (
    hospital.diversionExpiresAt !== null &&
    Date.parse(hospital.diversionExpiresAt) > nowMs
  );
}
