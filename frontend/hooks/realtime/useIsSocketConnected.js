import { useSocketStore } from '@/stores/socketStore';

export function useIsSocketConnected() {
  return useSocketStore((state) => state.isConnected);
}
