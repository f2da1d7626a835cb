import { AxiosError, CanceledError, create, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import i18next from 'i18next';

import { setIsOnline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';

import { isServerResponse } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

export function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function addSessionHeaders(config) {
  const { token, sessionId } = useSessionStore.getState();
  config.headers.set({ ...buildAuthHeaders(token), 'Accept-Language': i18next.language });
  return { ...config, sessionId };
}

/** A late response must neither fill the next session's caches nor end that session with its 401. */
function assertCurrentSession(config) {
  if (config.sessionId !== useSessionStore.getState().sessionId) {
    throw new CanceledError('The session ended before the response arrived', config);
  }
}

function handleResponse(response) {
  const { config, request } = response;
  assertCurrentSession(config);
  setIsOnline(isServerResponse(response));
  if (!isServerResponse(response)) {
    throw new AxiosError('The response body is not JSON', AxiosError.ERR_BAD_RESPONSE, config, request, response);
  }
  return response;
}

function handleError(error) {
  if (error.config && !isCancel(error)) {
    assertCurrentSession(error.config);
    setIsOnline(isServerResponse(error.response));
  }
  throw error;
}

apiClient.interceptors.request.use(addSessionHeaders, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleError);
// A request opts in to retries with its own 'axios-retry' option.
axiosRetry(apiClient, { retries: 0 });
