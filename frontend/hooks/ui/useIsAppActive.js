import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the screen is locked or another app is in front. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
