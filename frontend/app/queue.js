import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import QueueList from '@/components/sync/QueueList';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { useToast } from '@/contexts/ToastContext';
import { useQueuedItems } from '@/hooks/sync/useQueuedItems';
import { syncQueue } from '@/services/sync/scheduler';
import { useConnectionStore } from '@/stores/connectionStore';
import { useQueueStore } from '@/stores/queueStore';
import { findNextItem } from '@/utils/queueItems';

export default function QueueScreen() {
  const { t } = useTranslation('sync');
  const { showWarning } = useToast();
  const items = useQueuedItems();
  const hasLoadFailed = useQueueStore((state) => state.hasLoadFailed);

  function handleSyncEnd() {
    if (!useConnectionStore.getState().isOnline) showWarning(t('stillOffline'));
  }

  const syncMutation = useMutation({ mutationFn: syncQueue, onSuccess: handleSyncEnd });
  const syncButton = (hasLoadFailed || findNextItem(items)) && (
    <Button icon="sync" label={t('syncNow')} loading={syncMutation.isPending} onPress={syncMutation.mutate} />
  );
  const emptyState = hasLoadFailed
    ? { icon: 'warning-outline', tone: 'danger', title: t('unreadable.title'), message: t('unreadable.message') }
    : { icon: 'cloud-done-outline', tone: 'success', title: t('empty.title'), message: t('empty.message') };

  return (
    <Screen title={t('title')} footer={syncButton}>
      {items.length > 0 ? <QueueList items={items} /> : <EmptyState {...emptyState} />}
    </Screen>
  );
}
