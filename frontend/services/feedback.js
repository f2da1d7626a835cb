import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import messageSound from '@/assets/sounds/message.wav';
import refusedSound from '@/assets/sounds/refused.wav';
import validSound from '@/assets/sounds/valid.wav';
import { usePreferencesStore } from '@/stores/preferencesStore';

const FEEDBACK_BY_TYPE = {
  valid: { sound: validSound, hapticType: NotificationFeedbackType.Success },
  refused: { sound: refusedSound, hapticType: NotificationFeedbackType.Error },
  message: { sound: messageSound, hapticType: NotificationFeedbackType.Warning },
};

const playersByType = {};

// The default mode interrupts other apps' audio, such as a push-to-talk radio. It is replaced at startup, because
// changing the mode during a call would close the microphone on iOS.
setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });

/**
 * Plays the haptic of `type`, and its sound unless the device is muted.
 *
 * @param {'valid' | 'refused' | 'message'} type
 */
export function playFeedback(type) {
  const { sound, hapticType } = FEEDBACK_BY_TYPE[type];
  notificationAsync(hapticType);
  if (usePreferencesStore.getState().isMuted) return;

  // Without keepAudioSessionActive, a finished sound ends the iOS audio session and silences a call.
  playersByType[type] ??= createAudioPlayer(sound, { keepAudioSessionActive: true });
  playersByType[type].seekTo(0);
  try {
    playersByType[type].play();
  } catch {
    // play() throws when iOS refuses the audio session. The caller must still show its result.
  }
}
