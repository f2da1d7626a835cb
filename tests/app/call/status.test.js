import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useCallStore } from '@/stores/callStore';
import { buildCall, buildEndedCall } from '@tests/support/builders/calls';
import { renderCallScreen, startCall } from '@tests/support/calls';
import { pressButton } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { advanceTime } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';

const channel = 'phone';
const busyCall = buildEndedCall({ channel, outcome: 'no_answer', endReason: 'busy' });
const canceledCall = buildEndedCall({ channel, outcome: 'no_answer', endReason: 'canceled' });

beforeEach(() => {
  mockApi.onPost('/calls/call-1/end').reply(200, canceledCall);
});

test('shows the status that the server sends', async () => {
  await startCall('Phone', { channel });

  await fakeSocket.receive('call:status', buildCall({ channel, status: 'ringing_gate' }));

  expect(screen.getByText('Pick up the gate phone')).toBeOnTheScreen();
});

test('polls the status when no event arrives', async () => {
  mockApi.onGet('/calls/call-1').reply(200, buildCall({ channel }));
  await startCall('Phone', { channel });
  mockApi.onGet('/calls/call-1').reply(200, busyCall);

  await advanceTime(3000);

  expect(await screen.findByText('The resident is on another call.')).toBeOnTheScreen();
});

test('ignores an older status and the status of another call', async () => {
  await startCall('Phone', { channel, status: 'ringing' });

  await fakeSocket.receive('call:status', buildCall({ channel, status: 'ringing_gate' }));
  await fakeSocket.receive('call:status', { ...busyCall, id: 'call-2' });

  expect(screen.getByText('Ringing…')).toBeOnTheScreen();
});

test('counts the time since the answer', async () => {
  await startCall('Phone', { channel });
  const answeredAt = new Date(Date.now() - 60_000).toISOString();

  await fakeSocket.receive('call:status', buildCall({ channel, status: 'connected', answeredAt }));
  await advanceTime(5000);

  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

test('offers the other channels after no answer', async () => {
  await startCall('Phone', { channel });
  await fakeSocket.receive('call:status', busyCall);
  await advanceTime(1000);

  await pressButton('App');

  expect(getPostedBodies('/calls').map((body) => body.channel)).toEqual(['phone', 'app']);
});

test('a second tap where End was starts no call', async () => {
  await startCall('Phone', { channel });

  await pressButton('End');
  await pressButton('WhatsApp');

  expect(getPostedBodies('/calls')).toHaveLength(1);
});

test('holds the call in the store only until it ends', async () => {
  await startCall('Phone', { channel });
  const { activeCall } = useCallStore.getState();

  await pressButton('End');

  expect(activeCall.id).toBe('call-1');
  expect(useCallStore.getState().activeCall).toBeNull();
});

test('ends a call that the server creates after the guard hung up', async () => {
  let sendResponse;
  mockApi.onPost('/calls').reply(() => new Promise((resolve) => (sendResponse = resolve)));
  await renderCallScreen();
  await pressButton('Phone');
  await pressButton('End');

  sendResponse([201, buildCall({ channel })]);
  await advanceTime(0);

  expect(getPostedBodies('/calls/call-1/end')).toEqual([{}]);
  expect(screen.getByRole('button', { name: 'Phone' })).toBeOnTheScreen();
});

test('retries a lost End request, and then warns', async () => {
  mockApi.onPost('/calls/call-1/end').networkError();
  await startCall('Phone', { channel });

  await pressButton('End');
  await advanceTime(2000);

  expect(getPostedBodies('/calls/call-1/end')).toHaveLength(4);
  expect(screen.getByText(/Call ended on this device/)).toBeOnTheScreen();
});

test('asks before Back ends the call', async () => {
  mockApi.onPost('/calls').reply(201, buildCall({ channel }));
  await renderCallScreen({ url: '/' });
  await act(async () => router.navigate('/call?unitId=unit-a101'));
  await pressButton('Phone');

  await act(async () => router.back());

  expect(await screen.findByText('End the call?')).toBeOnTheScreen();
  expect(getPostedBodies('/calls/call-1/end')).toEqual([]);
});
