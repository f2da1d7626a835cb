import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';

import { useConfigStore } from '@/stores/configStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { useQueueStore } from '@/stores/queueStore';

import { probeServer } from './connection';
import { loadQueue } from './queue';
import { getNextItem, replayQueue } from './replay';

const SYNC_INTERVAL_MS = 5_000;

function canReplay() {
  return useConfigStore.getState().complex.status !== 'paused' && getNextItem() !== undefined;
}

/** The probe comes first so that a database outage, which fails every request, counts against no item. */
export async function syncQueue() {
  if (useQueueStore.getState().hasLoadFailed) {
    await loadQueue();
  }
  if (!useConnectionStore.getState().isOnline || canReplay()) {
    const isHealthy = await probeServer();
    if (isHealthy && canReplay()) {
      await replayQueue();
    }
  }
}

/** Probes the server while offline and replays the queue while online. Returns the function that stops it. */
export function startSync() {
  syncQueue();
  const timer = setInterval(syncQueue, SYNC_INTERVAL_MS);
  // NetInfo knows nothing about the API server, so its events only prompt a probe.
  const removeNetInfoListener = addNetInfoListener(probeServer);
  return () => {
    clearInterval(timer);
    removeNetInfoListener();
  };
}
