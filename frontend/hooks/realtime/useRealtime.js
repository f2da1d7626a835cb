import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { useChatEvents } from '@/hooks/chat/useChatEvents';
import { updateComplex } from '@/services/config';
import { queryClient } from '@/services/queryClient';
import { refetchResource } from '@/services/realtime/refetch';
import { openSocket } from '@/services/realtime/socket';
import { useConfigStore } from '@/stores/configStore';
import { useSessionStore } from '@/stores/sessionStore';

import { usePolling } from './usePolling';
import { usePushNotifications } from './usePushNotifications';
import { useSocketEvent } from './useSocketEvent';

const SUMMARY_RESOURCES = ['visits', 'parcels'];

/** The server keeps no events for a disconnected socket. The record cache is too large to refetch on every connect. */
function handleConnect() {
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'recordCache' });
}

function handleDataChanged({ resource }) {
  refetchResource(resource);
  if (SUMMARY_RESOURCES.includes(resource)) {
    refetchResource('summary');
  }
}

function handleComplexChanged(changedFields) {
  updateComplex(changedFields);
  refetchResource('config');
}

/** The server refused every request made during a pause. */
function refetchAfterPause({ complex }, { complex: previousComplex }) {
  if (previousComplex.status === 'paused' && complex.status === 'active') {
    queryClient.invalidateQueries();
  }
}

/** Keeps the app current with the server. The signed-in layout calls it once. */
export function useRealtime() {
  const { apiUrl } = useDevice();
  const token = useSessionStore((state) => state.token);
  const { language } = useTranslation().i18n;

  useSocketEvent('connect', handleConnect);
  useSocketEvent('data:changed', handleDataChanged);
  useSocketEvent('complex:status', ({ status, reason }) => handleComplexChanged({ status, pauseReason: reason }));
  useSocketEvent('config:changed', handleComplexChanged);
  // The 401 response signs the guard out.
  useSocketEvent('session:ended', () => refetchResource('config'));
  useChatEvents();
  usePolling();
  usePushNotifications();

  useEffect(() => (token ? openSocket({ apiUrl, token, language }) : undefined), [apiUrl, token, language]);
  useEffect(() => useConfigStore.subscribe(refetchAfterPause), []);
}
