import { useNow } from '@/hooks/sync/useNow';

import { useDateFormat } from './useDateFormat';

/** Returns the current day in the complex's time zone, as `yyyy-MM-dd`. */
export function useTodayKey() {
  const { getDayKey } = useDateFormat();
  return getDayKey(useNow());
}
