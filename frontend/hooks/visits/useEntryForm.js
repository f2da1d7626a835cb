import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { useDraftForm } from '@/hooks/sync/useDraftForm';
import { getFieldErrors } from '@/services/api/errors';
import { playFeedback } from '@/services/feedback';
import { goBack, returnToScanner } from '@/services/navigation';
import { getPhotoTypes } from '@/utils/photoRules';
import { buildEntryBody } from '@/utils/visits';

/** The Access Form's state. A scanned pass or resident prefills it and has a draft of its own. */
export function useEntryForm({ personType = 'visitor', name = '', unitId = null, residentId = null, passId = null }) {
  const { t } = useTranslation('access');
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const [saveError, setSaveError] = useState(null);
  const scannedId = passId ?? residentId;
  const { form, isRestored, submitDraft, resetDraft } = useDraftForm({
    name: scannedId ? `access:${scannedId}` : 'access',
    defaultValues: { personType, name, unitId, residentId, passId, company: '', plate: '', note: '', photos: {} },
  });

  function handleSuccess(visit) {
    showSuccess(t(visit.syncState === 'pending' ? 'form.queued' : 'form.saved', { name: visit.name }));
    // The guard can leave the form while a slow request is pending.
    if (!navigation.isFocused()) return;
    if (scannedId) returnToScanner();
    else goBack();
  }

  function handleError(error) {
    playFeedback('refused');
    const { photoKeys, ...fieldErrors } = getFieldErrors(error);
    const visibleErrors = Object.entries({ ...fieldErrors, photos: photoKeys }).filter(
      ([fieldName, message]) => message && fieldName in form.getValues() && fieldName !== 'passId',
    );
    visibleErrors.forEach(([fieldName, message]) => form.setError(fieldName, { message }));
    if (visibleErrors.length === 0) setSaveError(error);
  }

  function saveEntry(values) {
    setSaveError(null);
    const photos = Object.fromEntries(getPhotoTypes(values.personType).map((type) => [type, values.photos[type]]));
    return submitDraft({ type: 'createVisit', body: buildEntryBody(values), photos }).then(handleSuccess, handleError);
  }

  function removePass() {
    form.setValue('passId', null);
    setSaveError(null);
  }

  return {
    form,
    isRestored,
    saveError,
    removePass,
    discardDraft: resetDraft,
    submitEntry: form.handleSubmit(saveEntry),
  };
}
