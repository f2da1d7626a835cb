import { useMutation } from '@tanstack/react-query';

import { deliverParcel } from '@/services/api/parcels';
import { storeConfirmedRecord } from '@/services/sync/recordCache';

async function attemptDelivery(parcel, qrToken) {
  try {
    await storeConfirmedRecord('parcels', await deliverParcel(parcel.id, qrToken));
    return { parcel };
  } catch (error) {
    return { parcel, error };
  }
}

/**
 * A mutation that hands a list of parcels to the holder of `qrToken`. It resolves to one `{parcel, error?}` outcome
 * for each parcel. Repeating it is safe, because the server accepts a repeated delivery.
 */
export function useDeliverParcels(qrToken) {
  return useMutation({
    mutationFn: (parcels) => Promise.all(parcels.map((parcel) => attemptDelivery(parcel, qrToken))),
  });
}
