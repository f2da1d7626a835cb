import AsyncStorage from '@react-native-async-storage/async-storage';

import { DeviceError } from '@/services/api/errors';
import { useStorageStore } from '@/stores/storageStore';

// The format version of every stored value. docs/offline.md says what raising it requires.
const KEY_PREFIX = 'garita:v1';

export function buildKey(...segments) {
  return [KEY_PREFIX, ...segments].join(':');
}

async function runOperation(operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new DeviceError('storage_failed', { cause });
  }
}

/** Returns null when `key` is absent. */
export function readValue(key) {
  return runOperation(async () => JSON.parse(await AsyncStorage.getItem(key)));
}

/** Returns the sorted keys under `parentKey`. */
export async function listKeys(parentKey) {
  const keys = await runOperation(() => AsyncStorage.getAllKeys());
  return keys.filter((key) => key.startsWith(`${parentKey}:`)).sort();
}

/** Returns the values under `parentKey`, in key order. */
export async function readValues(parentKey) {
  const keys = await listKeys(parentKey);
  const values = await Promise.all(keys.map(readValue));
  return values.filter((value) => value !== null);
}

/** Writes `valuesByKey` in one call, which is one transaction on Android. */
export function writeValues(valuesByKey) {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
  return runOperation(() => AsyncStorage.multiSet(entries));
}

export async function removeKeys(keys) {
  await Promise.all(keys.map((key) => runOperation(() => AsyncStorage.removeItem(key))));
}

/**
 * Awaits a storage `operation` that no screen waits for, and never rejects. After a failure the banner shows a
 * warning until an operation with the same `key` succeeds.
 */
export async function trackOperation(key, operation) {
  const [{ status }] = await Promise.allSettled([operation]);
  const otherKeys = useStorageStore.getState().failedKeys.filter((failedKey) => failedKey !== key);
  useStorageStore.setState({ failedKeys: status === 'rejected' ? [...otherKeys, key] : otherKeys });
}
