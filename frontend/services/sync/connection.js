import { apiClient } from '@/services/api/client';

const PROBE_TIMEOUT_MS = 4_000;

/** Returns whether the server and its database answer. Like any request, it also updates `isOnline`. */
export async function probeServer() {
  const [{ status }] = await Promise.allSettled([apiClient.get('/health', { timeout: PROBE_TIMEOUT_MS })]);
  return status === 'fulfilled';
}
