import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isConnectionError } from '@/services/api/errors';
import { useConnectionStore } from '@/stores/connectionStore';

const MAX_RETRY_COUNT = 3;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A connection error sets the app offline, so its retry waits until the server answers again.
    queries: { retry: (failureCount, error) => isConnectionError(error) && failureCount < MAX_RETRY_COUNT },
    // A paused mutation would run unattended after reconnecting. Only the queue sends anything later.
    mutations: { networkMode: 'always' },
  },
});

// Replaces React Query's own listener, which follows the network interface instead of the server.
onlineManager.setEventListener(() => undefined);
useConnectionStore.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
