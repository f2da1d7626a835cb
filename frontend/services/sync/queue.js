import { buildKey, listKeys, readValue, removeKeys, writeValues } from '@/services/storage';
import { useConfigStore } from '@/stores/configStore';
import { useQueueStore } from '@/stores/queueStore';
import { mergeById } from '@/utils/queueItems';

// Every function here changes storage first and memory second, so the app never shows an item that is not stored.

function buildItemKey(item) {
  return buildKey('queue', item.complexId, item.id);
}

function setItems(items) {
  const complexItems = items.filter((item) => item.complexId === useConfigStore.getState().complex.id);
  useQueueStore.setState({ items: complexItems.sort((first, second) => first.sequence - second.sequence) });
}

/** Loads every readable item of the signed-in complex, and sets `hasLoadFailed` if any other remains in storage. */
export async function loadQueue() {
  const [listing] = await Promise.allSettled([listKeys(buildKey('queue', useConfigStore.getState().complex.id))]);
  const loadedKeys = new Set(useQueueStore.getState().items.map(buildItemKey));
  const missingKeys = (listing.value ?? []).filter((key) => !loadedKeys.has(key));
  const reads = await Promise.allSettled(missingKeys.map(readValue));
  const storedItems = reads.map((read) => read.value).filter(Boolean);
  setItems(mergeById(storedItems, useQueueStore.getState().items));
  useQueueStore.setState({ hasLoadFailed: [listing, ...reads].some(({ status }) => status === 'rejected') });
}

/** The time orders a new item after unreadable ones; the increment keeps the order when the clock is set back. */
export function getNextSequence() {
  const lastSequence = useQueueStore.getState().items.at(-1)?.sequence ?? 0;
  return Math.max(Date.now(), lastSequence + 1);
}

/** @param {import('@/stores/queueStore').QueueItem} item */
export async function saveItem(item) {
  await writeValues({ [buildItemKey(item)]: item });
  setItems(mergeById(useQueueStore.getState().items, [item]));
}

export async function removeItem(item) {
  await removeKeys([buildItemKey(item)]);
  setItems(useQueueStore.getState().items.filter(({ id }) => id !== item.id));
}
