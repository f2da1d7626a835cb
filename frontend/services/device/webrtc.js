import InCallManager from 'react-native-incall-manager';
import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';

/** Resolves to whether the app may use the microphone. */
export function requestMicrophonePermission() {
  return permissions.request({ name: 'microphone' });
}

export function openMicrophone() {
  return mediaDevices.getUserMedia({ audio: true });
}

export function closeMicrophone(stream) {
  // `track.stop()` only disables the native track; `release()` frees it.
  stream.release();
}

/** The native connection plays the remote audio track by itself. */
export function createPeerConnection(iceServers) {
  // The constructor modifies each server object.
  return new RTCPeerConnection({ iceServers: iceServers.map((server) => ({ ...server })) });
}

export function startAudioSession() {
  InCallManager.start({ media: 'audio' });
}

export function stopAudioSession() {
  InCallManager.stop();
}

export function startRingback() {
  InCallManager.startRingback('_DTMF_');
}

export function stopRingback() {
  InCallManager.stopRingback();
}

export function setSpeakerOn(isSpeakerOn) {
  // `false` would force the earpiece, which tablets lack; `null` restores the default route, headsets included.
  InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? true : null);
}
