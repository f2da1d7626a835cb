import { subDays } from 'date-fns/subDays';

import { fetchAllPages } from '@/services/api/pagination';
import { queryClient } from '@/services/queryClient';
import { readValue, trackOperation, writeValues } from '@/services/storage';
import { useCacheStore } from '@/stores/cacheStore';

import { buildCacheKey, writeCache } from './cacheStorage';
import { runCoalesced } from './tasks';

const RETENTION_DAYS = 7;
// A stored pass is an array of these fields. Omitting the names saves a third of the space.
const STORED_FIELDS = ['id', 'unitId', 'guestName', 'validFrom', 'validTo', 'maxUses', 'uses', 'status'];
const VALID_TO_INDEX = STORED_FIELDS.indexOf('validTo');
const SHARD_NAMES = [...'0123456789abcdef'];

function buildShardKey(shardName) {
  return buildCacheKey(`passes:${shardName}`);
}

function encodePass(pass) {
  return STORED_FIELDS.map((field) => pass[field]);
}

function decodePass(row) {
  return Object.fromEntries(STORED_FIELDS.map((field, index) => [field, row[index]]));
}

function isStored(shard, pass) {
  return JSON.stringify(shard[pass.tokenHash]) === JSON.stringify(encodePass(pass));
}

async function updateShard(key, passes, retentionStart) {
  const shard = (await readValue(key)) ?? {};
  // Consecutive downloads overlap by a minute, so most passes of a small download are already stored.
  if (passes.every((pass) => isStored(shard, pass))) {
    return;
  }
  for (const pass of passes) {
    shard[pass.tokenHash] = encodePass(pass);
  }
  const retainedEntries = Object.entries(shard).filter(([, row]) => Date.parse(row[VALID_TO_INDEX]) >= retentionStart);
  await writeValues({ [key]: Object.fromEntries(retainedEntries) });
}

/** `syncedAt` advances only after every shard is written, so a failed write is downloaded again. */
async function storePasses({ passes, serverTime, includedEntries }) {
  const retentionStart = subDays(serverTime, RETENTION_DAYS).getTime();
  const shardUpdates = SHARD_NAMES.map((shardName) => {
    const shardPasses = passes.filter((pass) => pass.tokenHash.startsWith(shardName));
    return shardPasses.length > 0 && updateShard(buildShardKey(shardName), shardPasses, retentionStart);
  });
  await Promise.all(shardUpdates);
  const { passSync } = useCacheStore.getState();
  const confirmedEntries = passSync.confirmedEntries.filter((entry) => !includedEntries.includes(entry));
  await writeCache({ passSync: { syncedAt: serverTime, confirmedEntries } });
}

async function downloadPasses() {
  const { syncedAt, confirmedEntries: includedEntries } = useCacheStore.getState().passSync;
  const { results: passes, serverTime } = await fetchAllPages('/passes', { since: syncedAt });
  await trackOperation(buildCacheKey('passes'), storePasses({ passes, serverTime, includedEntries }));
}

/** Downloads the passes that changed since the last refresh. */
export function refreshPassCache() {
  return runCoalesced('passes', downloadPasses);
}

/** Reads one storage value, however many passes are cached. */
export async function findCachedPass(tokenHash) {
  const shard = await readValue(buildShardKey(tokenHash[0]));
  const row = shard?.[tokenHash];
  return row ? decodePass(row) : null;
}

/** Counts the confirmed `visit` as a use of its pass until the next refresh brings the server's count. */
export async function storeConfirmedEntry({ id, passId }) {
  const { passSync } = useCacheStore.getState();
  const confirmedEntries = [...passSync.confirmedEntries, { id, passId }];
  await trackOperation(buildCacheKey('passes'), writeCache({ passSync: { ...passSync, confirmedEntries } }));
  queryClient.invalidateQueries({ queryKey: ['passes'] });
}
