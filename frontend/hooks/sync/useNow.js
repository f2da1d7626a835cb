import { useEffect, useState } from 'react';

import { useClockStore } from '@/stores/clockStore';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the server-corrected time, and renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return new Date(deviceTime + offsetMs);
}
