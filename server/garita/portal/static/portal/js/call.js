import { answerAudioOffer } from './call/audio.js';
import { setOverlayState } from './call/overlay.js';
import { socket } from './socket.js';

const ACK_TIMEOUT_MS = 8000;
const FINAL_STATE_BY_OUTCOME = { answered: 'ended', no_answer: 'missed', failed: 'failed' };

const muteButton = document.getElementById('call-mute');

/** The call that this page shows, or null. It gains `microphone` and `closeAudio` when it is answered here. */
let currentCall = null;

/** Resolves to the server's ack, or to a refusal if none arrives. */
function emitWithAck(event, payload) {
  return socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => ({ ok: false }));
}

function closeMicrophone(microphone) {
  microphone?.getTracks().forEach((track) => track.stop());
}

function leaveCall(finalState) {
  currentCall?.closeAudio?.();
  closeMicrophone(currentCall?.microphone);
  currentCall = null;
  setOverlayState(finalState);
}

function hangUpCall(finalState) {
  socket.emit('call:end', { id: currentCall.id });
  leaveCall(finalState);
}

function applyStatus({ id, status, outcome, endReason }) {
  if (id !== currentCall?.id || status === 'ringing') return;
  const isHandledElsewhere = endReason === 'declined' || (status !== 'ended' && !currentCall.microphone);
  if (isHandledElsewhere) leaveCall('closed');
  else if (status === 'ended') leaveCall(FINAL_STATE_BY_OUTCOME[outcome]);
}

/** Asks the server for the resident's call in progress, which also tells the guard that this page is ringing. */
async function receiveCall() {
  const { ok, call, iceServers } = await emitWithAck('call:receive', {});
  if (!ok) return;
  if (currentCall && currentCall.id !== call?.id) leaveCall(currentCall.microphone ? 'ended' : 'missed');
  if (!currentCall && call?.status === 'ringing') {
    currentCall = { id: call.id, iceServers };
    document.getElementById('call-gate').textContent = call.gateName;
    muteButton.ariaPressed = 'false';
    setOverlayState('ringing');
  }
}

function connectAudio(call) {
  let hasConnected = false;
  return answerAudioOffer({
    callId: call.id,
    iceServers: call.iceServers,
    microphone: call.microphone,
    onConnected() {
      if (!hasConnected) setOverlayState('connected');
      hasConnected = true;
      socket.emit('call:connected', { id: call.id });
    },
    onFailed() {
      if (call === currentCall) hangUpCall(hasConnected ? 'ended' : 'failed');
    },
  });
}

async function answerCall() {
  const call = currentCall;
  setOverlayState('connecting');
  // Without HTTPS there is no `mediaDevices`.
  const microphone = await navigator.mediaDevices?.getUserMedia({ audio: true }).catch(() => null);
  if (call !== currentCall) {
    closeMicrophone(microphone);
  } else if (microphone) {
    // The guard's offer can arrive before the ack, so the connection has to exist first.
    call.microphone = microphone;
    call.closeAudio = connectAudio(call);
    const { ok } = await emitWithAck('call:accept', { id: call.id });
    if (!ok && call === currentCall) leaveCall('failed');
  } else {
    setOverlayState('microphone-denied');
  }
}

function declineCall() {
  socket.emit('call:decline', { id: currentCall.id });
  leaveCall('closed');
}

function toggleMute() {
  const [track] = currentCall.microphone.getAudioTracks();
  track.enabled = !track.enabled;
  muteButton.ariaPressed = String(!track.enabled);
}

document.getElementById('call-answer').addEventListener('click', answerCall);
document.getElementById('call-decline').addEventListener('click', declineCall);
document.getElementById('call-end').addEventListener('click', () => hangUpCall('closed'));
muteButton.addEventListener('click', toggleMute);
window.addEventListener('pagehide', () => {
  if (currentCall?.microphone) hangUpCall('closed');
});

socket.on('call:incoming', receiveCall);
socket.on('call:status', applyStatus);
socket.on('connect', receiveCall);
// An answered call keeps its audio. An unanswered one rings again after reconnecting, if it is still waiting.
socket.on('disconnect', () => {
  if (currentCall && !currentCall.microphone) leaveCall('missed');
});
if (socket.connected) receiveCall();
