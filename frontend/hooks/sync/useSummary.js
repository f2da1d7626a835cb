import { useQuery } from '@tanstack/react-query';

import { fetchSummary } from '@/services/api/summary';
import { RESOURCES } from '@/services/sync/resources';
import { useCacheStore } from '@/stores/cacheStore';

import { useIsOnline } from './useIsOnline';
import { useRecordsWithQueue } from './useRecordsWithQueue';

function countActiveVisits(visits) {
  return visits.filter((visit) => RESOURCES.visits.isActive(visit) && visit.personType !== 'resident').length;
}

function countPendingParcels(parcels) {
  return parcels.filter(RESOURCES.parcels.isActive).length;
}

function useCount(resource, countRecords, serverCount) {
  const cachedRecords = useCacheStore((state) => state[resource]);
  const cachedCount = countRecords(cachedRecords);
  const queuedDifference = countRecords(useRecordsWithQueue(resource, cachedRecords)) - cachedCount;
  return Math.max(0, (serverCount ?? cachedCount) + queuedDifference);
}

/** Returns the Home counts: the server's, or the cache's while offline, plus the effect of the queue. */
export function useSummary() {
  const { data } = useQuery({ queryKey: ['summary'], queryFn: fetchSummary });
  const summary = useIsOnline() ? data : undefined;

  return {
    activeVisitCount: useCount('visits', countActiveVisits, summary?.activeVisitCount),
    pendingParcelCount: useCount('parcels', countPendingParcels, summary?.pendingParcelCount),
  };
}
