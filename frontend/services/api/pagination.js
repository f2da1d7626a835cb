import { apiClient } from './client';

/** Only the cursor is taken from `page.next`: behind a proxy its host and scheme can differ from the API address. */
function getNextCursor(page) {
  return page.next ? new URL(page.next).searchParams.get('cursor') : null;
}

async function fetchPage(path, params, signal) {
  const response = await apiClient.get(path, { params, signal });
  return response.data;
}

/** Returns `useInfiniteQuery` options for the `{ results, next }` list at `path`. */
export function buildPagedQuery({ queryKey, path, params }) {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(path, { ...params, cursor: pageParam }, signal),
    initialPageParam: undefined,
    getNextPageParam: getNextCursor,
  };
}

/** Returns the first page of the list at `path`, with the `results` of every page. */
export async function fetchAllPages(path, params) {
  const pages = [];
  let cursor;
  do {
    const page = await fetchPage(path, { ...params, cursor });
    pages.push(page);
    cursor = getNextCursor(page);
  } while (cursor);
  return { ...pages[0], results: pages.flatMap((page) => page.results) };
}
