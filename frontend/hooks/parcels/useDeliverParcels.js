import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { deliverParcel } from '@/services/api/parcels';
import { storeConfirmedRecord } from '@/services/sync/recordCache';

/**
 * A mutation that hands a list of parcels to the holder of `qrToken`. It resolves to one `{parcel, error?}` outcome
 * for each parcel. A repeat sends only the unconfirmed ones, and the server accepts one that it already stored.
 */
export function useDeliverParcels(qrToken) {
  const confirmedIdsRef = useRef(new Set());

  async function attemptDelivery(parcel) {
    if (confirmedIdsRef.current.has(parcel.id)) return { parcel };
    try {
      await storeConfirmedRecord('parcels', await deliverParcel(parcel.id, qrToken));
      confirmedIdsRef.current.add(parcel.id);
      return { parcel };
    } catch (error) {
      return { parcel, error };
    }
  }

  return useMutation({ mutationFn: (parcels) => Promise.all(parcels.map(attemptDelivery)) });
}
