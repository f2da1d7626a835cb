import { postLogin, postLogout } from '@/services/api/auth';
import { DeviceError } from '@/services/api/errors';
import { clearCache, loadCache } from '@/services/sync/cacheStorage';
import { loadDrafts } from '@/services/sync/drafts';
import { clearUploads, deleteUnusedPhotos } from '@/services/sync/photos';
import { loadQueue } from '@/services/sync/queue';
import { clearTasks } from '@/services/sync/tasks';
import { useConfigStore } from '@/stores/configStore';
import { useQueueStore } from '@/stores/queueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useStorageStore } from '@/stores/storageStore';

import { loadClockOffset, setServerTime } from './clock';
import { readStoredConfig, writeStoredConfig } from './config';
import { deviceServices } from './deviceServices';
import { queryClient } from './queryClient';
import { buildKey, readValue, removeKeys, writeValues } from './storage';

const SESSION_KEY = buildKey('session');

async function writeStoredSession({ token, sessionId, staff, complex }) {
  await writeStoredConfig({ staff, complex });
  await deviceServices.tokenStore.writeToken(token).catch((cause) => {
    throw new DeviceError('storage_failed', { cause });
  });
  await writeValues({ [SESSION_KEY]: { sessionId, complexId: complex.id } });
}

async function readStoredSession() {
  const [token, session] = await Promise.all([deviceServices.tokenStore.readToken(), readValue(SESSION_KEY)]);
  const config = token && session && (await readStoredConfig(session.complexId));
  return config ? { token, sessionId: session.sessionId, ...config } : null;
}

async function startSession({ token, sessionId, staff, complex }) {
  useConfigStore.setState({ staff, complex });
  useQueueStore.setState(useQueueStore.getInitialState());
  useStorageStore.setState(useStorageStore.getInitialState());
  // The queue and the drafts report their own failures. The server replaces an unreadable cache or clock offset.
  await Promise.allSettled([loadClockOffset(), loadCache(), loadQueue(), loadDrafts().then(deleteUnusedPhotos)]);
  useSessionStore.setState({ status: 'signedIn', token, sessionId, isExpired: false });
}

/** The queue and the drafts stay in storage. */
async function endSession({ isExpired }) {
  useSessionStore.setState({ status: 'signedOut', token: null, sessionId: null, isExpired });
  queryClient.clear();
  clearTasks();
  clearUploads();
  // Restoring needs all three values, so one successful removal ends the session.
  await Promise.allSettled([deviceServices.tokenStore.deleteToken(), removeKeys([SESSION_KEY]), clearCache()]);
}

/** Resumes the stored session without a request. When it is absent or unreadable, the status becomes 'signedOut'. */
export async function restoreSession() {
  const session = await readStoredSession().catch(() => null);
  if (session) {
    await startSession(session);
  } else {
    useSessionStore.setState({ status: 'signedOut' });
  }
}

export async function signIn(credentials) {
  const session = await postLogin(credentials);
  // An interrupted sign-out can leave part of a cache, which incremental refreshes would never complete.
  await clearCache();
  await Promise.all([writeStoredSession(session), setServerTime(session.serverTime)]);
  await startSession(session);
}

/** Signs out on the device even when the server is unreachable. */
export async function signOut() {
  await Promise.allSettled([postLogout()]);
  await endSession({ isExpired: false });
}

export function expireSession() {
  return endSession({ isExpired: true });
}
