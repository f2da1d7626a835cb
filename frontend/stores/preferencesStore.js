import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this device, kept across sign-ins. A null `language` follows the device's language. */
export const usePreferencesStore = create(
  persist(() => ({ language: null, isMuted: false, cameraFacing: 'back' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
}
