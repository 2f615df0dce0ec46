import { useMemo } from 'react';

import { useRecords } from './useRecords';

export function useCeEntries(certificationId: string | undefined) {
  const entries = useRecords('ceEntry');
  return useMemo(
    () => entries.filter((entry) => entry.certificationId === certificationId),
    [entries, certificationId],
  );
}
