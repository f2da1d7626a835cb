import { buildKey, listKeys, readValue, readValues, removeKeys, writeValues } from '@/services/storage';
import { useCacheStore } from '@/stores/cacheStore';
import { useConfigStore } from '@/stores/configStore';

// Android cannot read a stored value over about 2 MB, so lists are stored in chunks.
const CHUNK_ROW_COUNT = 500;

export function buildCacheKey(name, complexId = useConfigStore.getState().complex.id) {
  return buildKey('cache', complexId, name);
}

function buildEntries(key, value) {
  if (!Array.isArray(value)) {
    return [[key, value]];
  }
  const chunkCount = Math.max(1, Math.ceil(value.length / CHUNK_ROW_COUNT));
  return Array.from({ length: chunkCount }, (_, index) => [
    `${key}:${String(index).padStart(3, '0')}`,
    value.slice(index * CHUNK_ROW_COUNT, (index + 1) * CHUNK_ROW_COUNT),
  ]);
}

/** Sets `fields` in the cache store and writes them to storage. */
export async function writeCache(fields) {
  useCacheStore.setState(fields);
  const fieldEntries = Object.entries(fields).map(([name, value]) => [buildCacheKey(name), value]);
  const valuesByKey = Object.fromEntries(fieldEntries.flatMap(([key, value]) => buildEntries(key, value)));
  const [previousKeys] = await Promise.all([
    Promise.all(fieldEntries.map(([key]) => listKeys(key))),
    writeValues(valuesByKey),
  ]);
  await removeKeys(previousKeys.flat().filter((key) => !(key in valuesByKey)));
}

export async function loadCache() {
  const entries = Object.entries(useCacheStore.getInitialState()).map(async ([name, initialValue]) => {
    const key = buildCacheKey(name);
    const value = Array.isArray(initialValue) ? (await readValues(key)).flat() : await readValue(key);
    return [name, value ?? initialValue];
  });
  useCacheStore.setState(Object.fromEntries(await Promise.all(entries)));
}

export async function clearCache() {
  useCacheStore.setState(useCacheStore.getInitialState());
  await removeKeys(await listKeys(buildKey('cache')));
}
