import { screen } from 'expo-router/testing-library';

import { buildGateMessage, buildMessage, buildThread } from '@tests/support/builders/chat';
import { CHAT_NOW, mockThread, THREAD_URL } from '@tests/support/chat';
import { chooseOption, pressButton, typeText } from '@tests/support/interactions';
import { buildPage, getPostedBodies, mockApi } from '@tests/support/mockApi';
import { renderApp } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';

function mockThreads(threads) {
  mockApi.onGet('/chat/threads').reply(200, buildPage(threads));
}

test('shows the unit, unread count, last message and time of a thread', async () => {
  mockThreads([buildThread({ unreadForGate: 2 })]);

  await renderApp({ url: '/chat', now: CHAT_NOW });

  const name = 'B-202, 2 unread messages, My plumber arrives around four, 14:31';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  ['You: I will let him in', buildGateMessage()],
  ['Rosa: I will let him in', buildGateMessage({ staffId: 'staff-2', senderName: 'Rosa Medina' })],
  ['Photo', buildMessage({ text: '', photoKey: 'photo-1' })],
])('previews the last message as "%s"', async (expectedPreview, lastMessage) => {
  mockThreads([buildThread({ lastMessage })]);

  await renderApp({ url: '/chat' });

  expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
});

test('searches on the server', async () => {
  mockApi.onGet('/chat/threads').reply(({ params }) => [200, buildPage(params.q === 'priya' ? [buildThread()] : [])]);
  await renderApp({ url: '/chat' });

  await typeText('Unit or resident', ' priya ');

  expect(await screen.findByText('B-202')).toBeOnTheScreen();
});

test('lists a thread as soon as its first message arrives', async () => {
  mockThreads([]);
  await renderApp({ url: '/chat' });
  await screen.findByText('No conversations yet');

  mockThreads([buildThread()]);
  await fakeSocket.receive('message:new', buildMessage());

  expect(await screen.findByText('B-202')).toBeOnTheScreen();
});

test('opens a thread', async () => {
  mockThreads([buildThread()]);
  mockThread();
  await renderApp({ url: '/chat' });

  await pressButton(/^B-202/);

  expect(screen).toHavePathname(THREAD_URL);
});

test('starts a thread with the chosen unit', async () => {
  mockApi.onPost('/chat/threads').reply(200, buildThread());
  mockThread();
  await renderApp({ url: '/chat' });

  await chooseOption('New Chat', /B-202/);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(getPostedBodies('/chat/threads')).toEqual([{ unitId: 'unit-b202' }]);
});

test('reports a thread that could not be started', async () => {
  mockApi.onPost('/chat/threads').reply(500);
  await renderApp({ url: '/chat' });

  await chooseOption('New Chat', /B-202/);

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
