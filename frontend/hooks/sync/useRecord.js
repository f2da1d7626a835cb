import { useQuery } from '@tanstack/react-query';

import { apiClient } from '@/services/api/client';
import { probeServer } from '@/services/sync/connection';
import { useCacheStore } from '@/stores/cacheStore';

import { useIsOnline } from './useIsOnline';
import { useQueuedItems } from './useQueuedItems';
import { useRecordsWithQueue } from './useRecordsWithQueue';

async function fetchRecord(resource, id) {
  const response = await apiClient.get(`/${resource}/${encodeURIComponent(id)}`);
  return response.data;
}

/** Returns one visit or parcel from the server, the cache or the queue, with the fields of a query. */
export function useRecord(resource, id) {
  const isOnline = useIsOnline();
  const isUnsent = useQueuedItems().some((item) => item.id === id);
  const query = useQuery({
    queryKey: [resource, 'detail', id],
    queryFn: () => fetchRecord(resource, id),
    enabled: !isUnsent,
  });
  const cachedRecord = useCacheStore((state) => state[resource].find((record) => record.id === id));

  const storedRecord = !query.data || cachedRecord?.confirmedAt >= query.dataUpdatedAt ? cachedRecord : query.data;
  const data = useRecordsWithQueue(resource, storedRecord ? [storedRecord] : []).find((record) => record.id === id);

  return {
    data,
    isPending: query.isPending && !data,
    isError: query.isError && !data,
    error: query.error,
    fetchStatus: isOnline ? query.fetchStatus : 'paused',
    refetch: isOnline ? query.refetch : probeServer,
  };
}
