import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import StatusPill from '@/components/ui/StatusPill';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useConfigStore } from '@/stores/configStore';

export default function HandoverRow({ parcel, ...rowProps }) {
  const { t } = useTranslation('parcels');
  const { formatMoment } = useDateFormat();
  const isAtAnotherGate = useConfigStore((state) => state.staff.gateId !== parcel.gateId);
  const isUnsent = parcel.syncState === 'pending';
  const { courier, count } = parcel;

  return (
    <ListRow
      icon="cube"
      title={count > 1 ? `${courier} · ${t('tags.packageCount', { count })}` : courier}
      subtitle={t('handover.recipient', { name: parcel.residentName, moment: formatMoment(parcel.receivedAt) })}
      tags={
        (isUnsent || isAtAnotherGate) && (
          <StatusPill
            tone="warning"
            label={isUnsent ? t('tags.notSynced') : t('handover.heldAt', { gate: parcel.gateName })}
          />
        )
      }
      {...rowProps}
    />
  );
}
