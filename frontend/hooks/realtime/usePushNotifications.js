import { useEffect } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/contexts/ToastContext';

export function usePushNotifications() {
  const { pushService } = useDevice();
  const { showInfo } = useToast();

  useEffect(() => {
    pushService.register();
  }, [pushService]);

  useEffect(
    () => pushService.onNotification(({ title, body }) => showInfo(`${title} · ${body}`)),
    [pushService, showInfo],
  );
}
