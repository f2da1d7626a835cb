import { queryClient } from '@/services/queryClient';
import { runCoalesced } from '@/services/sync/tasks';

/**
 * Refetches the queries whose key starts with `resource`. A request in flight may predate the change, so a new one
 * follows it. It is not cancelled: on a slow link, a burst of events would let no request finish.
 */
export function refetchResource(resource) {
  const filters = { queryKey: [resource] };
  return runCoalesced(`refetch:${resource}`, async () => {
    await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queryClient.invalidateQueries(filters);
  });
}
