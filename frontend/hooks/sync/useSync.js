import { useEffect } from 'react';

import { refreshConfig } from '@/services/config';
import { refreshDirectory } from '@/services/sync/directoryCache';
import { refreshPassCache } from '@/services/sync/passCache';
import { refreshRecordCache } from '@/services/sync/recordCache';
import { startSync } from '@/services/sync/scheduler';
import { useConfigStore } from '@/stores/configStore';

import { useCacheRefresh } from './useCacheRefresh';

/** Keeps the offline caches current and sends the queue. The signed-in layout calls it once. */
export function useSync() {
  const { status, plan } = useConfigStore((state) => state.complex);
  const isActive = status === 'active';

  useCacheRefresh(['config'], refreshConfig);
  useCacheRefresh(['directory'], refreshDirectory, { enabled: isActive });
  useCacheRefresh(['passes'], refreshPassCache, { enabled: isActive && plan.access });
  // These keys are outside ['visits'] and ['parcels'], so that a single change does not download every page again.
  useCacheRefresh(['recordCache', 'visits'], () => refreshRecordCache('visits'), { enabled: isActive && plan.access });
  useCacheRefresh(['recordCache', 'parcels'], () => refreshRecordCache('parcels'), {
    enabled: isActive && plan.parcels,
  });

  useEffect(() => startSync(), []);
}
