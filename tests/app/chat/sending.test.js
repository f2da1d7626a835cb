import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildGateMessage, buildThread } from '@tests/support/builders/chat';
import { mockThread, THREAD_URL } from '@tests/support/chat';
import { deviceServices } from '@tests/support/device';
import { pressButton, typeText } from '@tests/support/interactions';
import { buildPage, mockApi } from '@tests/support/mockApi';
import { pressShutter } from '@tests/support/photos';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';
import { resetMemory } from '@tests/support/state';

const ALL_ATTEMPTS_MS = 28_000;

async function renderThread() {
  mockThread();
  await renderApp({ url: THREAD_URL });
}

async function restartApp() {
  screen.unmount();
  resetMemory();
  await renderApp({ url: THREAD_URL });
}

async function sendText(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

async function attachPhoto() {
  await pressButton('Take a photo');
  await pressShutter();
  await screen.findByText('Photo attached');
}

function dropAcks() {
  fakeSocket.acknowledge('message:send', () => undefined);
}

async function renderFailedMessage() {
  await renderThread();
  dropAcks();
  await sendText('He is here');
  await advanceTime(ALL_ATTEMPTS_MS);
  await screen.findByText(/· Not sent$/);
}

function getSentIds() {
  return fakeSocket.getEmitted('message:send').map(({ id }) => id);
}

test('sends the trimmed text and empties the composer', async () => {
  await renderThread();

  await sendText('  He is here\n');

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(fakeSocket.getEmitted('message:send')).toEqual([
    { id: expect.any(String), threadId: 'thread-b202', text: 'He is here', photoKey: null },
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('sends one message for a double tap', async () => {
  await renderThread();
  await typeText('Message', 'He is here');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  act(() => [sendButton, sendButton].forEach((button) => fireEvent.press(button)));
  await advanceTime(100);

  expect(getSentIds()).toHaveLength(1);
});

test('cannot send blank text', async () => {
  await renderThread();

  await typeText('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('counts the characters near the limit', async () => {
  await renderThread();

  await typeText('Message', 'x'.repeat(950));

  expect(screen.getByText('950 of 1000 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveProp('maxLength', 1000);
});

test('puts a quick reply in the composer', async () => {
  await renderThread();

  await pressButton('Your visitor is here');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Your visitor is here');
});

test('keeps the draft across a restart', async () => {
  await renderThread();
  await typeText('Message', 'He is');

  await restartApp();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('He is');
});

test('says "Connection needed" and keeps the draft while the socket is down', async () => {
  await renderThread();
  await typeText('Message', 'He is here');

  await fakeSocket.drop();

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('He is here');
});

describe('a photo', () => {
  beforeEach(() => {
    mockApi.onPost('/media').reply(201, { key: 'photo-1' });
  });

  test('is sent without text, and its file is then deleted', async () => {
    await renderThread();
    await attachPhoto();

    await pressButton('Send');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(fakeSocket.getEmitted('message:send')).toMatchObject([{ text: '', photoKey: 'photo-1' }]);
    expect(deviceServices.photoFiles.listPhotos()).toEqual([]);
  });

  test('can be removed before sending', async () => {
    await renderThread();
    await attachPhoto();

    await pressButton('Remove photo');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(deviceServices.photoFiles.listPhotos()).toEqual([]);
  });

  test('is not overtaken by the text after it', async () => {
    mockApi
      .onPost('/media')
      .reply(() => new Promise((resolve) => setTimeout(resolve, 4000, [201, { key: 'photo-1' }])));
    await renderThread();
    await attachPhoto();

    await sendText('First');
    await sendText('Second');
    await advanceTime(5000);

    expect(fakeSocket.getEmitted('message:send').map(({ text }) => text)).toEqual(['First', 'Second']);
  });
});

describe('a lost ack', () => {
  test('is retried with the same id and gives one message', async () => {
    await renderThread();
    dropAcks();
    await sendText('He is here');
    await screen.findByText(/· Sending…$/);

    mockThread();
    await advanceTime(10_000);

    const [firstId] = getSentIds();
    expect(getSentIds()).toEqual([firstId, firstId]);
    expect(screen.getAllByText('He is here')).toHaveLength(1);
    expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();
  });

  test('does not leave a stored message marked as failed', async () => {
    await renderFailedMessage();

    mockThread([buildGateMessage({ id: getSentIds()[0], text: 'He is here' })]);
    await fakeSocket.drop();
    await fakeSocket.restore();

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(screen.getAllByText('He is here')).toHaveLength(1);
  });
});

describe('a failed message', () => {
  test('is sent again with Retry', async () => {
    await renderFailedMessage();

    mockThread();
    await pressButton('Retry');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(new Set(getSentIds()).size).toBe(1);
  });

  test('marks its thread in the list', async () => {
    mockApi.onGet('/chat/threads').reply(200, buildPage([buildThread()]));
    await renderFailedMessage();

    await pressButton('Back');
    await pressButton('Chat', 'tab');

    expect(await screen.findByRole('button', { name: /^B-202, Not sent/ })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await renderFailedMessage();

    await pressButton('Delete');

    expect(screen.queryByText('He is here')).not.toBeOnTheScreen();
  });

  test('is kept across a restart', async () => {
    await renderFailedMessage();

    await restartApp();

    expect(await screen.findByText('He is here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test("shows the server's reason, and is not retried automatically", async () => {
    await renderThread();
    fakeSocket.acknowledge('message:send', () => ({ ok: false, code: 'feature_disabled', message: 'Not in the plan' }));

    await sendText('He is here');

    expect(await screen.findByText('Not in the plan')).toBeOnTheScreen();
    expect(getSentIds()).toHaveLength(1);
  });
});
