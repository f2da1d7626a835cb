import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage, getFieldErrors } from '@/services/api/errors';
import { setFieldErrors } from '@/utils/formErrors';

/** Returns a function that shows a failed request's errors at the fields of `form`, or else in a toast. */
export function useSubmitErrorHandler(form) {
  const { t } = useTranslation('parcels');
  const navigation = useNavigation();
  const { showError } = useToast();

  return function handleSubmitError(error) {
    const hasFieldErrors = setFieldErrors(form, getFieldErrors(error));
    // The guard can leave the form while a slow request is pending.
    if (!navigation.isFocused()) showError(t('errors.notSaved', { reason: getErrorMessage(error) }));
    else if (!hasFieldErrors) showError(getErrorMessage(error));
  };
}
