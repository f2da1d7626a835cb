import { useEffect, useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { failCall } from '@/services/calls/activeCall';

function setStreamMuted(stream, isMuted) {
  for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
}

/** Holds the microphone while the component is mounted. Returns its stream once it is open. */
export function useMicrophone(isMuted) {
  const { webrtc } = useDevice();
  const [stream, setStream] = useState();

  useEffect(() => {
    const pendingStream = webrtc.openMicrophone().catch(failCall);
    pendingStream.then(setStream);
    return () => {
      pendingStream.then((openedStream) => openedStream && webrtc.closeMicrophone(openedStream));
    };
  }, [webrtc]);

  useEffect(() => {
    if (stream) setStreamMuted(stream, isMuted);
  }, [stream, isMuted]);

  return stream;
}
