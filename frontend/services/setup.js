import { configure as configureNetInfo } from '@react-native-community/netinfo';

import { apiClient } from '@/services/api/client';
import { getErrorCode, isClientError } from '@/services/api/errors';
import { useSessionStore } from '@/stores/sessionStore';

import { updateComplex } from './config';
import { deviceServices } from './deviceServices';
import { queryClient } from './queryClient';
import { expireSession } from './session';

async function handleSessionError(error) {
  if (useSessionStore.getState().status === 'signedIn' && isClientError(error)) {
    if (error.response.status === 401) {
      await expireSession();
    } else if (getErrorCode(error) === 'complex_paused') {
      await updateComplex({ status: 'paused' });
      // Loads `pauseReason`.
      queryClient.invalidateQueries({ queryKey: ['config'] }, { cancelRefetch: false });
    }
  }
  throw error;
}

apiClient.interceptors.response.use(null, handleSessionError);

/** Connects the data layer to the `services` that the entry point hands in. */
export function configureServices(services) {
  Object.assign(deviceServices, services);
  apiClient.defaults.baseURL = services.apiUrl;
  // NetInfo's default reachability address belongs to Google.
  configureNetInfo({
    reachabilityUrl: `${services.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
}
