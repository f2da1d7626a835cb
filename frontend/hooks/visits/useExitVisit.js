import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/services/api/errors';
import { submitRecord } from '@/services/sync/submission';

/** Returns `exitVisit(visit)`, which shows the outcome in a toast and resolves with whether the exit was saved. */
export function useExitVisit() {
  const { t } = useTranslation('access');
  const { showSuccess, showError } = useToast();

  return function exitVisit(visit) {
    return submitRecord({ type: 'exitVisit', record: visit }).then(
      ({ name, syncState }) => {
        showSuccess(syncState === 'pending' ? t('exit.queued', { name }) : t('exit.saved', { name }));
        return true;
      },
      (error) => {
        showError(getErrorMessage(error));
        return false;
      },
    );
  };
}
