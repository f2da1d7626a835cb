import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { hangUpCall } from '@/services/calls/activeCall';

/** Returns `hangUpCall`, with a warning in place of a rejection. */
export function useHangUp() {
  const { t } = useTranslation('calls');
  const { showWarning } = useToast();

  return () => hangUpCall().catch(() => showWarning(t('endNotConfirmed')));
}
