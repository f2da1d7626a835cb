function buildPeerConnection() {
  const listeners = {};
  const peerConnection = {
    connectionState: 'new',
    addEventListener: (eventName, listener) => (listeners[eventName] = listener),
    addIceCandidate: jest.fn(async () => {}),
    addTrack: jest.fn(),
    close: jest.fn(),
    createOffer: async () => ({ type: 'offer', sdp: 'offer-sdp' }),
    setLocalDescription: async () => {},
    setRemoteDescription: jest.fn(async () => {}),
    setConnectionState(connectionState) {
      peerConnection.connectionState = connectionState;
      listeners.connectionstatechange();
    },
  };
  return peerConnection;
}

export const requestMicrophonePermission = jest.fn(async () => true);
export const openMicrophone = jest.fn(async () => {
  const tracks = [{ enabled: true }];
  return { getAudioTracks: () => tracks };
});
export const closeMicrophone = jest.fn();
export const createPeerConnection = jest.fn(buildPeerConnection);
export const startAudioSession = jest.fn();
export const stopAudioSession = jest.fn();
export const startRingback = jest.fn();
export const stopRingback = jest.fn();
export const setSpeakerOn = jest.fn();
