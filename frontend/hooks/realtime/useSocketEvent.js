import { useEffect } from 'react';

import { subscribeToEvent } from '@/services/realtime/socket';

/** Calls `handler` with the payload of each `event` from the server. 'connect' is also an event. */
export function useSocketEvent(event, handler) {
  useEffect(() => subscribeToEvent(event, handler), [event, handler]);
}
