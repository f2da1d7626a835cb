import { isPhotoItem } from '@/utils/queueItems';

import { useQueuedItems } from './useQueuedItems';

/** Returns how many records the server has not stored yet. Photos do not count. */
export function useUnsentCount() {
  return useQueuedItems().filter((item) => !isPhotoItem(item)).length;
}
