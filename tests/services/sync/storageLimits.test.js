import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { refreshDirectory } from '@/services/sync/directoryCache';
import { syncQueue } from '@/services/sync/scheduler';
import { lookUpToken } from '@/services/sync/tokenLookup';
import { setIsOnline } from '@/stores/connectionStore';
import { useQueueStore } from '@/stores/queueStore';
import { buildDirectory, buildResident } from '@tests/support/builders/directory';
import { listPhotos } from '@tests/support/device/photoFiles';
import { mockApi } from '@tests/support/mockApi';
import {
  createPhotoFile,
  getQueueItems,
  readStoredEntries,
  restartDataLayer,
  startDataLayer,
  submitEntry,
} from '@tests/support/sync/dataLayer';
import { startFakeServer } from '@tests/support/sync/fakeServer';
import { buildListedPass, cachePasses } from '@tests/support/sync/passes';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const ANDROID_TOTAL_LIMIT_BYTES = 6_000_000;

beforeEach(startDataLayer);

function cacheManyPasses(passCount) {
  const overrides = { unitId: randomUUID(), guestName: 'María José de la Peña Hernández' };
  return cachePasses(Array.from({ length: passCount }, (_, index) => buildListedPass(String(index), overrides)));
}

async function queueEntriesWithPhotos(entryCount) {
  setIsOnline(false);
  for (let index = 0; index < entryCount; index += 1) {
    await submitEntry({}, { id: await createPhotoFile(), plate: await createPhotoFile() });
  }
}

async function getStoredSizes() {
  return (await readStoredEntries()).map(([key, value]) => Buffer.byteLength(key + value));
}

test("keeps 10,000 passes and 200 queued visits with photos within Android's default limits", async () => {
  await cacheManyPasses(10_000);
  await queueEntriesWithPhotos(200);

  await restartDataLayer();
  setIsOnline(false);

  const sizes = await getStoredSizes();
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(ANDROID_TOTAL_LIMIT_BYTES);
  expect(getQueueItems()).toHaveLength(200);
  expect(listPhotos()).toHaveLength(400);
  expect(await lookUpToken('9999')).toMatchObject({ state: 'valid' });
});

test('stores 18,000 residents in values that Android can read', async () => {
  const residents = Array.from({ length: 18_000 }, () => buildResident({ id: randomUUID() }));
  mockApi.onGet('/directory').reply(200, buildDirectory({ residents }));

  await refreshDirectory();

  expect(Math.max(...(await getStoredSizes()))).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('reads one storage value for an offline scan among 10,000 passes', async () => {
  await cacheManyPasses(10_000);
  await restartDataLayer();
  setIsOnline(false);
  jest.clearAllMocks();

  const result = await lookUpToken('4321');

  expect(result.state).toBe('valid');
  expect(AsyncStorage.multiGet.mock.calls.flatMap(([keys]) => keys)).toHaveLength(1);
  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
});

test('writes one item when adding to a queue of 500', async () => {
  await queueEntriesWithPhotos(500);
  jest.clearAllMocks();

  const visit = await submitEntry();

  const writtenValues = AsyncStorage.multiSet.mock.calls
    .flatMap(([entries]) => entries)
    .map(([, value]) => JSON.parse(value));
  expect(writtenValues).toMatchObject([{ id: visit.id }]);
});

describe('when a queue item cannot be read at start', () => {
  const getItem = AsyncStorage.getItem.getMockImplementation();

  beforeEach(async () => {
    await queueEntriesWithPhotos(2);
    const [{ id }] = getQueueItems();
    AsyncStorage.getItem.mockImplementation((key) =>
      key.endsWith(id) ? Promise.reject(new Error('I/O error')) : getItem(key),
    );
    await restartDataLayer();
    AsyncStorage.getItem.mockImplementation(getItem);
  });

  test('reports the failure and deletes no photo', () => {
    expect(useQueueStore.getState().hasLoadFailed).toBe(true);
    expect(listPhotos()).toHaveLength(4);
  });

  test('sends it once storage recovers, with the records saved meanwhile', async () => {
    const server = startFakeServer();
    await queueEntriesWithPhotos(1);

    await syncQueue();

    expect(server.visits).toHaveLength(3);
    expect(useQueueStore.getState().hasLoadFailed).toBe(false);
  });
});
