import { act, screen } from '@testing-library/react-native';

import { expireSession } from '@/services/session';
import { buildCall, buildEndedCall } from '@tests/support/builders/calls';
import { buildComplex, buildStaff } from '@tests/support/builders/config';
import { startCall } from '@tests/support/calls';
import { deviceServices } from '@tests/support/device';
import { pressButton } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { advanceTime } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';

const { webrtc, openSettings } = deviceServices;

/** Starts an app call that the resident accepts, and returns its peer connection. */
async function startAcceptedCall(callFields) {
  await startCall('App', callFields);
  await fakeSocket.receive('call:status', buildCall({ status: 'connecting' }));
  await advanceTime(0);
  return webrtc.createPeerConnection.mock.results[0].value;
}

function pauseService() {
  const complex = buildComplex({ status: 'paused' });
  mockApi.onGet(/^\/config$/).reply(200, { staff: buildStaff(), complex, serverTime: new Date().toISOString() });
  return fakeSocket.receive('complex:status', { status: 'paused', reason: '' });
}

beforeEach(() => {
  mockApi.onPost('/calls/call-1/end').reply(200, buildEndedCall());
});

test('links to Settings, and rings nobody, when the microphone is denied', async () => {
  webrtc.requestMicrophonePermission.mockResolvedValueOnce(false);
  await startCall('App');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
  expect(getPostedBodies('/calls')).toEqual([]);
});

test('plays the ringback tone only while the resident’s portal rings', async () => {
  await startCall('App');

  await fakeSocket.receive('call:status', buildCall({ status: 'ringing' }));
  await fakeSocket.receive('call:status', buildCall({ status: 'connecting' }));

  expect(webrtc.startRingback).toHaveBeenCalledTimes(1);
  expect(webrtc.stopRingback).toHaveBeenCalledTimes(1);
});

test('offers audio through the server’s TURN relay once the resident accepts', async () => {
  const iceServers = [{ urls: ['turn:turn.example.com'], username: '1:call-1', credential: 'digest' }];

  await startAcceptedCall({ iceServers });

  expect(webrtc.createPeerConnection).toHaveBeenCalledWith(iceServers);
  expect(fakeSocket.getEmitted('call:signal')).toEqual([
    { id: 'call-1', description: { type: 'offer', sdp: 'offer-sdp' } },
  ]);
});

test('holds a candidate until the answer has arrived', async () => {
  const peerConnection = await startAcceptedCall();
  const candidate = { candidate: 'candidate:1', sdpMid: '0' };

  await fakeSocket.receive('call:signal', { id: 'call-1', candidate });
  const earlyCandidateCount = peerConnection.addIceCandidate.mock.calls.length;
  await fakeSocket.receive('call:signal', { id: 'call-1', description: { type: 'answer', sdp: 'answer-sdp' } });

  expect(earlyCandidateCount).toBe(0);
  expect(peerConnection.addIceCandidate).toHaveBeenCalledWith(candidate);
});

test('logs a failure when the audio does not connect within 15 s', async () => {
  await startAcceptedCall();

  await advanceTime(15_000);

  expect(getPostedBodies('/calls/call-1/end')).toEqual([{ outcome: 'failed' }]);
});

test('keeps a connected call through a weak connection', async () => {
  const peerConnection = await startAcceptedCall();
  act(() => peerConnection.setConnectionState('connected'));

  act(() => peerConnection.setConnectionState('disconnected'));
  await advanceTime(15_000);

  expect(screen.getByText('Weak connection. Reconnecting…')).toBeOnTheScreen();
  expect(peerConnection.close).not.toHaveBeenCalled();
});

test('Mute disables the microphone track', async () => {
  const peerConnection = await startAcceptedCall();
  const [track] = peerConnection.addTrack.mock.calls[0];

  await pressButton('Mute', 'switch');

  expect(track.enabled).toBe(false);
});

test('Speaker routes the audio to the speaker', async () => {
  await startAcceptedCall();

  await pressButton('Speaker', 'switch');

  expect(webrtc.setSpeakerOn).toHaveBeenLastCalledWith(true);
});

test.each([
  ['the guard hangs up', () => pressButton('End')],
  ['the resident hangs up', () => fakeSocket.receive('call:status', buildEndedCall())],
  ['the service is paused', pauseService],
  ['the session expires', () => act(async () => expireSession())],
])('releases the audio when %s', async (_, endCall) => {
  const peerConnection = await startAcceptedCall();

  await endCall();
  await advanceTime(0);

  expect(peerConnection.close).toHaveBeenCalled();
  expect(webrtc.closeMicrophone).toHaveBeenCalled();
  expect(webrtc.stopAudioSession).toHaveBeenCalled();
});
