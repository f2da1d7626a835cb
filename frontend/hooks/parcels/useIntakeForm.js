import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { useDraftForm } from '@/hooks/sync/useDraftForm';
import { recordCourierUse } from '@/stores/courierStore';
import { parseTrackingNumber } from '@/utils/trackingNumber';

import { useSubmitErrorHandler } from './useSubmitErrorHandler';

const DEFAULT_VALUES = {
  tracking: '',
  courier: '',
  unitId: null,
  residentId: null,
  courierPasswordUsed: false,
  photo: null,
  count: 1,
};

/** Returns the intake form. `saveParcel(values)` resolves to true once the parcel is on the server or in the queue. */
export function useIntakeForm() {
  const { t } = useTranslation('parcels');
  const { showSuccess, showWarning } = useToast();
  const { form, isRestored, submitDraft, resetDraft } = useDraftForm({ name: 'parcel', defaultValues: DEFAULT_VALUES });
  const handleSubmitError = useSubmitErrorHandler(form);

  function showSavedToast({ syncState, recipientHasEmail, residentName }) {
    if (syncState === 'pending') {
      showWarning(t('intake.savedOffline'));
    } else if (recipientHasEmail) {
      showSuccess(t('intake.saved', { name: residentName }));
    } else {
      showWarning(t('intake.savedWithoutEmail', { name: residentName }));
    }
  }

  async function saveParcel({ photo, tracking, count, ...fields }) {
    const body = { ...fields, tracking: parseTrackingNumber(tracking), count: Number(count) };
    try {
      showSavedToast(await submitDraft({ type: 'createParcel', body, photos: { package: photo } }));
    } catch (error) {
      handleSubmitError(error);
      return false;
    }
    recordCourierUse(body.courier);
    return true;
  }

  return { form, isRestored, saveParcel, resetDraft };
}
