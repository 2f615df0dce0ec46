import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches whenever its screen regains focus, since imports and other admins also write. */
export function useFocusedQuery<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<{ data: Data }>,
) {
  const query = useQuery({
    queryKey,
    queryFn: async () => (await fetchData()).data,
  });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  );
  return query;
}
