import { useMemo } from 'react';

import {
  searchHospitalsByName,
  sortHospitalsByName,
} from '../domain/hospitals/nameSearch';
import { useRecords } from './useRecords';

/** The hospitals that match `query`, or all in alphabetical order when it is empty. */
export function useHospitalsByName(query: string) {
  const hospitals = useRecords('hospital');
  const sorted = useMemo(() => sortHospitalsByName(hospitals), [hospitals]);
  return useMemo(
    () => (query.trim() === '' ? sorted : searchHospitalsByName(sorted, query)),
    [sorted, query],
  );
}
