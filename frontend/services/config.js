import { replaceEqualDeep } from '@tanstack/react-query';

import { fetchConfig } from '@/services/api/config';
import { buildCacheKey } from '@/services/sync/cacheStorage';
import { useConfigStore } from '@/stores/configStore';

import { setServerTime } from './clock';
import { readValue, trackOperation, writeValues } from './storage';

export function readStoredConfig(complexId) {
  return readValue(buildCacheKey('config', complexId));
}

export function writeStoredConfig({ staff, complex }) {
  return writeValues({ [buildCacheKey('config', complex.id)]: { staff, complex } });
}

/** The config is polled, so an unchanged one must cause neither a render nor a write. */
async function setConfig(config) {
  const previousConfig = useConfigStore.getState();
  const nextConfig = replaceEqualDeep(previousConfig, config);
  if (nextConfig !== previousConfig) {
    useConfigStore.setState(nextConfig);
    await trackOperation(buildCacheKey('config'), writeStoredConfig(nextConfig));
  }
}

export async function refreshConfig() {
  const { staff, complex, serverTime } = await fetchConfig();
  await Promise.all([setServerTime(serverTime), setConfig({ staff, complex })]);
  return { staff, complex };
}

export function updateComplex(changedFields) {
  const { staff, complex } = useConfigStore.getState();
  return setConfig({ staff, complex: { ...complex, ...changedFields } });
}
