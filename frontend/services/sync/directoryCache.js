import { fetchDirectory } from '@/services/api/directory';
import { trackOperation } from '@/services/storage';
import { useCacheStore } from '@/stores/cacheStore';

import { buildCacheKey, writeCache } from './cacheStorage';
import { runCoalesced } from './tasks';

async function storeDirectory({ gates, units, residents, etag }) {
  await writeCache({ gates, units: units.map(({ id, label }) => ({ id, label })), residents });
  // The ETag is written last, so that a failed write is downloaded again.
  await writeCache({ directoryEtag: etag });
}

async function downloadDirectory() {
  const directory = await fetchDirectory(useCacheStore.getState().directoryEtag);
  if (directory) {
    await trackOperation(buildCacheKey('directoryEtag'), storeDirectory(directory));
  }
}

export function refreshDirectory() {
  return runCoalesced('directory', downloadDirectory);
}

export function getUnitLabel(unitId) {
  return useCacheStore.getState().units.find((unit) => unit.id === unitId)?.label ?? '';
}
