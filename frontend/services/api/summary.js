import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Summary']>} */
export async function fetchSummary() {
  const response = await apiClient.get('/summary');
  return response.data;
}
