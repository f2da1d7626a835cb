import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { buildMessagesQuery, CHAT_KEYS, fetchThread } from '@/services/api/chat';
import { queryClient } from '@/services/queryClient';

function findListedThread(threadId) {
  const pages = queryClient.getQueriesData({ queryKey: CHAT_KEYS.threads }).flatMap(([, data]) => data?.pages ?? []);
  return pages.flatMap((page) => page.results).find(({ id }) => id === threadId);
}

/** Returns the thread (undefined until known), the query of its messages, and the loaded messages, newest first. */
export function useThread(threadId) {
  const messagesQuery = useInfiniteQuery(buildMessagesQuery(threadId));
  const { data: thread } = useQuery({
    queryKey: [...CHAT_KEYS.thread, threadId],
    queryFn: () => fetchThread(threadId),
    initialData: () => findListedThread(threadId),
    // Only its unit is read, which no chat event changes.
    staleTime: 'static',
    // Waiting for the messages lets their Retry button load both.
    enabled: messagesQuery.isSuccess,
  });
  const messages = messagesQuery.data?.pages.flatMap((page) => page.results) ?? [];

  return { thread, messagesQuery, messages };
}
