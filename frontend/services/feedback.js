import { createAudioPlayer } from 'expo-audio';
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
  playersByType[type].play();
}
