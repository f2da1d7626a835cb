import { useEffect, useRef } from 'react';

import { useSocketEvent } from '@/hooks/realtime/useSocketEvent';
import { cacheMessage } from '@/services/chat/messageCache';
import { playFeedback } from '@/services/feedback';
import { refetchResource } from '@/services/realtime/refetch';

import { useUnreadSummary } from './useUnreadSummary';

/** Keeps the chat queries current, and plays one sound for each resident's message, from the socket or the poll. */
export function useChatEvents() {
  const summary = useUnreadSummary();
  // The send time of the newest known message. The first summary sets it without a sound.
  const newestTime = useRef(null);

  useSocketEvent('message:new', (message) => {
    cacheMessage(message);
    refetchResource('chat');
    if (message.sender === 'resident' && Date.parse(message.sentAt) > (newestTime.current ?? 0)) {
      newestTime.current = Date.parse(message.sentAt);
      playFeedback('message');
    }
  });
  useSocketEvent('thread:read', () => refetchResource('chat'));

  useEffect(() => {
    if (!summary) return;
    const polledTime = summary.latestMessage ? Date.parse(summary.latestMessage.sentAt) : 0;
    newestTime.current = newestTime.current ?? polledTime;
    if (polledTime > newestTime.current) {
      newestTime.current = polledTime;
      playFeedback('message');
      refetchResource('chat');
    }
  }, [summary]);
}
