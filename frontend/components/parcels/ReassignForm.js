import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '@/components/status/ConnectionBanner';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import FormScreen from '@/components/ui/FormScreen';
import TextField from '@/components/ui/TextField';
import { useToast } from '@/contexts/ToastContext';
import { useSubmitErrorHandler } from '@/hooks/parcels/useSubmitErrorHandler';
import { useDraftForm } from '@/hooks/sync/useDraftForm';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { reassignParcel } from '@/services/api/parcels';
import { goBack } from '@/services/navigation';
import { storeConfirmedRecord } from '@/services/sync/recordCache';
import { MAX_REASON_LENGTH, MIN_REASON_LENGTH } from '@/utils/parcelLimits';

import ParcelRow from './ParcelRow';
import RecipientFields from './RecipientFields';

export default function ReassignForm({ parcel }) {
  const { t } = useTranslation('parcels');
  const closeScreen = useCloseScreen(goBack);
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const { form, resetDraft } = useDraftForm({
    name: `reassign:${parcel.id}`,
    defaultValues: { unitId: parcel.unitId, residentId: null, reason: '' },
  });
  const handleSubmitError = useSubmitErrorHandler(form);
  const reassignment = useMutation({
    mutationFn: (values) => reassignParcel(parcel.id, values),
    onSuccess: async (updatedParcel) => {
      await storeConfirmedRecord('parcels', updatedParcel);
      showSuccess(t('reassign.done', { name: updatedParcel.residentName }));
      resetDraft();
      closeScreen();
    },
  });

  function handleSave(values) {
    return reassignment.mutateAsync(values).catch(handleSubmitError);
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
          loading={reassignment.isPending}
          onPress={form.handleSubmit(handleSave)}
        />
      }
    >
      <ParcelRow parcel={parcel} tags={null} />
      {!isOnline && <ConnectionBanner message={t('reassign.offline')} />}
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
