import { apiClient } from './client';

/** @typedef {import('@/services/api/schema').components['schemas']['Parcel']} Parcel */

/** @returns {Promise<Parcel>} */
export async function deliverParcel(parcelId, qrToken) {
  const response = await apiClient.post(`/parcels/${parcelId}/deliver`, { qrToken });
  return response.data;
}

/** @returns {Promise<Parcel>} */
export async function reassignParcel(parcelId, { unitId, residentId, reason }) {
  const response = await apiClient.post(`/parcels/${parcelId}/reassign`, { unitId, residentId, reason });
  return response.data;
}
