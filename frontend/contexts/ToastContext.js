import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DISPLAY_DURATION_MS = { brand: 4000, success: 2500, warning: 4000, danger: 5000 };

const CurrentToastContext = createContext(null);
const ToastActionsContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), DISPLAY_DURATION_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const actions = useMemo(() => {
    function showToast(message, tone, hapticType) {
      setToast({ message, tone });
      notificationAsync(hapticType);
      AccessibilityInfo.announceForAccessibility(message);
    }

    return {
      hideToast: () => setToast(null),
      showInfo: (message) => showToast(message, 'brand', NotificationFeedbackType.Success),
      showSuccess: (message) => showToast(message, 'success', NotificationFeedbackType.Success),
      showWarning: (message) => showToast(message, 'warning', NotificationFeedbackType.Warning),
      showError: (message) => showToast(message, 'danger', NotificationFeedbackType.Error),
    };
  }, []);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/** Returns `showInfo`, `showSuccess`, `showWarning` and `showError`, each of which takes a message, and `hideToast`. */
export function useToast() {
  return useContext(ToastActionsContext);
}

export function useCurrentToast() {
  return useContext(CurrentToastContext);
}
