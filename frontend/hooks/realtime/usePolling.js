import { useEffect } from 'react';

import { CHAT_KEYS } from '@/services/api/chat';
import { queryClient } from '@/services/queryClient';

import { useIsSocketConnected } from './useIsSocketConnected';

const DISCONNECTED_INTERVAL_MS = 5_000;
// While the server's Redis is down, a socket stays connected but receives nothing.
const CONNECTED_INTERVAL_MS = 30_000;

function pollServer() {
  for (const queryKey of [['config'], CHAT_KEYS.unread]) {
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}

export function usePolling() {
  const intervalMs = useIsSocketConnected() ? CONNECTED_INTERVAL_MS : DISCONNECTED_INTERVAL_MS;

  useEffect(() => {
    const timer = setInterval(pollServer, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
