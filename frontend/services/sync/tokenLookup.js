import { min } from 'date-fns/min';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { isClientError } from '@/services/api/errors';
import { postScan } from '@/services/api/scans';
import { getNow } from '@/services/clock';
import { useCacheStore } from '@/stores/cacheStore';
import { useConfigStore } from '@/stores/configStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { useQueueStore } from '@/stores/queueStore';
import { getPassState } from '@/utils/passState';
import { applyQueue } from '@/utils/queueItems';

import { getUnitLabel } from './directoryCache';
import { findCachedPass } from './passCache';
import { RESOURCES } from './resources';

function getActiveRecords(resource, records) {
  const { items } = useQueueStore.getState();
  const { staff } = useConfigStore.getState();
  return applyQueue({ resource, records, items, staff }).filter(RESOURCES[resource].isActive);
}

function findOpenVisit({ pass, resident }, visits) {
  const isMatch = (visit) =>
    pass ? visit.passId === pass.id : visit.personType === 'resident' && visit.residentId === resident.id;
  return getActiveRecords('visits', visits).find(isMatch) ?? null;
}

function getQueuedEntries() {
  return useQueueStore.getState().items.map((item) => item.body);
}

/** Adds one use to `pass` for each distinct visit among `entries` that entered on it. */
function addUses(pass, entries) {
  const visitIds = new Set(entries.filter((entry) => entry.passId === pass.id).map((entry) => entry.id));
  return { ...pass, uses: pass.uses + visitIds.size };
}

/** The server does not know the queue yet, so its `result` can offer a spent pass or miss an open visit. */
function applyQueueToResult(result) {
  if (!(result.pass || result.resident) || useQueueStore.getState().items.length === 0) {
    return result;
  }
  const openVisit = findOpenVisit(result, result.openVisit ? [result.openVisit] : []);
  if (result.state !== 'valid') {
    return { ...result, openVisit };
  }
  // An entry whose response was lost is both queued and already counted.
  const uncountedEntries = getQueuedEntries().filter((entry) => entry.id !== result.openVisit?.id);
  const pass = addUses(result.pass, uncountedEntries);
  return { ...result, state: pass.uses >= pass.maxUses ? 'used' : 'valid', pass, openVisit };
}

async function findCachedResult(token) {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  const cachedPass = await findCachedPass(tokenHash);
  const { residents, visits, parcels, passSync } = useCacheStore.getState();

  if (cachedPass) {
    const entries = [...passSync.confirmedEntries, ...getQueuedEntries()];
    const pass = { ...addUses(cachedPass, entries), unitLabel: getUnitLabel(cachedPass.unitId) };
    return { state: getPassState(pass, getNow()), pass, openVisit: findOpenVisit({ pass }, visits) };
  }
  const resident = residents.find(({ qrTokenHash }) => qrTokenHash === tokenHash);
  if (resident) {
    const unitParcels = getActiveRecords('parcels', parcels).filter(({ unitId }) => unitId === resident.unitId);
    return {
      state: 'resident',
      resident: { ...resident, unitLabel: getUnitLabel(resident.unitId) },
      openVisit: findOpenVisit({ resident }, visits),
      pendingParcelCount: unitParcels.length,
      oldestParcelAt:
        unitParcels.length > 0 ? min(unitParcels.map(({ receivedAt }) => receivedAt)).toISOString() : null,
    };
  }
  return { state: 'unknown' };
}

/**
 * Returns the `POST /scans` response for `token`. Without an answer from the server it returns the same shape from
 * the cache, with `isOffline` and `cachedAt`, the time of the cached pass list.
 */
export async function lookUpToken(token) {
  if (useConnectionStore.getState().isOnline) {
    try {
      return applyQueueToResult(await postScan(token));
    } catch (error) {
      if (isClientError(error)) {
        throw error;
      }
    }
  }
  const result = await findCachedResult(token);
  return { ...result, isOffline: true, cachedAt: useCacheStore.getState().passSync.syncedAt };
}
