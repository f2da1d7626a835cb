import { useRecordsWithQueue } from '@/hooks/sync/useRecordsWithQueue';
import { useCacheStore } from '@/stores/cacheStore';

/** Returns the pending parcel with the number `tracking`, if any. It reads the device's copy, so it works offline. */
export function useDuplicateParcel(tracking) {
  const cachedParcels = useCacheStore((state) => state.parcels);
  const parcels = useRecordsWithQueue('parcels', cachedParcels);

  if (!tracking) return undefined;
  return parcels.find(
    (parcel) => parcel.status === 'pending' && parcel.tracking.toUpperCase() === tracking.toUpperCase(),
  );
}
