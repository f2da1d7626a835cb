import { useConnectionStore } from '@/stores/connectionStore';

export function useIsOnline() {
  return useConnectionStore((state) => state.isOnline);
}
