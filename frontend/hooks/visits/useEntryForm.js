import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { useDraftForm } from '@/hooks/sync/useDraftForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { getErrorMessage, getFieldErrors } from '@/services/api/errors';
import { playFeedback } from '@/services/feedback';
import { goBack, returnToScanner } from '@/services/navigation';
import { setScan } from '@/stores/scanStore';
import { setFieldErrors } from '@/utils/formErrors';
import { getPhotoTypes } from '@/utils/photoRules';
import { buildEntryBody } from '@/utils/visits';

/** The Access Form's state. A scanned pass or resident prefills it and has a draft of its own. */
export function useEntryForm({ personType = 'visitor', name = '', unitId = null, residentId = null, passId = null }) {
  const { t } = useTranslation('access');
  const navigation = useNavigation();
  const { showSuccess, showError } = useToast();
  const [saveError, setSaveError] = useState(null);
  const scannedId = passId ?? residentId;
  const closeScreen = useCloseScreen(scannedId ? returnToScanner : goBack);
  const { form, isRestored, submitDraft, resetDraft } = useDraftForm({
    name: scannedId ? `access:${scannedId}` : 'access',
    defaultValues: { personType, name, unitId, residentId, passId, company: '', plate: '', note: '', photos: {} },
  });

  function handleSuccess(visit) {
    showSuccess(t(visit.syncState === 'pending' ? 'form.queued' : 'form.saved', { name: visit.name }));
    closeScreen();
  }

  function handleError(error) {
    playFeedback('refused');
    const { photoKeys, ...fieldErrors } = getFieldErrors(error);
    // `passId` has no visible field, so its error goes to the banner.
    const hasFieldErrors = setFieldErrors(form, { ...fieldErrors, photos: photoKeys, passId: undefined });
    if (!hasFieldErrors) setSaveError(error);
    // The guard can leave the form while a slow request is pending.
    if (!navigation.isFocused()) {
      showError(t('form.notSavedFor', { name: form.getValues('name'), reason: getErrorMessage(error) }));
    }
  }

  function saveEntry(values) {
    setSaveError(null);
    // Scan Result lies under this form, and Back must not offer the same entry again.
    setScan(null);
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
