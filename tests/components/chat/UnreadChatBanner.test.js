import { screen } from 'expo-router/testing-library';

import { buildGateMessage, buildMessage } from '@tests/support/builders/chat';
import { buildComplex } from '@tests/support/builders/config';
import { mockThread, mockUnreadMessages, THREAD_URL } from '@tests/support/chat';
import { pressButton } from '@tests/support/interactions';
import { getRequestedParams } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';

const { audioPlayer } = require('expo-audio');

async function renderHome(unreadMessages = []) {
  mockUnreadMessages(unreadMessages);
  await renderApp();
}

async function receiveMessage() {
  mockUnreadMessages([buildMessage()]);
  await fakeSocket.receive('message:new', buildMessage());
  await advanceTime(100);
}

test('a new message shows the banner and the tab badge', async () => {
  await renderHome();

  await receiveMessage();

  expect(screen.getByText('B-202 · 1 new message')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Chat, 1 unread message' })).toBeOnTheScreen();
});

test('a new message plays one sound, although the poll also reports it', async () => {
  await renderHome();

  await receiveMessage();
  await advanceTime(30_000);

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('a message that was already unread at the start plays no sound', async () => {
  await renderHome([buildMessage()]);

  await screen.findByText('B-202 · 1 new message');

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test("another guard's message plays no sound", async () => {
  await renderHome();

  await fakeSocket.receive('message:new', buildGateMessage());

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test('a message that only the poll finds plays the sound', async () => {
  await renderHome();

  mockUnreadMessages([buildMessage()]);
  await advanceTime(30_100);

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('the banner and the badge clear when another gate opens the thread', async () => {
  await renderHome([buildMessage()]);
  await screen.findByText('B-202 · 1 new message');

  mockUnreadMessages([]);
  await fakeSocket.receive('thread:read', { threadId: 'thread-b202', reader: 'gate' });

  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeOnTheScreen();
  expect(screen.queryByText(/new message/)).not.toBeOnTheScreen();
});

test("the banner opens the thread of one unit's messages", async () => {
  mockThread();
  await renderHome([buildMessage()]);

  await pressButton(/B-202 · 1 new message/);

  expect(screen).toHavePathname(THREAD_URL);
});

test("the banner opens the list for several units' messages", async () => {
  await renderHome([buildMessage(), buildMessage({ threadId: 'thread-a101' })]);

  await pressButton(/2 new messages from 2 units/);

  expect(screen).toHavePathname('/chat');
});

test('a plan without chat never requests the unread messages', async () => {
  await renderApp({ complex: buildComplex({ plan: { chat: false } }) });

  await advanceTime(30_100);

  expect(getRequestedParams('/chat/unread')).toEqual([]);
});
