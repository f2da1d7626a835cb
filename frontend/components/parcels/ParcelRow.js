import ListRow from '@/components/ui/ListRow';
import { useDateFormat } from '@/hooks/ui/useDateFormat';

import ParcelTags, { hasTags } from './ParcelTags';

export default function ParcelRow({ parcel, ...rowProps }) {
  const { formatAge } = useDateFormat();

  return (
    <ListRow
      icon="cube"
      tone={parcel.status === 'pending' ? 'parcels' : 'neutral'}
      title={`${parcel.unitLabel} · ${parcel.residentName}`}
      subtitle={[parcel.courier, parcel.tracking].filter(Boolean).join(' · ')}
      tags={hasTags(parcel) && <ParcelTags parcel={parcel} />}
      meta={formatAge(parcel.receivedAt)}
      {...rowProps}
    />
  );
}
