import { useConfigStore } from '@/stores/configStore';

export function useIsPaused() {
  return useConfigStore((state) => state.complex?.status === 'paused');
}
