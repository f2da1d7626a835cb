import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { useQueuedItems } from '@/hooks/sync/useQueuedItems';
import { useQueueStore } from '@/stores/queueStore';
import { useStorageStore } from '@/stores/storageStore';
import { isPhotoItem } from '@/utils/queueItems';

/** Returns the most urgent notice, or null. `name` is a key under `banner` in the `sync` locale namespace. */
function getNotice({ items, isOnline, hasLoadFailed, hasStorageFailed }) {
  const rejectedCount = items.filter((item) => item.rejection).length;
  const pendingCount = items.filter((item) => !item.rejection && !isPhotoItem(item)).length;

  if (hasLoadFailed) return { name: 'loadFailed', tone: 'danger', icon: 'warning' };
  if (hasStorageFailed) return { name: 'storageFailed', tone: 'danger', icon: 'warning' };
  if (!isOnline) {
    return {
      name: pendingCount > 0 ? 'offlinePending' : 'offline',
      count: pendingCount,
      tone: 'warning',
      icon: 'cloud-offline',
    };
  }
  if (rejectedCount > 0) return { name: 'rejected', count: rejectedCount, tone: 'danger', icon: 'alert-circle' };
  if (pendingCount > 0) return { name: 'pending', count: pendingCount, tone: 'warning', icon: 'cloud-upload' };
  return null;
}

export default function QueueBanner() {
  const { t } = useTranslation('sync');
  const isQueueOpen = usePathname() === '/queue';
  const notice = getNotice({
    items: useQueuedItems(),
    isOnline: useIsOnline(),
    hasLoadFailed: useQueueStore((state) => state.hasLoadFailed),
    hasStorageFailed: useStorageStore((state) => state.failedKeys.length > 0),
  });

  if (!notice) {
    return null;
  }
  return (
    <Banner
      tone={notice.tone}
      icon={notice.icon}
      title={t(`banner.${notice.name}.title`, { count: notice.count })}
      message={t(`banner.${notice.name}.message`)}
      onPress={isQueueOpen ? undefined : () => router.navigate('/queue')}
    />
  );
}
