import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage, getFieldErrors } from '@/services/api/errors';

/** Returns a function that shows a failed request's errors at the fields of `form`, or else in a toast. */
export function useSubmitErrorHandler(form) {
  const { showError } = useToast();

  return function handleSubmitError(error) {
    const fieldErrors = Object.entries(getFieldErrors(error)).filter(([name]) => name in form.getValues());
    fieldErrors.forEach(([name, message]) => form.setError(name, { message }));
    if (fieldErrors.length === 0) showError(getErrorMessage(error));
  };
}
