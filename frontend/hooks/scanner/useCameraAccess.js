import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Requests the camera permission, and reads it again on return from the system settings.
 *
 * @returns {'pending' | 'granted' | 'denied'}
 */
export function useCameraAccess() {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
