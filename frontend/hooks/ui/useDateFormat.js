import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/sync/useNow';
import { useConfigStore } from '@/stores/configStore';
import { createDateFormatters, resolveTimeZone } from '@/utils/dates';

/** Returns date formatters for the complex's time zone and the app's language. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  const complex = useConfigStore((state) => state.complex);
  const now = useNow();
  const { language } = i18n;

  return useMemo(
    () => createDateFormatters({ timeZone: resolveTimeZone(complex, now), language, now, t }),
    [complex, language, now, t],
  );
}
