import { millisecondsInDay } from 'date-fns/constants';

import { buildKey, listKeys, readValue, readValues, removeKeys, trackOperation, writeValues } from '@/services/storage';
import { useConfigStore } from '@/stores/configStore';
import { useDraftStore } from '@/stores/draftStore';

const RETENTION_MS = 7 * millisecondsInDay;
const DRAFTS_KEY = buildKey('draft');

const pendingOperations = new Set();

function buildDraftKey(...segments) {
  return buildKey('draft', useConfigStore.getState().staff.id, ...segments);
}

function setDraft(name, content) {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: content } }));
}

async function persistDraft(name, content, storageOperation) {
  setDraft(name, content);
  const operation = trackOperation(DRAFTS_KEY, storageOperation);
  pendingOperations.add(operation);
  await operation;
  pendingOperations.delete(operation);
}

export function getDraft(name) {
  return useDraftStore.getState().drafts[name];
}

export function saveDraft(name, content) {
  return persistDraft(name, content, writeValues({ [buildDraftKey(name)]: { name, content, savedAt: Date.now() } }));
}

export function deleteDraft(name) {
  return persistDraft(name, undefined, removeKeys([buildDraftKey(name)]));
}

/** Returns the draft and hides it from forms that open afterwards. Its stored copy stays, in case of a crash. */
export function acquireDraft(name) {
  const content = getDraft(name);
  setDraft(name, undefined);
  return content;
}

/** Resolves once every draft change so far has reached storage. */
export async function flushDrafts() {
  await Promise.all(pendingOperations);
}

/** Covers every account, because the author of a draft may never sign in on this device again. */
async function deleteObsoleteDrafts() {
  const [draftKeys, queueKeys] = await Promise.all([listKeys(DRAFTS_KEY), listKeys(buildKey('queue'))]);
  for (const draftKey of draftKeys) {
    const { content, savedAt } = await readValue(draftKey);
    // A crash during Save can leave the record both queued and drafted. Restoring it would reuse its id.
    const isQueued = queueKeys.some((key) => key.endsWith(`:${content.recordId}`));
    if (isQueued || Date.now() - savedAt > RETENTION_MS) {
      await removeKeys([draftKey]);
    }
  }
}

async function readDrafts() {
  await deleteObsoleteDrafts();
  const storedDrafts = await readValues(buildDraftKey());
  useDraftStore.setState({ drafts: Object.fromEntries(storedDrafts.map(({ name, content }) => [name, content])) });
}

/** Must finish before the replay starts, while the queue still lists every used record id. */
export function loadDrafts() {
  useDraftStore.setState(useDraftStore.getInitialState());
  return trackOperation(DRAFTS_KEY, readDrafts());
}
