import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { buildThreadsQuery } from '@/services/api/chat';

const SEARCH_DEBOUNCE_MS = 200;

export function useThreads(searchText) {
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  // Offline, the previous rows would stay as if they matched the new search.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;

  return useInfiniteQuery({ ...buildThreadsQuery(debouncedText), placeholderData });
}
