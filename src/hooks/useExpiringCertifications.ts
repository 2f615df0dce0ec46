import { useMemo } from 'react';

import { countDaysLeft, listNearExpiry } from '../domain/certifications/expiry';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

/** Certifications within 60 days of expiry, earliest first. `daysLeft` is negative once one has expired. */
export function useExpiringCertifications() {
  const certifications = useRecords('certification');
  const today = useToday();
  return useMemo(
    () =>
      listNearExpiry(certifications, today).map((certification) => ({
        ...certification,
        daysLeft: countDaysLeft(certification.expiresOn, today),
      })),
    [certifications, today],
  );
}
