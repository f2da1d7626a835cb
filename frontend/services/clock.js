import { useClockStore } from '@/stores/clockStore';

import { buildKey, readValue, trackOperation, writeValues } from './storage';

const OFFSET_KEY = buildKey('clockOffset');
// Smaller differences are network latency, and following them would make the clock step backwards.
const OFFSET_TOLERANCE_MS = 2_000;

/** Returns the device's time, corrected by its last known offset from the server's. */
export function getNow() {
  return new Date(Date.now() + useClockStore.getState().offsetMs);
}

export async function setServerTime(serverTime) {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ offsetMs });
    await trackOperation(OFFSET_KEY, writeValues({ [OFFSET_KEY]: offsetMs }));
  }
}

export async function loadClockOffset() {
  useClockStore.setState({ offsetMs: (await readValue(OFFSET_KEY)) ?? 0 });
}
