import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import { useIsSocketConnected } from '@/hooks/realtime/useIsSocketConnected';
import { useIsAppActive } from '@/hooks/ui/useIsAppActive';
import { refetchResource } from '@/services/realtime/refetch';
import { emitWithAck } from '@/services/realtime/socket';

/** Marks the residents' `messages` as read, at every gate, whenever the guard can see the thread. */
export function useMarkThreadRead(threadId, messages) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isPaused = useIsPaused();
  const isSocketConnected = useIsSocketConnected();
  const { mutate: markRead } = useMutation({
    mutationFn: () => emitWithAck('thread:open', { threadId }),
    retry: 1,
    onSuccess: () => refetchResource('chat'),
  });

  const canMarkRead = isFocused && isAppActive && !isPaused && isSocketConnected;
  const newestUnreadId = messages.find(({ sender, readAt }) => sender === 'resident' && !readAt)?.id;

  useEffect(() => {
    if (canMarkRead && newestUnreadId) {
      markRead();
    }
  }, [canMarkRead, newestUnreadId, markRead]);
}
