import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useDebouncedSearch } from '@/hooks/ui/useDebouncedSearch';
import { buildPagedQuery } from '@/services/api/pagination';
import { probeServer } from '@/services/sync/connection';
import { storeFetchedRecords } from '@/services/sync/recordCache';
import { RESOURCES } from '@/services/sync/resources';
import { useCacheStore } from '@/stores/cacheStore';
import { mergeById } from '@/utils/queueItems';

import { useIsOnline } from './useIsOnline';
import { useRecordsWithQueue } from './useRecordsWithQueue';

// Every change invalidates the lists, so returning to a screen this soon needs no request otherwise.
const STALE_TIME_MS = 60_000;

function buildListQuery(resource, params) {
  const options = buildPagedQuery({ queryKey: [resource, 'list', params], path: `/${resource}`, params });
  async function fetchAndStorePage(context) {
    const page = await options.queryFn(context);
    storeFetchedRecords(resource, page.results);
    return page;
  }
  return { ...options, queryFn: fetchAndStorePage, placeholderData: keepPreviousData, staleTime: STALE_TIME_MS };
}

/** Parses each record's time once, instead of in every comparison. */
function sortNewestFirst(resource, records) {
  return records
    .map((record) => ({ record, time: RESOURCES[resource].getCreationTime(record) }))
    .sort((first, second) => second.time - first.time)
    .map(({ record }) => record);
}

/**
 * Lists visits or parcels, newest first: the server's pages, the queue and, while offline, the cache. The result has
 * the fields of an infinite query, with every row in one page and in `records`.
 *
 * @param {object} options
 * @param {'visits' | 'parcels'} options.resource
 * @param {object} options.params The list's query parameters. `q` is debounced.
 * @param {(record: object) => boolean} options.matchesRecord The same filter, for rows that the server did not list.
 */
export function useRecordList({ resource, params, matchesRecord }) {
  const isOnline = useIsOnline();
  const searchText = params.q ?? '';
  const q = useDebouncedSearch(searchText);
  // A refetch requests every loaded page, so a list that nobody sees postpones it until its screen has the focus.
  const query = useInfiniteQuery({ ...buildListQuery(resource, { ...params, q }), enabled: useIsFocused() });
  const cachedRecords = useCacheStore((state) => state[resource]);

  const serverRecords = query.data?.pages.flatMap((page) => page.results) ?? [];
  const localRecords = isOnline
    ? cachedRecords.filter((record) => query.data && record.confirmedAt >= query.dataUpdatedAt)
    : cachedRecords;
  // Until the server answers the current `params`, the previous rows stay and are filtered on the device.
  const isCurrent = query.data !== undefined && !query.isPlaceholderData && q === searchText.trim();
  const listedRecords = new Set(isCurrent ? serverRecords : []);
  const knownRecords = useRecordsWithQueue(resource, mergeById(serverRecords, localRecords));
  const matchingRecords = knownRecords.filter((record) => listedRecords.has(record) || matchesRecord(record));
  const records = sortNewestFirst(resource, matchingRecords);
  const hasData = isCurrent || records.length > 0;

  return {
    records,
    data: hasData ? { pages: [{ results: records }] } : undefined,
    isPending: !hasData && !query.isError,
    isError: query.isError,
    error: query.error,
    fetchStatus: isOnline ? query.fetchStatus : 'paused',
    refetch: isOnline ? query.refetch : probeServer,
    hasNextPage: isOnline && query.hasNextPage,
    fetchNextPage: query.fetchNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    isFetchingNextPage: query.isFetchingNextPage,
  };
}
