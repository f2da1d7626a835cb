import { apiClient } from './client';

const SCAN_TIMEOUT_MS = 2_000;

/** @returns {Promise<import('./schema').components['schemas']['ScanResult']>} */
export async function postScan(token) {
  const response = await apiClient.post('/scans', { token }, { timeout: SCAN_TIMEOUT_MS });
  return response.data;
}
