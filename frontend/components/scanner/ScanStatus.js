import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import StatusHero from '@/components/ui/StatusHero';
import StatusPill from '@/components/ui/StatusPill';
import { useDateFormat } from '@/hooks/ui/useDateFormat';

const APPEARANCE_BY_STATE = {
  valid: { tone: 'success', icon: 'checkmark' },
  resident: { tone: 'access', icon: 'home' },
  expired: { tone: 'danger', icon: 'close' },
  used: { tone: 'danger', icon: 'close' },
  revoked: { tone: 'danger', icon: 'ban' },
  not_yet_valid: { tone: 'warning', icon: 'time-outline' },
  wrong_complex: { tone: 'danger', icon: 'business' },
  unknown: { tone: 'danger', icon: 'help' },
  not_cached: { tone: 'warning', icon: 'cloud-offline' },
};

function getDisplayState({ state, isOffline }) {
  if (state === 'unknown' && isOffline) return 'not_cached';
  return state in APPEARANCE_BY_STATE ? state : 'unknown';
}

export default function ScanStatus({ result }) {
  const { t } = useTranslation('scanner');
  const { formatMoment, formatTimeOrMoment } = useDateFormat();
  const { pass, resident, openVisit, isOffline, cachedAt } = result;
  const state = getDisplayState(result);

  const values = pass
    ? { name: pass.guestName, validFrom: formatMoment(pass.validFrom), validTo: formatMoment(pass.validTo) }
    : { name: resident?.name, unitLabel: resident?.unitLabel };
  const title = t(`states.${state}.title`, values);
  const message = t(`states.${state}.message`, values);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <StatusHero fill {...APPEARANCE_BY_STATE[state]} title={title} message={message}>
      {openVisit && <StatusPill label={t('result.insideSince', { time: formatTimeOrMoment(openVisit.entryAt) })} />}
      {isOffline && (
        <StatusPill
          tone="warning"
          label={
            cachedAt ? t('result.offlineCheck', { time: formatTimeOrMoment(cachedAt) }) : t('result.offlineWithoutList')
          }
        />
      )}
    </StatusHero>
  );
}
