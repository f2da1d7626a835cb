import { millisecondsInHour } from 'date-fns/constants';

import { apiClient } from '@/services/api/client';
import { getErrorCode, getErrorMessage, getFieldErrors } from '@/services/api/errors';
import { signOut } from '@/services/session';
import { configureServices } from '@/services/setup';
import { refreshDirectory } from '@/services/sync/directoryCache';
import { getDraft, saveDraft } from '@/services/sync/drafts';
import { useConfigStore } from '@/stores/configStore';
import { useSessionStore } from '@/stores/sessionStore';
import { buildStaff } from '@tests/support/builders/config';
import { buildDirectory } from '@tests/support/builders/directory';
import { deviceServices } from '@tests/support/device';
import { mockApi } from '@tests/support/mockApi';
import { SESSION_TOKEN } from '@tests/support/state';
import { readStoredEntries, restartDataLayer, signInAs, startDataLayer } from '@tests/support/sync/dataLayer';
import { buildListedPass, cachePasses } from '@tests/support/sync/passes';

beforeEach(startDataLayer);

function getRequestError() {
  return apiClient.get('/summary').catch((error) => error);
}

test('restores the session eleven hours later without a request', async () => {
  jest.advanceTimersByTime(11 * millisecondsInHour);

  await restartDataLayer();

  expect(useSessionStore.getState().status).toBe('signedIn');
  expect(useConfigStore.getState().staff.name).toBe('Diego Ramos');
  expect(mockApi.history.get).toEqual([]);
});

test('starts signed out when the secure store throws on read', async () => {
  configureServices({
    ...deviceServices,
    tokenStore: { readToken: () => Promise.reject(new Error('Could not decrypt')) },
  });

  await restartDataLayer();

  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('sends the bearer token and the language', async () => {
  mockApi.onGet('/summary').reply(200, {});

  await apiClient.get('/summary');

  expect(mockApi.history.get[0].headers).toMatchObject({
    Authorization: `Bearer ${SESSION_TOKEN}`,
    'Accept-Language': 'en',
  });
});

test('keeps the token out of AsyncStorage', async () => {
  await signInAs();

  expect(await deviceServices.tokenStore.readToken()).toBe('next-token');
  expect(JSON.stringify(await readStoredEntries())).not.toContain('next-token');
});

test('signs out after a 401', async () => {
  mockApi.onGet('/summary').reply(401, { code: 'not_authenticated' });

  await getRequestError();

  expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', isExpired: true });
  expect(await deviceServices.tokenStore.readToken()).toBeNull();
});

test("ignores a 401 that answers the previous session's request", async () => {
  mockApi.onGet('/summary').reply(async () => {
    await signOut();
    await signInAs();
    return [401, { code: 'not_authenticated' }];
  });

  await getRequestError();

  expect(useSessionStore.getState().status).toBe('signedIn');
});

test("stays signed in after a captive portal's 401 page", async () => {
  mockApi.onGet('/summary').reply(401, '<html>Sign in to the Wi-Fi</html>');

  expect(getErrorCode(await getRequestError())).toBe('network_error');
  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('pauses the complex after a complex_paused error', async () => {
  mockApi.onGet('/summary').reply(403, { code: 'complex_paused' });

  await getRequestError();

  expect(useConfigStore.getState().complex.status).toBe('paused');
});

test("exposes the server's message and field errors", async () => {
  mockApi
    .onGet('/summary')
    .reply(400, { code: 'validation_error', message: 'Check the form', fields: { name: ['Too long'] } });

  const error = await getRequestError();

  expect(getErrorMessage(error)).toBe('Check the form');
  expect(getFieldErrors(error)).toEqual({ name: 'Too long' });
});

test('clears every cache at sign-out, even offline', async () => {
  mockApi.onGet('/directory').reply(200, buildDirectory());
  mockApi.onPost('/auth/logout').networkError();
  await Promise.all([refreshDirectory(), cachePasses([buildListedPass('1')])]);

  await signOut();

  expect(await readStoredEntries()).toEqual([]);
});

test.each([
  ['returns a draft to its author', 'staff-1', { text: 'Hello' }],
  ['hides a draft from a colleague', 'staff-2', undefined],
])('%s after sign-out', async (title, staffId, expectedDraft) => {
  await saveDraft('chat', { text: 'Hello' });
  await signOut();

  await signInAs({ staff: buildStaff({ id: staffId }) });

  expect(getDraft('chat')).toEqual(expectedDraft);
});
