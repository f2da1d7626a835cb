import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Config']>} */
export async function fetchConfig() {
  const response = await apiClient.get('/config');
  return response.data;
}
