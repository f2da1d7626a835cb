import { addEventListener, configure } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { updateComplex } from '@/services/config';
import { probeServer } from '@/services/sync/connection';
import { startSync } from '@/services/sync/scheduler';
import { setIsOnline, useConnectionStore } from '@/stores/connectionStore';
import { mockApi } from '@tests/support/mockApi';
import { getQueueItems, startDataLayer, submitEntry } from '@tests/support/sync/dataLayer';
import { startFakeServer } from '@tests/support/sync/fakeServer';

let server;
let stopSync;

beforeEach(async () => {
  await startDataLayer();
  server = startFakeServer();
  stopSync = startSync();
});

afterEach(() => stopSync());

async function emitNetInfoState(state) {
  const [listener] = addEventListener.mock.lastCall;
  listener(state);
  await jest.advanceTimersByTimeAsync(4_000);
}

test("points NetInfo at the app's own server", () => {
  expect(configure).toHaveBeenCalledWith(expect.objectContaining({ reachabilityUrl: 'http://localhost/health' }));
});

test.each(['timeout', 'status503', 'captivePortal'])(
  'is offline after the fault %s, whatever NetInfo reports',
  async (faultName) => {
    server.getFault = () => faultName;

    await emitNetInfoState({ isConnected: true });

    expect(useConnectionStore.getState().isOnline).toBe(false);
    expect(onlineManager.isOnline()).toBe(false);
  },
);

test('is online when the server answers, although NetInfo reports no connection', async () => {
  setIsOnline(false);

  await emitNetInfoState({ isConnected: false });

  expect(useConnectionStore.getState().isOnline).toBe(true);
  expect(onlineManager.isOnline()).toBe(true);
});

test('probes every 5 s while offline', async () => {
  server.getFault = jest.fn(() => 'unreachable');
  await probeServer();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.getFault).toHaveBeenCalledTimes(4);
});

test('sends no request while online with an empty queue', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(mockApi.history.get).toEqual([]);
});

test('replays the queue within 5 s of the server returning', async () => {
  setIsOnline(false);
  await submitEntry();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(server.visits).toHaveLength(1);
});

test('rejects no item during a database outage', async () => {
  server.getFault = (url) => (url === '/health' ? 'status503' : 'status500');
  await submitEntry();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getQueueItems()).toMatchObject([{ rejection: null }]);
});

test('holds the queue while the service is paused', async () => {
  setIsOnline(false);
  await submitEntry();
  await updateComplex({ status: 'paused' });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(mockApi.history.post).toEqual([]);
});
