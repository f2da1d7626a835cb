import { apiClient } from '@/services/api/client';
import { isClientError } from '@/services/api/errors';
import { useConnectionStore } from '@/stores/connectionStore';
import { useQueueStore } from '@/stores/queueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { isPhotoItem } from '@/utils/queueItems';

import { confirmItem } from './confirmation';
import { acquireDraft, deleteDraft, getDraft, saveDraft } from './drafts';
import { buildItem } from './itemBuilder';
import { uploadPhoto } from './photos';
import { removeItem, saveItem } from './queue';
import { invalidateRecords } from './recordCache';

const UPLOAD_WAIT_TIMEOUT_MS = 3_000;
const FIRST_ATTEMPT_TIMEOUT_MS = 5_000;

async function waitForUploads(fileNames) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, UPLOAD_WAIT_TIMEOUT_MS);
  });
  await Promise.race([Promise.allSettled(fileNames.map(uploadPhoto)), timeout]);
  clearTimeout(timer);
}

/** Items about one visit, or about one resident's visits, must reach the server in order. */
function getOrderingKey({ record }) {
  return record.personType === 'resident' ? record.residentId : record.id;
}

function hasPredecessor(item) {
  return useQueueStore.getState().items.some((other) => {
    const isBlocking = other.id === item.record.id || !other.rejection;
    return other.id !== item.id && !isPhotoItem(other) && isBlocking && getOrderingKey(other) === getOrderingKey(item);
  });
}

/** Returns the stored record, or null when `item` has to stay queued. Rejects when the server refuses it. */
async function sendFirstAttempt(item) {
  try {
    const response = await apiClient.post(item.path, item.body, { timeout: FIRST_ATTEMPT_TIMEOUT_MS });
    await confirmItem(item, response.data);
    return response.data;
  } catch (error) {
    // A 401 closes the form, so the record waits in the queue for the next sign-in.
    if (isClientError(error) && error.response.status !== 401) {
      throw error;
    }
    return null;
  }
}

async function enqueueAndSend(item, draftName) {
  await saveItem(item);
  // A form that opened during the wait for uploads may have stored its own draft under the same name.
  if (draftName && !getDraft(draftName)) {
    await deleteDraft(draftName);
  }
  return useConnectionStore.getState().isOnline && !hasPredecessor(item) ? sendFirstAttempt(item) : null;
}

/** Like enqueuing, it writes the new copy before it removes the old one. */
async function revertSubmission(item, draftName, draft) {
  if (draft) {
    await saveDraft(draftName, draft);
  }
  await removeItem(item);
  invalidateRecords(item.resource);
}

/**
 * Saves a record on the server, or in the queue when the server does not confirm it within 5 s. Resolves with the
 * record, which has `syncState: 'pending'` when queued. Rejects after a 4xx response or a failed storage write.
 *
 * @param {object} request
 * @param {'createVisit' | 'exitVisit' | 'createParcel'} request.type
 * @param {object} [request.body] The new record's API body, with its `id` and without photo fields.
 * @param {Record<string, string | null>} [request.photos] File names by photo type.
 * @param {object} [request.record] The visit that an 'exitVisit' closes.
 * @param {string} [request.draftName] The draft that the record replaces.
 */
export async function submitRecord({ type, body, photos = {}, record, draftName }) {
  // Read first: a 401 response to an upload ends the session while this function waits.
  const { sessionId } = useSessionStore.getState();
  const draft = draftName && acquireDraft(draftName);
  const takenPhotos = Object.fromEntries(Object.entries(photos).filter(([, fileName]) => fileName));
  if (useConnectionStore.getState().isOnline) {
    await waitForUploads(Object.values(takenPhotos));
  }
  const item = buildItem({ type, body, photos: takenPhotos, record, sessionId });
  useQueueStore.setState(({ firstAttemptIds }) => ({ firstAttemptIds: [...firstAttemptIds, item.id] }));
  try {
    return (await enqueueAndSend(item, draftName)) ?? { ...item.record, syncState: 'pending' };
  } catch (error) {
    await revertSubmission(item, draftName, draft);
    throw error;
  } finally {
    useQueueStore.setState(({ firstAttemptIds }) => ({
      firstAttemptIds: firstAttemptIds.filter((id) => id !== item.id),
    }));
  }
}
