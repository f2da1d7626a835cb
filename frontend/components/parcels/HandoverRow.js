import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import StatusPill from '@/components/ui/StatusPill';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useConfigStore } from '@/stores/configStore';

// Enough to tell two parcels of one courier apart.
const TRACKING_SUFFIX_LENGTH = 4;

export default function HandoverRow({ parcel, ...rowProps }) {
  const { t } = useTranslation('parcels');
  const { formatDayTime } = useDateFormat();
  const isAtAnotherGate = useConfigStore((state) => state.staff.gateId !== parcel.gateId);
  const isUnsent = parcel.syncState === 'pending';
  const { courier, count, tracking } = parcel;
  const label = tracking ? `${courier} …${tracking.slice(-TRACKING_SUFFIX_LENGTH)}` : courier;

  return (
    <ListRow
      icon="cube"
      title={count > 1 ? `${label} · ${t('tags.packageCount', { count })}` : label}
      subtitle={t('handover.recipient', { name: parcel.residentName, time: formatDayTime(parcel.receivedAt) })}
      tags={
        (isUnsent || isAtAnotherGate) && (
          <StatusPill
            tone="warning"
            label={isUnsent ? t('records:flags.notSynced') : t('handover.heldAt', { gate: parcel.gateName })}
          />
        )
      }
      {...rowProps}
    />
  );
}
