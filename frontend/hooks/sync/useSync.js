import { useEffect } from 'react';

import { refreshConfig } from '@/services/config';
import { refreshDirectory } from '@/services/sync/directoryCache';
import { refreshPassCache } from '@/services/sync/passCache';
import { refreshRecordCache } from '@/services/sync/recordCache';
import { startSync } from '@/services/sync/scheduler';
import { useConfigStore } from '@/stores/configStore';

import { useCacheRefresh } from './useCacheRefresh';

/** This refresh downloads every page, so neither a single change nor a brief disconnection starts it. */
function useRecordCacheRefresh(resource, enabled) {
  useCacheRefresh(['recordCache', resource], () => refreshRecordCache(resource), { enabled, refetchOnReconnect: true });
}

/** Keeps the offline caches current and sends the queue. The signed-in layout calls it once. */
export function useSync() {
  const { status, plan } = useConfigStore((state) => state.complex);
  const isActive = status === 'active';

  useCacheRefresh(['config'], refreshConfig);
  useCacheRefresh(['directory'], refreshDirectory, { enabled: isActive });
  useCacheRefresh(['passes'], refreshPassCache, { enabled: isActive && plan.access });
  useRecordCacheRefresh('visits', isActive && plan.access);
  useRecordCacheRefresh('parcels', isActive && plan.parcels);

  useEffect(() => startSync(), []);
}
