import { getErrorCode } from '@/services/api/errors';
import { refreshConfig } from '@/services/config';
import { refreshDirectory } from '@/services/sync/directoryCache';
import { submitRecord } from '@/services/sync/submission';
import { lookUpToken } from '@/services/sync/tokenLookup';
import { setIsOnline } from '@/stores/connectionStore';
import { buildComplex, buildStaff } from '@tests/support/builders/config';
import { buildDirectory, buildResident } from '@tests/support/builders/directory';
import { mockApi } from '@tests/support/mockApi';
import {
  buildParcelRequest,
  readStoredEntries,
  restartDataLayer,
  startDataLayer,
  submitEntry,
  submitExit,
} from '@tests/support/sync/dataLayer';
import { FAULT_NAMES, mockFault, startFakeServer } from '@tests/support/sync/fakeServer';
import { buildListedPass, cachePasses, hashToken } from '@tests/support/sync/passes';

const PASS_TOKEN = '1'.repeat(20);
const RESIDENT_TOKEN = '7'.repeat(20);
const pass = buildListedPass(PASS_TOKEN);

beforeEach(async () => {
  await startDataLayer();
  startFakeServer();
  const residents = [buildResident({ qrTokenHash: hashToken(RESIDENT_TOKEN) })];
  mockApi.onGet('/directory').reply(200, buildDirectory({ residents }));
  await Promise.all([refreshDirectory(), cachePasses([pass])]);
  setIsOnline(false);
});

function lookUpOffline(token) {
  setIsOnline(false);
  return lookUpToken(token);
}

function lookUpOnline(token) {
  setIsOnline(true);
  return lookUpToken(token);
}

test("prefers the server's answer to the cache", async () => {
  mockApi.onPost('/scans').reply(200, { state: 'revoked', pass });

  expect(await lookUpOnline(PASS_TOKEN)).toEqual({ state: 'revoked', pass });
});

test.each(FAULT_NAMES)('answers from the cache within 2 s after the fault %s', async (faultName) => {
  mockFault(mockApi.onPost('/scans'), faultName);

  const lookup = lookUpOnline(PASS_TOKEN);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await lookup).toMatchObject({
    state: 'valid',
    pass: { guestName: 'Camila Torres', unitLabel: 'A-101' },
    isOffline: true,
    cachedAt: '2027-07-10T15:00:00.000Z',
  });
});

test('does not use the cache when the server refuses the scan', async () => {
  mockApi.onPost('/scans').reply(403, { code: 'feature_disabled' });

  expect(await lookUpOnline(PASS_TOKEN).catch(getErrorCode)).toBe('feature_disabled');
});

test('reads a token that is not cached as unknown', async () => {
  expect(await lookUpOffline('9'.repeat(20))).toMatchObject({ state: 'unknown', isOffline: true });
});

test('counts a queued entry as a use, also after a restart', async () => {
  const visit = await submitEntry({ passId: pass.id });

  await restartDataLayer();

  expect(await lookUpOffline(PASS_TOKEN)).toMatchObject({
    state: 'used',
    isOffline: true,
    openVisit: { id: visit.id },
  });
});

test('counts an entry that the server confirmed after the last refresh', async () => {
  setIsOnline(true);
  await submitEntry({ passId: pass.id });

  await restartDataLayer();

  expect(await lookUpOffline(PASS_TOKEN)).toMatchObject({ state: 'used' });
});

test('counts a confirmed entry once after the refresh includes it', async () => {
  setIsOnline(true);
  await submitEntry({ passId: pass.id });

  await cachePasses([{ ...pass, maxUses: 2, uses: 1 }]);

  expect(await lookUpOffline(PASS_TOKEN)).toMatchObject({ state: 'valid', pass: { uses: 1 } });
});

test('reads a pass as used when the server does not know its queued entry yet', async () => {
  await submitEntry({ passId: pass.id });
  mockApi.onPost('/scans').reply(200, { state: 'valid', pass });

  expect(await lookUpOnline(PASS_TOKEN)).toMatchObject({ state: 'used' });
});

test('does not count a queued entry again when only its response was lost', async () => {
  const openVisit = await submitEntry({ passId: pass.id });
  mockApi.onPost('/scans').reply(200, { state: 'valid', pass: { ...pass, maxUses: 2, uses: 1 }, openVisit });

  expect(await lookUpOnline(PASS_TOKEN)).toMatchObject({ state: 'valid', pass: { uses: 1 } });
});

test('offers no open visit once its exit is queued', async () => {
  await submitExit(await submitEntry({ passId: pass.id }));

  expect(await lookUpOffline(PASS_TOKEN)).toMatchObject({ state: 'used', openVisit: null });
});

test("recognises a resident's QR, with their queued visit and parcels", async () => {
  const visit = await submitEntry({ personType: 'resident', residentId: 'resident-ana' });
  await submitRecord(buildParcelRequest());

  expect(await lookUpOffline(RESIDENT_TOKEN)).toMatchObject({
    state: 'resident',
    resident: { name: 'Ana Ruiz', unitLabel: 'A-101' },
    openVisit: { id: visit.id },
    pendingParcelCount: 1,
  });
});

test("judges a pass by the server's clock when the device's is a day slow", async () => {
  const serverTime = '2027-07-11T15:00:00Z';
  await cachePasses([{ ...pass, validTo: '2027-07-11T13:00:00Z' }]);
  mockApi.onGet('/config').reply(200, { staff: buildStaff(), complex: buildComplex(), serverTime });
  await refreshConfig();

  await restartDataLayer();

  expect(await lookUpOffline(PASS_TOKEN)).toMatchObject({ state: 'expired' });
});

test('stores no scanned token', async () => {
  await lookUpOffline(RESIDENT_TOKEN);
  await submitEntry({ passId: (await lookUpOffline(PASS_TOKEN)).pass.id });

  expect(JSON.stringify(await readStoredEntries())).not.toMatch(new RegExp(`${PASS_TOKEN}|${RESIDENT_TOKEN}`));
});
