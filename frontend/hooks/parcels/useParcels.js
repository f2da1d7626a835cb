import { useRecordList } from '@/hooks/sync/useRecordList';
import { matchesSearch } from '@/utils/searchText';

/** Lists parcels, unsent ones included. An empty filter matches every parcel. */
export function useParcels({ status, unitId, q = '' }) {
  return useRecordList({
    resource: 'parcels',
    params: { status, unitId, q },
    matchesRecord: (parcel) =>
      (!status || parcel.status === status) &&
      (!unitId || parcel.unitId === unitId) &&
      (!q || matchesSearch(q, parcel.unitLabel, parcel.residentName, parcel.tracking)),
  });
}
