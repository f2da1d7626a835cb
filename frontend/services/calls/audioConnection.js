import { emitWithAck, subscribeToEvent } from '@/services/realtime/socket';

// With wrong TURN credentials the connection state never leaves "new".
const CONNECT_TIMEOUT_MS = 15_000;

/**
 * Offers a WebRTC audio connection to the resident who accepted the call, and returns a function that closes it.
 * `onStateChange` receives each `RTCPeerConnectionState`, and "failed" after an error or a timeout.
 */
export function openAudioConnection({ webrtc, callId, iceServers, microphone, onStateChange }) {
  const peerConnection = webrtc.createPeerConnection(iceServers);
  const connectTimer = setTimeout(handleFailure, CONNECT_TIMEOUT_MS);
  const pendingCandidates = [];
  let hasRemoteDescription = false;
  let isClosed = false;

  function handleFailure() {
    if (!isClosed) onStateChange('failed');
  }

  async function sendOffer() {
    microphone.getAudioTracks().forEach((track) => peerConnection.addTrack(track, microphone));
    const { type, sdp } = await peerConnection.createOffer();
    await peerConnection.setLocalDescription({ type, sdp });
    await emitWithAck('call:signal', { id: callId, description: { type, sdp } });
  }

  async function applySignal({ description, candidate }) {
    if (description) {
      await peerConnection.setRemoteDescription(description);
      hasRemoteDescription = true;
    } else {
      pendingCandidates.push(candidate);
    }
    if (hasRemoteDescription) {
      await Promise.all(pendingCandidates.splice(0).map((pending) => peerConnection.addIceCandidate(pending)));
    }
  }

  peerConnection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) emitWithAck('call:signal', { id: callId, candidate: candidate.toJSON() }).catch(handleFailure);
  });
  peerConnection.addEventListener('connectionstatechange', () => {
    if (isClosed) return;
    if (peerConnection.connectionState === 'connected') clearTimeout(connectTimer);
    onStateChange(peerConnection.connectionState);
  });
  const unsubscribe = subscribeToEvent('call:signal', (signal) => {
    if (signal.id === callId) applySignal(signal).catch(handleFailure);
  });
  sendOffer().catch(handleFailure);

  return function closeAudioConnection() {
    isClosed = true;
    clearTimeout(connectTimer);
    unsubscribe();
    peerConnection.close();
  };
}
