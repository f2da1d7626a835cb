import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { useDebouncedSearch } from '@/hooks/ui/useDebouncedSearch';
import { buildThreadsQuery } from '@/services/api/chat';

export function useThreads(searchText) {
  const debouncedText = useDebouncedSearch(searchText);
  // Offline, the previous rows would stay as if they matched the new search.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;

  return useInfiniteQuery({ ...buildThreadsQuery(debouncedText), placeholderData });
}
