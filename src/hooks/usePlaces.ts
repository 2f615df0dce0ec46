import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type Place, searchPlaces } from '../services/api/generated';
import { useSession } from '../store/contexts';
import { RECENT_PLACES } from '../store/recentPlaces';
import { useStoredValue } from './useCollection';
import { useIsOnline } from './useIsOnline';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 200;
const MAX_RECENT_PLACE_COUNT = 5;

export function usePlaceSearch(text: string) {
  const { client } = useSession();
  const isOnline = useIsOnline();
  const typedQuery = text.trim();
  const [query, setQuery] = useState(typedQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  const isEnabled = isOnline && typedQuery.length >= MIN_QUERY_LENGTH;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', query],
    queryFn: async () =>
      (await searchPlaces({ client, query: { query } })).data,
    enabled: isEnabled && query === typedQuery,
  });
  return {
    places: (isEnabled && data) || [],
    isSearching: isEnabled && (isFetching || query !== typedQuery),
    error: isEnabled ? error : null,
    retry: () => void refetch(),
  };
}

export function useRecentPlaces() {
  const { value, updateValue } = useStoredValue(RECENT_PLACES);
  return {
    recentPlaces: value,
    addRecentPlace: (place: Place) =>
      void updateValue((places) =>
        [
          place,
          ...places.filter(
            ({ name, county }) =>
              name !== place.name || county !== place.county,
          ),
        ].slice(0, MAX_RECENT_PLACE_COUNT),
      ),
  };
}
