const remoteAudio = new Audio();
remoteAudio.autoplay = true;

export function openMicrophone() {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

export function closeMicrophone(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

export async function requestMicrophonePermission() {
  try {
    closeMicrophone(await openMicrophone());
    return true;
  } catch {
    return false;
  }
}

export function createPeerConnection(iceServers) {
  const peerConnection = new RTCPeerConnection({ iceServers });
  peerConnection.addEventListener('track', ({ streams }) => {
    remoteAudio.srcObject = streams[0];
  });
  return peerConnection;
}

// A browser has no audio session, system ringback tone or earpiece.
export function startAudioSession() {}
export function stopAudioSession() {}
export function startRingback() {}
export function stopRingback() {}
export function setSpeakerOn() {}
