import { useShallow } from 'zustand/react/shallow';

import { selectQueuedItems, useQueueStore } from '@/stores/queueStore';

/** @returns {import('@/stores/queueStore').QueueItem[]} The queue in replay order, rejected items included. */
export function useQueuedItems() {
  return useQueueStore(useShallow(selectQueuedItems));
}
