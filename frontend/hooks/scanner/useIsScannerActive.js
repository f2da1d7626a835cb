import { useIsFocused } from '@react-navigation/native';

import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import { useModalStore } from '@/stores/modalStore';

/** True while nothing covers the scanner. With `inModal`, the modal that holds it does not count. */
export function useIsScannerActive(inModal = false) {
  const isFocused = useIsFocused();
  const isServicePaused = useIsPaused();
  const isModalOpen = useModalStore((state) => state.openCount > 0);
  return isFocused && !isServicePaused && (inModal || !isModalOpen);
}
