import { useConfigStore } from '@/stores/configStore';
import { getFeatures } from '@/utils/permissions';

export function useFeatures() {
  const staff = useConfigStore((state) => state.staff);
  const complex = useConfigStore((state) => state.complex);
  return getFeatures({ staff, complex });
}
