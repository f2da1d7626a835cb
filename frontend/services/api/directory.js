import { apiClient } from './client';

/**
 * Returns null when the directory still matches `etag`.
 *
 * @returns {Promise<(import('./schema').components['schemas']['Directory'] & { etag: string | null }) | null>}
 */
export async function fetchDirectory(etag) {
  const response = await apiClient.get('/directory', {
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  return response.status === 304 ? null : { ...response.data, etag: response.headers.etag ?? null };
}
