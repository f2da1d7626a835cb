import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IntakeFields from '@/components/parcels/IntakeFields';
import RestoredDraftBanner from '@/components/records/RestoredDraftBanner';
import Button from '@/components/ui/Button';
import FormScreen from '@/components/ui/FormScreen';
import { useIntakeForm } from '@/hooks/parcels/useIntakeForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { goBack } from '@/services/navigation';

export default function ParcelIntakeScreen() {
  const { t } = useTranslation('parcels');
  const closeScreen = useCloseScreen(goBack);
  const { form, isRestored, saveParcel, resetDraft } = useIntakeForm();
  const { isSubmitting } = useFormState({ control: form.control });
  // A new key remounts the fields, which clears the password and focuses the tracking number.
  const [fieldsKey, setFieldsKey] = useState(0);

  function resetForm(values) {
    resetDraft(values);
    setFieldsKey((key) => key + 1);
  }

  async function handleSaveAndClose(values) {
    if (await saveParcel(values)) closeScreen();
  }

  async function handleSaveAndContinue(values) {
    if (await saveParcel(values)) resetForm({ courier: values.courier });
  }

  return (
    <FormScreen
      task="parcels"
      title={t('intake.title')}
      control={form.control}
      footer={
        <>
          <Button
            icon="checkmark"
            label={t('intake.save')}
            loading={isSubmitting}
            onPress={form.handleSubmit(handleSaveAndClose)}
          />
          <Button
            variant="outline"
            label={t('intake.saveAndContinue')}
            disabled={isSubmitting}
            onPress={form.handleSubmit(handleSaveAndContinue)}
          />
        </>
      }
    >
      {isRestored && <RestoredDraftBanner onDiscard={resetForm} />}
      <IntakeFields key={fieldsKey} form={form} />
    </FormScreen>
  );
}
