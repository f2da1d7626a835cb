import { apiClient } from '@/services/api/client';
import { getErrorCode, getErrorMessage, getFieldErrors, isClientError } from '@/services/api/errors';
import { buildKey, trackOperation } from '@/services/storage';
import { selectQueuedItems, useQueueStore } from '@/stores/queueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { findNextItem, isPhotoItem } from '@/utils/queueItems';

import { confirmItem } from './confirmation';
import { clearUploadedKey, deletePhoto, uploadPhoto } from './photos';
import { removeItem, saveItem } from './queue';
import { storeConfirmedRecord } from './recordCache';
import { runCoalesced } from './tasks';

const MAX_SERVER_ERROR_COUNT = 5;

function isPermanentError(error) {
  if (isClientError(error)) {
    return ![401, 429].includes(error.response.status) && getErrorCode(error) !== 'complex_paused';
  }
  return getErrorCode(error) === 'photo_file_missing';
}

async function sendItem(item) {
  if (isPhotoItem(item)) {
    const [fileName] = Object.values(item.photos);
    return apiClient.put(item.path, { key: await uploadPhoto(fileName) });
  }
  return apiClient.post(item.path, { ...item.body, replayMetadata: item.replayMetadata });
}

async function removeItemWithPhotos(item) {
  await removeItem(item);
  Object.values(item.photos).forEach(deletePhoto);
}

/** Stores the outcome of a failed attempt, and returns whether `item` is now rejected. */
async function storeFailure(item, error) {
  const isServerError = error.response?.status === 500;
  const serverErrorCount = item.serverErrorCount + (isServerError ? 1 : 0);
  const isRejected = isPermanentError(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  if (isRejected) {
    const message = Object.values(getFieldErrors(error)).join(' ') || getErrorMessage(error);
    await saveItem({ ...item, serverErrorCount, rejection: { code: getErrorCode(error), message } });
  } else if (isServerError) {
    await saveItem({ ...item, serverErrorCount });
  }
  return isRejected;
}

/** Returns whether the replay can continue with the next item. */
async function replayItem(item) {
  let response;
  try {
    response = await sendItem(item);
  } catch (error) {
    return storeFailure(item, error);
  }
  if (isPhotoItem(item)) {
    await storeConfirmedRecord(item.resource, response.data);
    await removeItemWithPhotos(item);
  } else {
    await confirmItem(item, response.data);
  }
  return true;
}

export function getNextItem() {
  const isSignedIn = useSessionStore.getState().status === 'signedIn';
  return isSignedIn ? findNextItem(selectQueuedItems(useQueueStore.getState())) : undefined;
}

async function replayItems() {
  let item = getNextItem();
  while (item && (await replayItem(item))) {
    item = getNextItem();
  }
}

/** Sends the queue, one item at a time, until it is empty or the server cannot take more. Never rejects. */
export function replayQueue() {
  return trackOperation(buildKey('queue'), runCoalesced('replay', replayItems));
}

export async function retryItem(item) {
  Object.values(item.photos).forEach(clearUploadedKey);
  await saveItem({ ...item, serverErrorCount: 0, rejection: null });
  await replayQueue();
}

/** Discards the rejected `item`, after the exit that waits for it, if any. */
export async function discardItem(item) {
  const { items } = useQueueStore.getState();
  const dependentItems = items.filter(({ id, record }) => id !== item.id && record.id === item.id);
  for (const discardedItem of [...dependentItems, item]) {
    await removeItemWithPhotos(discardedItem);
  }
}
