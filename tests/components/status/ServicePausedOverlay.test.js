import { screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { buildComplex, buildStaff } from '@tests/support/builders/config';
import { pressButton, typeText } from '@tests/support/interactions';
import { mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';

const REASON = 'Contract renewal in progress.';

function mockStatus(status, pauseReason = '') {
  const config = { staff: buildStaff(), complex: buildComplex({ status, pauseReason }) };
  mockApi.onGet('/config').reply(() => [200, { ...config, serverTime: new Date().toISOString() }]);
}

async function receiveStatus(status, reason = '') {
  mockStatus(status, reason);
  await fakeSocket.receive('complex:status', { status, reason });
}

async function renderPausedApp() {
  await renderApp();
  await receiveStatus('paused', REASON);
}

beforeEach(() => mockStatus('active'));

test('shows the reason, with only Retry and Sign out', async () => {
  await renderPausedApp();

  expect(screen.getByText(REASON)).toBeOnTheScreen();
  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Retry', 'Sign out']);
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('says whom to call when there is no reason', async () => {
  await renderApp();

  await receiveStatus('paused');

  expect(screen.getByText('No reason was given. Please call the administration office.')).toBeOnTheScreen();
});

test('appears when a request is refused, without the event', async () => {
  mockApi.onGet('/chat/threads').reply(403, { code: 'complex_paused', message: REASON });
  await renderApp();
  mockStatus('paused', REASON);

  await pressButton('Chat', 'tab');

  expect(await screen.findByRole('heading', { name: 'Service paused' })).toBeOnTheScreen();
});

test('appears within 5 s while the socket is down', async () => {
  await renderApp();
  await fakeSocket.drop();

  mockStatus('paused', REASON);
  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Service paused' })).toBeOnTheScreen();
});

test('returns to the unsaved form when service resumes', async () => {
  await renderApp({ url: '/access-form' });
  await typeText('Name', 'Camila Tor');
  await receiveStatus('paused', REASON);

  await receiveStatus('active');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camila Tor');
  expect(screen.queryByText(REASON)).not.toBeOnTheScreen();
});

test('loads fresh data when service resumes', async () => {
  mockApi.onGet('/summary').reply(200, { activeVisitCount: 1, pendingParcelCount: 0 });
  await renderPausedApp();

  mockApi.onGet('/summary').reply(200, { activeVisitCount: 7, pendingParcelCount: 0 });
  await receiveStatus('active');

  expect(await screen.findByRole('button', { name: 'Active visits: 7' })).toBeOnTheScreen();
});

test("consumes Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  await renderPausedApp();

  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
});

test('Retry resumes the app once the complex is active', async () => {
  await renderPausedApp();

  mockStatus('active');
  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('Retry says that the service is still paused', async () => {
  await renderPausedApp();

  await pressButton('Retry');

  expect(await screen.findByText('The service is still paused.')).toBeOnTheScreen();
});

test('Retry reports an unreachable server', async () => {
  await renderPausedApp();

  mockApi.onGet('/config').networkError();
  await pressButton('Retry');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

test('Sign out opens Sign-in and closes the socket', async () => {
  mockApi.onPost('/auth/logout').reply(204);
  await renderPausedApp();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(fakeSocket.isConnected()).toBe(false);
});
