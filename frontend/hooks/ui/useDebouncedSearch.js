import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 200;

/** Returns the trimmed `searchText` once typing pauses. */
export function useDebouncedSearch(searchText) {
  return useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS)[0];
}
