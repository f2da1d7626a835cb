import { socket } from '../socket.js';

/** Answers the guard's WebRTC offer for `callId`, and returns a function that closes the connection. */
export function answerAudioOffer({ callId, iceServers, microphone, onConnected, onFailed }) {
  const peerConnection = new RTCPeerConnection({ iceServers });
  const offerApplied = new Promise((resolve) => (peerConnection.onsignalingstatechange = resolve));
  const sendSignal = (signal) => socket.emit('call:signal', { id: callId, ...signal });

  async function applySignal({ description, candidate }) {
    if (description) {
      await peerConnection.setRemoteDescription(description);
      await peerConnection.setLocalDescription();
      sendSignal({ description: peerConnection.localDescription.toJSON() });
    } else {
      await offerApplied;
      await peerConnection.addIceCandidate(candidate);
    }
  }

  function handleSignal(signal) {
    if (signal.id === callId) applySignal(signal).catch(onFailed);
  }

  peerConnection.addTrack(microphone.getAudioTracks()[0], microphone);
  peerConnection.ontrack = ({ streams }) => (document.getElementById('call-audio').srcObject = streams[0]);
  peerConnection.onicecandidate = ({ candidate }) => {
    if (candidate?.candidate) sendSignal({ candidate: candidate.toJSON() });
  };
  peerConnection.onconnectionstatechange = () => {
    if (peerConnection.connectionState === 'connected') onConnected();
    if (peerConnection.connectionState === 'failed') onFailed();
  };
  socket.on('call:signal', handleSignal);

  return function closeAudio() {
    socket.off('call:signal', handleSignal);
    peerConnection.close();
  };
}
