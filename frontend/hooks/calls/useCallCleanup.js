import { useEffect } from 'react';

import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import { abortCall, clearCall } from '@/services/calls/activeCall';

/** Ends the call when the screen unmounts or Service Paused covers it, so that no call runs without its End button. */
export function useCallCleanup() {
  const isPaused = useIsPaused();

  useEffect(() => {
    if (isPaused) return undefined;
    return () => {
      abortCall();
      clearCall();
    };
  }, [isPaused]);
}
