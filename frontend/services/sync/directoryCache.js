import { fetchDirectory } from '@/services/api/directory';
import { trackOperation } from '@/services/storage';
import { useCacheStore } from '@/stores/cacheStore';

import { buildCacheKey, writeCache } from './cacheStorage';
import { runCoalesced } from './tasks';

async function downloadDirectory() {
  const directory = await fetchDirectory(useCacheStore.getState().directoryEtag);
  if (directory) {
    const { gates, units, residents, etag } = directory;
    await trackOperation(buildCacheKey('directoryEtag'), writeCache({ gates, units, residents, directoryEtag: etag }));
  }
}

export function refreshDirectory() {
  return runCoalesced('directory', downloadDirectory);
}

export function getUnitLabel(unitId) {
  return useCacheStore.getState().units.find((unit) => unit.id === unitId)?.label ?? '';
}
