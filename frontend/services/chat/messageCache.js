import { buildMessagesQuery } from '@/services/api/chat';
import { queryClient } from '@/services/queryClient';

/** Puts `message` in its thread's loaded pages, so that it shows before the refetch answers. */
export function cacheMessage(message) {
  queryClient.setQueryData(buildMessagesQuery(message.threadId).queryKey, (data) => {
    if (!data || data.pages.some((page) => page.results.some(({ id }) => id === message.id))) {
      return undefined;
    }
    const [newestPage, ...olderPages] = data.pages;
    return { ...data, pages: [{ ...newestPage, results: [message, ...newestPage.results] }, ...olderPages] };
  });
}
