import { useShallow } from 'zustand/react/shallow';

import { useCacheRefresh } from '@/hooks/sync/useCacheRefresh';
import { refreshDirectory } from '@/services/sync/directoryCache';
import { useCacheStore } from '@/stores/cacheStore';

/** Returns the complex's gates, units and residents. It is pending or failed only while the device has no copy. */
export function useDirectory() {
  const directory = useCacheStore(useShallow(({ gates, units, residents }) => ({ gates, units, residents })));
  const { isPending, isError, error, fetchStatus, refetch } = useCacheRefresh(['directory'], refreshDirectory);
  const isEmpty = directory.units.length === 0;

  return { ...directory, isPending: isPending && isEmpty, isError: isError && isEmpty, error, fetchStatus, refetch };
}
