import { useConfigStore } from '@/stores/configStore';
import { applyQueue } from '@/utils/queueItems';

import { useQueuedItems } from './useQueuedItems';

/** Returns `records` plus the queued records of `resource`, with queued exits and photos applied. */
export function useRecordsWithQueue(resource, records) {
  const staff = useConfigStore((state) => state.staff);
  return applyQueue({ resource, records, items: useQueuedItems(), staff });
}
