import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocketEvent } from '@/hooks/realtime/useSocketEvent';
import { fetchCall } from '@/services/api/calls';
import { applyCallUpdate } from '@/services/calls/activeCall';

const POLL_INTERVAL_MS = 3_000;

/** Follows the status of the active call. The poll covers events that are lost, or that arrive before `callId` does. */
export function useCallUpdates(callId) {
  const { data: polledCall } = useQuery({
    queryKey: ['calls', 'detail', callId],
    queryFn: () => fetchCall(callId),
    enabled: Boolean(callId),
    refetchInterval: POLL_INTERVAL_MS,
  });

  useSocketEvent('call:status', applyCallUpdate);

  useEffect(() => {
    if (polledCall) applyCallUpdate(polledCall);
  }, [polledCall]);
}
