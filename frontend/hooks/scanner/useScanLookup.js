import { router } from 'expo-router';

import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/services/api/errors';
import { playFeedback } from '@/services/feedback';
import { setScan } from '@/stores/scanStore';
import { isAcceptedState } from '@/utils/scanActions';

import { useTokenLookup } from './useTokenLookup';

/** Returns `lookUpScan(token)`, which opens Scan Result. Of overlapping lookups, only the latest is shown. */
export function useScanLookup() {
  const { showError, hideToast } = useToast();
  const { mutate, isPending } = useTokenLookup();

  function handleSuccess(result, token) {
    // The previous entry's green toast must not sit above a refusal.
    hideToast();
    setScan({ token, result });
    router.navigate('/scan-result');
    playFeedback(isAcceptedState(result.state) ? 'valid' : 'refused');
  }

  function handleError(error) {
    // The previous result must not be taken for the answer to this scan.
    setScan(null);
    showError(getErrorMessage(error));
  }

  return {
    lookUpScan: (token) => mutate(token, { onSuccess: handleSuccess, onError: handleError }),
    isLookingUp: isPending,
  };
}
