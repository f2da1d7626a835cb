import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';

/** Explains that the screen's main action is unavailable without a connection. */
export default function ConnectionBanner({ message }) {
  const { t } = useTranslation();

  return <Banner tone="warning" icon="cloud-offline" title={t('connectionNeeded')} message={message} />;
}
