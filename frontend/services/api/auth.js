import { apiClient } from './client';

const LOGOUT_TIMEOUT_MS = 2_000;

/** @returns {Promise<import('./schema').components['schemas']['Login']>} */
export async function postLogin({ email, password }) {
  const response = await apiClient.post('/auth/login', { email, password });
  return response.data;
}

export async function postLogout() {
  await apiClient.post('/auth/logout', {}, { timeout: LOGOUT_TIMEOUT_MS });
}
