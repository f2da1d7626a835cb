import { apiClient } from './client';
import { buildPagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const CHAT_KEYS = {
  unread: ['chat', 'unread'],
  threads: ['chat', 'threads'],
  thread: ['chat', 'thread'],
  messages: ['chat', 'messages'],
};

export function buildThreadsQuery(searchText) {
  return buildPagedQuery({
    queryKey: [...CHAT_KEYS.threads, searchText],
    path: '/chat/threads',
    params: { q: searchText || undefined },
  });
}

export function buildMessagesQuery(threadId) {
  return buildPagedQuery({ queryKey: [...CHAT_KEYS.messages, threadId], path: `/chat/threads/${threadId}/messages` });
}

/** @returns {Promise<Schemas['ChatThread']>} */
export async function fetchThread(threadId) {
  const response = await apiClient.get(`/chat/threads/${threadId}`);
  return response.data;
}

/** @returns {Promise<Schemas['ChatThread']>} The unit's thread, which is created when it has none. */
export async function postThread(unitId) {
  const response = await apiClient.post('/chat/threads', { unitId });
  return response.data;
}

/** @returns {Promise<Schemas['UnreadSummary']>} */
export async function fetchUnreadSummary() {
  const response = await apiClient.get('/chat/unread');
  return response.data;
}
