import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { DURATIONS } from '@/styles/theme';

// Android applies `autoFocus` before the modal's window has the input focus, so the keyboard stays closed.
const IS_FOCUS_DEFERRED = Platform.OS === 'android';

/** Returns the props that focus a text input in a SheetModal and open the keyboard. */
export function useSheetAutoFocus() {
  const inputRef = useRef(null);

  useEffect(() => {
    if (!IS_FOCUS_DEFERRED) return undefined;
    const timeoutId = setTimeout(() => inputRef.current?.focus(), DURATIONS.transition);
    return () => clearTimeout(timeoutId);
  }, []);

  return { ref: inputRef, autoFocus: !IS_FOCUS_DEFERRED };
}
