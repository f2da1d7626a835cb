import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useUpdateFlow } from '@/hooks/updates/useUpdateFlow';

import UpdateCountdown from './UpdateCountdown';

export default function UpdateBanner() {
  const { t } = useTranslation('updates');
  const update = useUpdateFlow();

  if (update.isReloadDue) {
    return (
      <UpdateCountdown
        key={update.requirementKey}
        postponementEndTime={update.postponementEndTime}
        onPostpone={update.postponeUpdate}
        onFinish={update.applyUpdate}
      />
    );
  }
  if (!update.isWaitingForBuild) return null;
  return (
    <Banner
      tone="brand"
      icon="cloud-download"
      title={t('required', { version: update.minAppVersion })}
      message={update.isDownloading ? t('downloading') : t('unavailable')}
    />
  );
}
