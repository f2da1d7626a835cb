import { fetchAllPages } from '@/services/api/pagination';
import { queryClient } from '@/services/queryClient';
import { trackOperation } from '@/services/storage';
import { useCacheStore } from '@/stores/cacheStore';
import { mergeById } from '@/utils/queueItems';

import { buildCacheKey, writeCache } from './cacheStorage';
import { RESOURCES } from './resources';
import { runCoalesced } from './tasks';

function getCachedRecords(resource) {
  return useCacheStore.getState()[resource];
}

function writeRecords(resource, records) {
  return trackOperation(buildCacheKey(resource), writeCache({ [resource]: records }));
}

async function downloadActiveRecords(resource) {
  const previousRecords = new Set(getCachedRecords(resource));
  const { results } = await fetchAllPages(`/${resource}`, RESOURCES[resource].activeParams);
  // A record that was stored during the download can be newer than its downloaded copy.
  const newerRecords = getCachedRecords(resource).filter((record) => !previousRecords.has(record));
  await writeRecords(resource, mergeById(results, newerRecords));
}

/** Replaces the offline copy of the open visits or the pending parcels. */
export function refreshRecordCache(resource) {
  return runCoalesced(resource, () => downloadActiveRecords(resource));
}

/** Updates the offline copy from `records` that a list has just loaded. */
export async function storeFetchedRecords(resource, records) {
  const cachedById = new Map(getCachedRecords(resource).map((record) => [record.id, record]));
  const changedRecords = records.filter((record) =>
    cachedById.has(record.id)
      ? JSON.stringify(record) !== JSON.stringify(cachedById.get(record.id))
      : RESOURCES[resource].isActive(record),
  );
  if (changedRecords.length > 0) {
    await writeRecords(resource, mergeById(getCachedRecords(resource), changedRecords));
  }
}

/** Stores the server's response to a write. `confirmedAt` lets lists that were loaded earlier show it at once. */
export async function storeConfirmedRecord(resource, record) {
  await writeRecords(resource, mergeById(getCachedRecords(resource), [{ ...record, confirmedAt: Date.now() }]));
  invalidateRecords(resource);
}

export function invalidateRecords(resource) {
  queryClient.invalidateQueries({ queryKey: [resource] });
  queryClient.invalidateQueries({ queryKey: ['summary'] });
}
