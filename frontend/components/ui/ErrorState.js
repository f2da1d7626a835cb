import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import { probeServer } from '@/services/sync/connection';

import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  async function handleRetry() {
    if (isOnline || (await probeServer())) onRetry();
  }

  const content = isOnline
    ? {
        tone: 'danger',
        icon: 'alert-circle-outline',
        title: t('states.errorTitle'),
        message: error && getErrorMessage(error),
      }
    : {
        tone: 'warning',
        icon: 'cloud-offline-outline',
        title: t('connectionNeeded'),
        message: t('states.offlineMessage'),
      };

  return <EmptyState {...content} action={{ label: t('actions.retry'), icon: 'refresh', onPress: handleRetry }} />;
}
