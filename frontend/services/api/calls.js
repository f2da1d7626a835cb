import { exponentialDelay } from 'axios-retry';

import { apiClient } from './client';
import { isConnectionError } from './errors';

/** @typedef {import('./schema').components['schemas']['Call']} Call */

/** @returns {Promise<import('./schema').components['schemas']['StartedCall']>} */
export async function postCall({ residentId, channel }) {
  const response = await apiClient.post('/calls', { residentId, channel });
  return response.data;
}

/** @returns {Promise<Call>} */
export async function fetchCall(callId) {
  const response = await apiClient.get(`/calls/${callId}`);
  return response.data;
}

/** @returns {Promise<Call>} */
export async function postCallEnd(callId, outcome) {
  // The resident's phone rings until this request arrives, and repeating it is harmless.
  const retryOptions = { retries: 3, retryCondition: isConnectionError, retryDelay: exponentialDelay };
  const response = await apiClient.post(`/calls/${callId}/end`, { outcome }, { 'axios-retry': retryOptions });
  return response.data;
}
