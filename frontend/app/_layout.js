import '@/services/i18n';

import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import AppShell from '@/components/navigation/AppShell';
import { ToastProvider } from '@/contexts/ToastContext';
import { useAppStartup } from '@/hooks/ui/useAppStartup';
import { queryClient } from '@/services/queryClient';
import { COLORS } from '@/styles/theme';

export { default as ErrorBoundary } from '@/components/navigation/CrashScreen';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.page } };

export default function RootLayout() {
  const isReady = useAppStartup();

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={NAVIGATION_THEME}>
        {/* Preloading the iOS keyboard would take the focus from the reader field. */}
        <KeyboardProvider preload={false}>
          <ToastProvider>
            <StatusBar style="light" />
            <AppShell />
          </ToastProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
