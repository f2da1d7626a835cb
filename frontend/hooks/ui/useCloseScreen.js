import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/**
 * Returns `closeScreen()`, which calls `navigateAway` once the screen has the focus. During a slow request the guard
 * can leave the screen, or open another one above it.
 */
export function useCloseScreen(navigateAway) {
  const [isCloseRequested, setIsCloseRequested] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (isCloseRequested) navigateAway();
    }, [isCloseRequested, navigateAway]),
  );

  return () => setIsCloseRequested(true);
}
