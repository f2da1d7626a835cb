import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/services/api/client';

export const mockApi = new MockAdapter(apiClient);

export function buildPage(results, next = null) {
  return { results, next };
}

/** Returns the parsed JSON bodies that the app posted to `url`, oldest first. */
export function getPostedBodies(url) {
  return mockApi.history.post.filter((request) => request.url === url).map((request) => JSON.parse(request.data));
}

/** Returns the query parameters of each GET request for `url`, oldest first. */
export function getRequestedParams(url) {
  return mockApi.history.get.filter((request) => request.url === url).map((request) => request.params);
}

/** Returns a handler for `reply` that answers with `status` and `body` after `delayMs`. */
export function delayReply(delayMs, status, body) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, [status, body]));
}
