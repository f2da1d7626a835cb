import { useUnreadSummary } from './useUnreadSummary';

export function useUnreadCount() {
  return useUnreadSummary()?.unreadCount ?? 0;
}
