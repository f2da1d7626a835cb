import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeStoredConfig } from '@/services/config';
import { queryClient } from '@/services/queryClient';
import { buildKey, writeValues } from '@/services/storage';
import { clearUploads } from '@/services/sync/photos';
import { clearTasks } from '@/services/sync/tasks';
import { useCacheStore } from '@/stores/cacheStore';
import { useCallStore } from '@/stores/callStore';
import { useClockStore } from '@/stores/clockStore';
import { useConfigStore } from '@/stores/configStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { useCourierStore } from '@/stores/courierStore';
import { useDraftStore } from '@/stores/draftStore';
import { useQueueStore } from '@/stores/queueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useStorageStore } from '@/stores/storageStore';

import * as photoFiles from './device/photoFiles';
import * as tokenStore from './device/tokenStore';

export const SESSION_TOKEN = 'test-session-token';
export const SESSION_ID = '5e551011-0000-4000-8000-000000000001';

const STORES = [
  useSessionStore,
  useCacheStore,
  useCallStore,
  useClockStore,
  useConfigStore,
  useConnectionStore,
  useDraftStore,
  useQueueStore,
  useStorageStore,
];

/** Drops what the end of the process drops. Storage, the token and the photo files stay. */
export function resetMemory() {
  queryClient.clear();
  clearTasks();
  clearUploads();
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
}

/** Returns the data layer to the state of a new installation. */
export async function resetAppState() {
  resetMemory();
  useCourierStore.setState(useCourierStore.getInitialState());
  photoFiles.listPhotos().forEach(photoFiles.deletePhoto);
  await Promise.all([tokenStore.deleteToken(), AsyncStorage.clear()]);
}

/** Stores what a sign-in leaves on the device, for `restoreSession` to find. */
export async function storeSession({ staff, complex }) {
  await Promise.all([
    tokenStore.writeToken(SESSION_TOKEN),
    writeStoredConfig({ staff, complex }),
    writeValues({ [buildKey('session')]: { sessionId: SESSION_ID, complexId: complex.id } }),
  ]);
}
