import AsyncStorage from '@react-native-async-storage/async-storage';

import { refreshDirectory } from '@/services/sync/directoryCache';
import { findCachedPass, refreshPassCache } from '@/services/sync/passCache';
import { refreshRecordCache, storeConfirmedRecord } from '@/services/sync/recordCache';
import { useCacheStore } from '@/stores/cacheStore';
import { buildDirectory, buildResident } from '@tests/support/builders/directory';
import { buildPage, getRequestedParams, mockApi } from '@tests/support/mockApi';
import { restartDataLayer, startDataLayer } from '@tests/support/sync/dataLayer';
import { buildListedPass, cachePasses } from '@tests/support/sync/passes';

const pass = buildListedPass('1');

beforeEach(startDataLayer);

function cacheResidents(residentCount) {
  const residents = Array.from({ length: residentCount }, (_, index) => buildResident({ id: `resident-${index}` }));
  mockApi.onGet('/directory').reply(200, buildDirectory({ residents }), { etag: `"${residentCount}"` });
  return refreshDirectory().then(() => residents);
}

describe('passes', () => {
  test("reads every page, then asks for changes since the first page's time", async () => {
    const firstPage = buildPage([], 'http://internal-host/passes?cursor=abc%3D');
    mockApi.onGet('/passes').replyOnce(200, { ...firstPage, serverTime: '2027-07-10T15:00:00Z' });
    mockApi.onGet('/passes').reply(200, { ...buildPage([pass]), serverTime: '2027-07-10T15:02:00Z' });

    await refreshPassCache();
    await refreshPassCache();

    expect(getRequestedParams('/passes')).toEqual([
      { since: null },
      { since: null, cursor: 'abc=' },
      { since: '2027-07-10T15:00:00Z' },
    ]);
  });

  test('replaces a pass that was revoked', async () => {
    await cachePasses([pass]);

    await cachePasses([{ ...pass, status: 'revoked' }]);

    expect(await findCachedPass(pass.tokenHash)).toMatchObject({ status: 'revoked' });
  });

  test('does not write an unchanged pass again', async () => {
    await cachePasses([pass]);
    AsyncStorage.multiSet.mockClear();

    await cachePasses([pass]);

    expect(JSON.stringify(AsyncStorage.multiSet.mock.calls)).not.toContain(pass.tokenHash);
  });

  test('drops a pass that ended over 7 days ago', async () => {
    await cachePasses([pass]);
    jest.setSystemTime(new Date('2027-07-18T00:00:00Z'));

    await cachePasses([buildListedPass('2', { tokenHash: pass.tokenHash[0].repeat(64) })]);

    expect(await findCachedPass(pass.tokenHash)).toBeNull();
  });

  test('downloads again the passes that it failed to write', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await cachePasses([pass]);

    await refreshPassCache();

    expect(getRequestedParams('/passes')).toEqual([{ since: null }, { since: null }]);
  });
});

describe('directory', () => {
  test('keeps its copy when the ETag still matches', async () => {
    const residents = await cacheResidents(2);
    await restartDataLayer();
    mockApi.onGet('/directory').reply(304, '');

    await refreshDirectory();

    expect(mockApi.history.get.at(-1).headers['If-None-Match']).toBe('"2"');
    expect(useCacheStore.getState().residents).toEqual(residents);
  });

  test('restores no removed resident after the list shrinks', async () => {
    await cacheResidents(1_200);
    const residents = await cacheResidents(600);

    await restartDataLayer();

    expect(useCacheStore.getState().residents).toEqual(residents);
  });
});

describe('open visits', () => {
  const visit = { id: 'visit-1', status: 'open' };

  test('drops a visit that another gate closed', async () => {
    await storeConfirmedRecord('visits', visit);
    mockApi.onGet('/visits').reply(200, buildPage([]));

    await refreshRecordCache('visits');

    expect(useCacheStore.getState().visits).toEqual([]);
  });

  test('does not reopen a visit that was closed during the download', async () => {
    mockApi.onGet('/visits').reply(async () => {
      await storeConfirmedRecord('visits', { ...visit, status: 'closed' });
      return [200, buildPage([visit])];
    });

    await refreshRecordCache('visits');

    expect(useCacheStore.getState().visits).toMatchObject([{ status: 'closed' }]);
  });
});
