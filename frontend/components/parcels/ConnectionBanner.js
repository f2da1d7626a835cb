import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/sync/useIsOnline';

/** Explains, while the device is offline, why the screen's main action is unavailable. */
export default function ConnectionBanner({ message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return <Banner tone="warning" icon="cloud-offline" title={t('connectionNeeded')} message={message} />;
}
