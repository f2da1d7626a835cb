import { getErrorCode } from '@/services/api/errors';
import { emitWithAck, openSocket, subscribeToEvent } from '@/services/realtime/socket';
import { fakeSocket } from '@tests/support/socket';

let closeSocket;

async function connectSocket() {
  closeSocket = openSocket({ apiUrl: 'http://localhost', token: 'token', language: 'en' });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => closeSocket());

test('delivers events from before the socket opens until the subscription ends', async () => {
  const handler = jest.fn();
  const unsubscribe = subscribeToEvent('data:changed', handler);
  await connectSocket();

  await fakeSocket.receive('data:changed', { resource: 'passes' });
  unsubscribe();
  await fakeSocket.receive('data:changed', { resource: 'visits' });

  expect(handler.mock.calls).toEqual([[{ resource: 'passes' }]]);
});

test('connects again after a refused handshake', async () => {
  fakeSocket.setRefusalCode('service_unavailable');
  await connectSocket();

  fakeSocket.setRefusalCode(null);
  await jest.advanceTimersByTimeAsync(5000);

  expect(fakeSocket.isConnected()).toBe(true);
});

test('stays closed after the app closes it', async () => {
  await connectSocket();

  closeSocket();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakeSocket.getHandshakes()).toHaveLength(1);
});

describe('emitWithAck', () => {
  beforeEach(connectSocket);

  test("rejects with the server's code", async () => {
    fakeSocket.acknowledge('thread:open', () => ({ ok: false, code: 'not_found', message: 'Not found' }));

    expect(await emitWithAck('thread:open', {}).catch(getErrorCode)).toBe('not_found');
  });

  test('times out without an ack', async () => {
    fakeSocket.acknowledge('thread:open', () => undefined);

    const errorCode = emitWithAck('thread:open', {}).catch(getErrorCode);
    await jest.advanceTimersByTimeAsync(8000);

    expect(await errorCode).toBe('timeout');
  });

  test('buffers nothing while disconnected', async () => {
    await fakeSocket.drop();

    expect(await emitWithAck('thread:open', {}).catch(getErrorCode)).toBe('network_error');
    expect(fakeSocket.getEmitted('thread:open')).toEqual([]);
  });
});
