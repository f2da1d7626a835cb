import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/contexts/ToastContext';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { failCall, startCall } from '@/services/calls/activeCall';
import { queryClient } from '@/services/queryClient';

/** Returns a function that starts a call, opens WhatsApp for that channel, and shows any failure. */
export function useStartCall() {
  const { t } = useTranslation('calls');
  const { openURL } = useDevice();
  const { showError } = useToast();

  function handleStartError(error) {
    showError(getErrorMessage(error));
    if (getErrorCode(error) === 'channel_unavailable') queryClient.invalidateQueries({ queryKey: ['directory'] });
  }

  function handleLinkError() {
    showError(t('whatsapp.linkFailed'));
    failCall();
  }

  return async (callRequest) => {
    const call = await startCall(callRequest).catch(handleStartError);
    if (call?.whatsappUrl) await openURL(call.whatsappUrl).catch(handleLinkError);
  };
}
