import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';

import { useCallStore } from '@/stores/callStore';
import { useModalStore } from '@/stores/modalStore';
import { useQueueStore } from '@/stores/queueStore';

// Lets a saved form close, so that a reload does not reopen it, and lets the end of a call reach the server.
const IDLE_DELAY_MS = 3000;

/** True when, at `currentTime`, no call, write or modal (such as the camera) has been active for IDLE_DELAY_MS. */
export function useIsIdle(currentTime) {
  const isInCall = useCallStore((state) => state.activeCall !== null);
  const isSendingRecord = useQueueStore((state) => state.firstAttemptIds.length > 0);
  const isModalOpen = useModalStore((state) => state.openCount > 0);
  const isMutating = useIsMutating() > 0;
  const [lastBusyTime, setLastBusyTime] = useState(0);

  const isBusy = isInCall || isSendingRecord || isModalOpen || isMutating;
  if (isBusy && lastBusyTime !== currentTime) setLastBusyTime(currentTime);
  return !isBusy && currentTime - lastBusyTime >= IDLE_DELAY_MS;
}
