import { useQuery } from '@tanstack/react-query';

import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { CHAT_KEYS, fetchUnreadSummary } from '@/services/api/chat';

/** Returns undefined until the summary has loaded, and for a plan without chat. */
export function useUnreadSummary() {
  const { hasChat } = useFeatures();
  const isPaused = useIsPaused();
  const { data } = useQuery({ queryKey: CHAT_KEYS.unread, queryFn: fetchUnreadSummary, enabled: hasChat && !isPaused });

  return hasChat ? data : undefined;
}
