import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

/**
 * Calls `refresh` at the start, every 5 minutes, after reconnecting and when `queryKey` is invalidated. The query
 * holds only the status: `refresh` puts the data in a store.
 */
export function useCacheRefresh(queryKey, refresh, options) {
  return useQuery({
    queryKey,
    queryFn: () => refresh().then(() => null),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnReconnect: 'always',
    ...options,
  });
}
