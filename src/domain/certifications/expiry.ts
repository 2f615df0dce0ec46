import { countDaysBetween } from '../calendarDate';

export const DEFAULT_REMINDER_DAYS = 60;
const HOME_WARNING_DAYS = 60;

export type CertificationState = 'valid' | 'expiring' | 'expired';

interface Expirable {
  name: string;
  expiresOn: string;
}

/** A certification is valid through its expiry date, on which this is 0. */
export function countDaysLeft(expiresOn: string, today: string): number {
  return countDaysBetween(today, expiresOn);
}

export function getCertificationState(
  { expiresOn, reminderDays }: { expiresOn: string; reminderDays: number },
  today: string,
): CertificationState {
  const daysLeft = countDaysLeft(expiresOn, today);
  if (daysLeft < 0) {
    return 'expired';
  }
  return daysLeft > reminderDays ? 'valid' : 'expiring';
}

export function sortByExpiry<Certification extends Expirable>(
  certifications: readonly Certification[],
): Certification[] {
  return [...certifications].sort(
    (left, right) =>
      countDaysBetween(right.expiresOn, left.expiresOn) ||
      left.name.localeCompare(right.name),
  );
}

/**
 * Those within 60 days of their expiry date, on either side, so that a warning
 * does not vanish on the day that a certification lapses.
 */
export function listNearExpiry<Certification extends Expirable>(
  certifications: readonly Certification[],
  today: string,
): Certification[] {
  return sortByExpiry(certifications).filter(
    ({ expiresOn }) =>
      Math.abs(countDaysLeft(expiresOn, today)) <= HOME_WARNING_DAYS,
  );
}
