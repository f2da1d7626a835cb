import { useCallback, useEffect, useRef } from 'react';

import { useSocketEvent } from '@/hooks/realtime/useSocketEvent';
import { cacheMessage } from '@/services/chat/messageCache';
import { playFeedback } from '@/services/feedback';
import { refetchResource } from '@/services/realtime/refetch';

import { useUnreadSummary } from './useUnreadSummary';

/** Keeps the chat queries current, and plays one sound for each resident's message, from the socket or the poll. */
export function useChatEvents() {
  const { latestMessage } = useUnreadSummary();
  const lastAnnouncedTime = useRef(0);

  /** Returns whether `message` is newer than every message announced so far. */
  const announceMessage = useCallback((message) => {
    const sentTime = Date.parse(message.sentAt);
    if (sentTime <= lastAnnouncedTime.current) return false;
    lastAnnouncedTime.current = sentTime;
    playFeedback('message');
    return true;
  }, []);

  useSocketEvent('message:new', (message) => {
    cacheMessage(message);
    refetchResource('chat');
    if (message.sender === 'resident') announceMessage(message);
  });
  useSocketEvent('thread:read', () => refetchResource('chat'));

  useEffect(() => {
    if (latestMessage && announceMessage(latestMessage)) refetchResource('chat');
  }, [latestMessage, announceMessage]);
}
