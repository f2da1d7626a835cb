import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { restoreSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

/** Loads the fonts and restores the session behind the splash screen. Returns true once both are done. */
export function useAppStartup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useSessionStore((state) => state.status !== 'restoring');
  // After a font error the system typeface is used, so that the gate keeps working.
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (!isSessionRestored) restoreSession();
  }, [isSessionRestored]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
