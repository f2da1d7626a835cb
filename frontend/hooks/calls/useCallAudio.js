import { useEffect, useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { failCall } from '@/services/calls/activeCall';
import { openAudioConnection } from '@/services/calls/audioConnection';

import { useMicrophone } from './useMicrophone';

/** Runs the audio of an app call while the component is mounted, and ends the call if the audio fails. */
export function useCallAudio({ call, isMuted, isSpeakerOn }) {
  const { webrtc } = useDevice();
  const [isReconnecting, setIsReconnecting] = useState(false);
  const { id: callId, iceServers, status } = call;
  const isAccepted = status === 'connecting' || status === 'connected';

  useEffect(() => {
    webrtc.startAudioSession();
    return () => webrtc.stopAudioSession();
  }, [webrtc]);

  const microphone = useMicrophone(isMuted);

  // On iOS, WebRTC resets the audio route when the audio starts, so the route is set again at each status.
  useEffect(() => {
    webrtc.setSpeakerOn(isSpeakerOn);
  }, [webrtc, isSpeakerOn, status]);

  useEffect(() => {
    if (status !== 'ringing') return undefined;
    webrtc.startRingback();
    return () => webrtc.stopRingback();
  }, [webrtc, status]);

  useEffect(() => {
    if (!isAccepted || !microphone) return undefined;
    function handleStateChange(connectionState) {
      setIsReconnecting(connectionState === 'disconnected');
      if (connectionState === 'failed') failCall();
    }
    return openAudioConnection({ webrtc, callId, iceServers, microphone, onStateChange: handleStateChange });
  }, [webrtc, callId, iceServers, isAccepted, microphone]);

  return { isReconnecting };
}
