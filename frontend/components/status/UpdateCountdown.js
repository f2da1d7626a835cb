import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useNow } from '@/hooks/sync/useNow';
import { useIsIdle } from '@/hooks/updates/useIsIdle';
import { useCallStore } from '@/stores/callStore';

const COUNTDOWN_SECONDS = 60;
const TICK_INTERVAL_MS = 1000;

/** Counts down from when it mounts or the postponement ends, then calls `onFinish` with the current route. */
export default function UpdateCountdown({ postponementEndTime, onPostpone, onFinish }) {
  const { t } = useTranslation('updates');
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const isInCall = useCallStore((state) => state.activeCall !== null);
  const currentTime = useNow(TICK_INTERVAL_MS).getTime();
  const [mountTime] = useState(currentTime);
  const hasFinishedRef = useRef(false);
  const isIdle = useIsIdle(currentTime);

  const elapsedSeconds = Math.round((currentTime - Math.max(mountTime, postponementEndTime)) / 1000);
  const seconds = Math.max(COUNTDOWN_SECONDS - elapsedSeconds, 0);
  const isFinished = seconds === 0 && isIdle;
  const waitingTitle = isInCall ? t('afterCall') : t('whenIdle');

  useEffect(() => {
    if (!isFinished || hasFinishedRef.current) return;
    hasFinishedRef.current = true;
    onFinish({ pathname, params });
  }, [isFinished, onFinish, pathname, params]);

  if (currentTime < postponementEndTime) return null;
  return (
    <Banner
      role="timer"
      tone="brand"
      icon="refresh-circle"
      title={seconds === 0 ? waitingTitle : t('countdown', { seconds })}
      message={t('draftsSaved')}
      action={onPostpone && { label: t('postpone'), onPress: onPostpone }}
    />
  );
}
