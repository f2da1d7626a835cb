import { act, screen } from 'expo-router/testing-library';

import { buildMessage } from '@tests/support/builders/chat';
import { buildComplex, buildStaff } from '@tests/support/builders/config';
import { mockUnreadMessages } from '@tests/support/chat';
import { deviceServices } from '@tests/support/device';
import { getRequestedParams, mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';
import { SESSION_TOKEN } from '@tests/support/state';

function mockConfig(complex = buildComplex()) {
  mockApi.onGet('/config').reply(() => [200, { staff: buildStaff(), complex, serverTime: new Date().toISOString() }]);
}

async function renderIdleApp() {
  await renderApp();
  await advanceTime(100);
  mockApi.resetHistory();
}

function countPolls() {
  return ['/config', '/chat/unread'].map((path) => getRequestedParams(path).length);
}

test('sends the session token and the language on the handshake', async () => {
  await renderApp();

  expect(fakeSocket.getHandshakes()).toEqual([{ token: SESSION_TOKEN, language: 'en' }]);
});

test('opens no socket while signed out', async () => {
  await renderApp({ isSignedIn: false });

  expect(fakeSocket.getHandshakes()).toEqual([]);
});

test.each([
  ['passes', '/passes'],
  ['directory', '/directory'],
  ['visits', '/summary'],
  ['parcels', '/summary'],
])('a change of %s requests %s', async (resource, path) => {
  await renderIdleApp();

  await fakeSocket.receive('data:changed', { resource });

  expect(getRequestedParams(path)).toHaveLength(1);
});

test('a burst of changes on a slow link costs two requests and ends with the latest count', async () => {
  let activeVisitCount = 0;
  mockApi.onGet('/summary').reply(() => {
    const response = [200, { activeVisitCount, pendingParcelCount: 0 }];
    return new Promise((resolve) => setTimeout(resolve, 40, response));
  });
  await renderIdleApp();

  while (activeVisitCount < 10) {
    activeVisitCount += 1;
    await fakeSocket.receive('data:changed', { resource: 'visits' });
  }

  expect(await screen.findByRole('button', { name: 'Active visits: 10' })).toBeOnTheScreen();
  expect(getRequestedParams('/summary')).toHaveLength(2);
});

test('a configuration change loads the new plan', async () => {
  mockConfig();
  await renderApp();

  mockConfig(buildComplex({ configVersion: 2, plan: { parcels: false } }));
  await fakeSocket.receive('config:changed', { minAppVersion: '1.0.0', configVersion: 2 });

  expect(screen.queryByRole('tab', { name: 'Parcels' })).not.toBeOnTheScreen();
});

test('polls every 5 s while the socket is down', async () => {
  await renderIdleApp();
  await fakeSocket.drop();

  await advanceTime(30_000);

  expect(countPolls()).toEqual([6, 6]);
});

test('polls every 30 s while the socket is up', async () => {
  await renderIdleApp();

  await advanceTime(30_000);

  expect(countPolls()).toEqual([1, 1]);
});

test('comes back by itself after a server restart, with the badge of a message that arrived meanwhile', async () => {
  mockConfig();
  mockUnreadMessages([]);
  mockApi.onGet('/health').reply(200, {});
  await renderApp();
  ['/config', '/chat/unread', '/health'].forEach((path) => mockApi.onGet(path).networkError());
  await fakeSocket.drop();
  await advanceTime(20_000);

  mockConfig();
  mockUnreadMessages([buildMessage()]);
  mockApi.onGet('/health').reply(200, {});
  await fakeSocket.restore();
  await advanceTime(5000);

  expect(await screen.findByRole('tab', { name: 'Chat, 1 unread message' })).toBeOnTheScreen();
  expect(screen.getByText('Online')).toBeOnTheScreen();
});

test('a brief disconnection does not download every pending parcel again', async () => {
  await renderIdleApp();

  await fakeSocket.drop();
  await fakeSocket.restore();

  expect(getRequestedParams('/parcels')).toEqual([]);
});

test('signs out at once when the server ends the session', async () => {
  mockConfig();
  await renderApp();

  mockApi.onGet('/config').reply(401, { code: 'not_authenticated', message: 'Sign in again.' });
  await fakeSocket.receive('session:ended', {});

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(fakeSocket.isConnected()).toBe(false);
});

test('shows a push notification', async () => {
  await renderApp();

  act(() => deviceServices.pushService.emitTestNotification({ title: 'B-202', body: 'New message' }));

  expect(await screen.findByText('B-202 · New message')).toBeOnTheScreen();
});
