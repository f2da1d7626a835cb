import { useTranslation } from 'react-i18next';

import RecordFlags from '@/components/records/RecordFlags';
import StatusPill from '@/components/ui/StatusPill';
import { getRecordFlags } from '@/utils/recordFlags';

const TAGS = [
  { name: 'delivered', tone: 'success', appliesTo: (parcel) => parcel.status === 'delivered' },
  { name: 'packageCount', tone: 'neutral', appliesTo: (parcel) => parcel.count > 1 },
  { name: 'passwordUsed', tone: 'parcels', appliesTo: (parcel) => parcel.courierPasswordUsed },
  { name: 'reassigned', tone: 'access', appliesTo: (parcel) => parcel.history.length > 0 },
];

export function hasTags(parcel) {
  return TAGS.some((tag) => tag.appliesTo(parcel)) || getRecordFlags(parcel).length > 0;
}

export default function ParcelTags({ parcel }) {
  const { t } = useTranslation('parcels');

  return (
    <>
      {TAGS.filter((tag) => tag.appliesTo(parcel)).map(({ name, tone }) => (
        <StatusPill key={name} tone={tone} label={t(`tags.${name}`, { count: parcel.count })} />
      ))}
      <RecordFlags flags={getRecordFlags(parcel)} />
    </>
  );
}
