import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildGateMessage, buildMessage } from '@tests/support/builders/chat';
import { buildComplex } from '@tests/support/builders/config';
import { CHAT_NOW, MESSAGES_PATH, mockThread, THREAD_URL } from '@tests/support/chat';
import { pressButton } from '@tests/support/interactions';
import { buildPage, mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';

const OPEN_PAYLOAD = { threadId: 'thread-b202' };

async function renderThread(messages, options) {
  mockThread(messages);
  await renderApp({ url: THREAD_URL, now: CHAT_NOW, ...options });
  await advanceTime(100);
}

async function receiveMessage(message) {
  mockThread([message]);
  await fakeSocket.receive('message:new', message);
  await advanceTime(100);
}

async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime(100);
}

test('separates the days in the time zone of the complex', async () => {
  await renderThread([
    buildMessage({ id: 'third', sentAt: '2027-07-10T20:00:00Z' }),
    buildMessage({ id: 'second', sentAt: '2027-07-10T06:10:00Z' }),
    buildMessage({ id: 'first', sentAt: '2027-07-10T05:50:00Z' }),
  ]);

  expect(screen.getAllByText(/^(Today|Yesterday)$/).map((label) => label.props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});

test('shows markup as text', async () => {
  await renderThread([buildMessage({ text: '<script>alert(1)</script>' })]);

  expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
});

test('loads earlier messages', async () => {
  await renderThread([]);
  const firstPage = buildPage([buildMessage()], `http://localhost${MESSAGES_PATH}?cursor=older`);
  const olderPage = buildPage([buildMessage({ id: 'older', text: 'Has anything come for me?' })]);
  mockApi.onGet(MESSAGES_PATH).reply(({ params }) => [200, params.cursor === 'older' ? olderPage : firstPage]);
  await fakeSocket.receive('message:new', buildMessage());

  await pressButton('Show earlier messages');

  expect(await screen.findByText('Has anything come for me?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show earlier messages' })).not.toBeOnTheScreen();
});

test('shows a new message before the refetch answers', async () => {
  await renderThread([]);
  mockApi.onGet(MESSAGES_PATH).reply(() => new Promise(() => {}));

  await fakeSocket.receive('message:new', buildMessage());

  expect(await screen.findByText('My plumber arrives around four')).toBeOnTheScreen();
});

test('changes Sent to Read when the resident opens the thread', async () => {
  await renderThread([buildGateMessage()]);
  await screen.findByText('Diego · 14:32 · Sent');

  mockThread([buildGateMessage({ readAt: CHAT_NOW })]);
  await fakeSocket.receive('thread:read', { ...OPEN_PAYLOAD, reader: 'resident', readAt: CHAT_NOW });

  expect(await screen.findByText('Diego · 14:32 · Read')).toBeOnTheScreen();
});

test('opens a photo full screen', async () => {
  await renderThread([buildMessage({ photoKey: 'photo-1' })]);

  await pressButton('Open photo');

  expect(screen.getByLabelText('Full-screen photo').props.source.uri).toBe('http://localhost/media/photo-1');
});

test('says that an expired photo is no longer stored', async () => {
  await renderThread([buildMessage({ photoKey: 'photo-1', isPhotoExpired: true })]);

  expect(screen.getByText('This photo is no longer stored')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open photo' })).not.toBeOnTheScreen();
});

test('retries a thread that failed to load', async () => {
  mockApi.onGet(MESSAGES_PATH).reply(500);
  await renderApp({ url: THREAD_URL });
  await screen.findByRole('button', { name: 'Retry' });

  mockThread([buildMessage()]);
  await pressButton('Retry');

  expect(await screen.findByText('My plumber arrives around four')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'B-202' })).toBeOnTheScreen();
});

describe('the call button', () => {
  test("opens Call for the thread's unit", async () => {
    await renderThread([]);

    await pressButton('Call B-202');

    expect(screen).toHavePathnameWithParams('/call?unitId=unit-b202');
  });

  test('is hidden when the plan has no calls', async () => {
    const plan = { callApp: false, callWhatsApp: false, callPhone: false };

    await renderThread([], { complex: buildComplex({ plan }) });

    expect(screen.getByRole('heading', { name: 'B-202' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call B-202' })).not.toBeOnTheScreen();
  });
});

describe('marking as read', () => {
  test('happens when the thread opens', async () => {
    await renderThread([buildMessage()]);

    expect(fakeSocket.getEmitted('thread:open')).toEqual([OPEN_PAYLOAD]);
  });

  test('happens for a message that arrives in the open thread', async () => {
    await renderThread([]);

    await receiveMessage(buildMessage());

    expect(fakeSocket.getEmitted('thread:open')).toEqual([OPEN_PAYLOAD]);
  });

  test('does not happen while another screen covers the thread', async () => {
    await renderThread([]);
    await pressButton('Call B-202');

    await receiveMessage(buildMessage());

    expect(fakeSocket.getEmitted('thread:open')).toEqual([]);
  });

  test('waits until the app returns from the background', async () => {
    await renderThread([]);
    await setAppState('background');
    await receiveMessage(buildMessage());
    const payloadsInBackground = fakeSocket.getEmitted('thread:open');

    await setAppState('active');

    expect(payloadsInBackground).toEqual([]);
    expect(fakeSocket.getEmitted('thread:open')).toEqual([OPEN_PAYLOAD]);
  });
});
