import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { saveDraft } from '@/services/sync/drafts';
import { loadQueue } from '@/services/sync/queue';
import { replayQueue } from '@/services/sync/replay';
import { setIsOnline } from '@/stores/connectionStore';
import { buildStaff } from '@tests/support/builders/config';
import { pressButton } from '@tests/support/interactions';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { createPhotoFile, submitEntry } from '@tests/support/sync/dataLayer';
import { startFakeServer } from '@tests/support/sync/fakeServer';

let server;

beforeEach(() => {
  server = startFakeServer();
});

async function queueEntry(photos) {
  act(() => setIsOnline(false));
  await act(() => submitEntry({}, photos));
}

async function queueRejectedEntry() {
  await queueEntry();
  server.getRefusal = jest.fn().mockReturnValueOnce([404, { code: 'not_found', message: 'That unit was deleted.' }]);
  await act(replayQueue);
}

describe('banner', () => {
  beforeEach(() => renderApp());

  test('counts records, not photos, and opens the queue', async () => {
    await queueEntry({ id: await createPhotoFile(), plate: await createPhotoFile() });

    await pressButton(/Offline · 1 waiting to sync/);

    expect(screen.getByText('Entry · A-101')).toBeOnTheScreen();
  });

  test('disappears once the queue has synced', async () => {
    await queueEntry();

    await advanceTime(5_000);

    expect(screen.queryByText(/waiting to sync|Offline/)).not.toBeOnTheScreen();
  });

  test('stays for a rejected item', async () => {
    await queueRejectedEntry();

    expect(screen.getByText('1 item was not accepted')).toBeOnTheScreen();
  });

  test('shows a failed write until a later one succeeds', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await act(() => saveDraft('chat', { text: 'H' }));
    expect(screen.getByText("Can't save on this device")).toBeOnTheScreen();

    await act(() => saveDraft('chat', { text: 'Hi' }));

    expect(screen.queryByText("Can't save on this device")).not.toBeOnTheScreen();
  });
});

test('never shows an unreadable queue as synced', async () => {
  await renderApp({ url: '/queue' });
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));

  await act(loadQueue);

  expect(screen.getByText("Can't read the unsent records")).toBeOnTheScreen();
  expect(screen.queryByText('Everything is synced')).not.toBeOnTheScreen();
});

test('sends the queue on Sync now', async () => {
  await renderApp({ url: '/queue' });
  await queueEntry();

  await pressButton('Sync now');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test("shows a guard the server's reason, without Discard", async () => {
  await renderApp({ url: '/queue' });

  await queueRejectedEntry();

  expect(screen.getByText('That unit was deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
});

test('lets a guard retry a rejected item', async () => {
  await renderApp({ url: '/queue' });
  await queueRejectedEntry();

  await pressButton('Retry');

  expect(server.visits).toHaveLength(1);
});

test('lets an admin discard a rejected item after confirming', async () => {
  await renderApp({ url: '/queue', staff: buildStaff({ role: 'admin' }) });
  await queueRejectedEntry();

  await pressButton('Discard');
  await pressButton('Discard for good');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(server.visits).toEqual([]);
});
