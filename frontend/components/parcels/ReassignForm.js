import { useNavigation } from 'expo-router';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import FormScreen from '@/components/ui/FormScreen';
import TextField from '@/components/ui/TextField';
import { useToast } from '@/contexts/ToastContext';
import { useSubmitErrorHandler } from '@/hooks/parcels/useSubmitErrorHandler';
import { useDraftForm } from '@/hooks/sync/useDraftForm';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { reassignParcel } from '@/services/api/parcels';
import { goBack } from '@/services/navigation';
import { storeConfirmedRecord } from '@/services/sync/recordCache';
import { MAX_REASON_LENGTH, MIN_REASON_LENGTH } from '@/utils/parcelLimits';

import ConnectionBanner from './ConnectionBanner';
import ParcelRow from './ParcelRow';
import RecipientFields from './RecipientFields';

export default function ReassignForm({ parcel }) {
  const { t } = useTranslation('parcels');
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const { form, resetDraft } = useDraftForm({
    name: `reassign:${parcel.id}`,
    defaultValues: { unitId: parcel.unitId, residentId: null, reason: '' },
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const handleSubmitError = useSubmitErrorHandler(form);

  async function handleSave(values) {
    try {
      const updatedParcel = await reassignParcel(parcel.id, values);
      await storeConfirmedRecord('parcels', updatedParcel);
      showSuccess(t('reassign.done', { name: updatedParcel.residentName }));
      resetDraft();
      if (navigation.isFocused()) goBack();
    } catch (error) {
      handleSubmitError(error);
    }
  }

  function validateResident(residentId) {
    return residentId !== parcel.residentId || t('errors.sameRecipient');
  }

  function validateReason(reason) {
    return reason.trim().length >= MIN_REASON_LENGTH || t('errors.reasonTooShort', { min: MIN_REASON_LENGTH });
  }

  return (
    <FormScreen
      task="parcels"
      title={t('reassign.title')}
      control={form.control}
      footer={
        <Button
          icon="swap-horizontal"
          label={t('reassign.confirm')}
          disabled={!isOnline}
          loading={isSubmitting}
          onPress={form.handleSubmit(handleSave)}
        />
      }
    >
      <ParcelRow parcel={parcel} tags={null} />
      <ConnectionBanner message={t('reassign.offline')} />
      <RecipientFields form={form} validateResident={validateResident} />
      <FormField
        control={form.control}
        name="reason"
        as={TextField}
        multiline
        label={t('fields.reason')}
        placeholder={t('reassign.reasonPlaceholder')}
        hint={t('reassign.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        rules={{ validate: validateReason }}
      />
    </FormScreen>
  );
}
