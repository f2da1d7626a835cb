import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import RestoredDraftBanner from '@/components/records/RestoredDraftBanner';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import FormScreen from '@/components/ui/FormScreen';
import { useEntryForm } from '@/hooks/visits/useEntryForm';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';

import EntryFields from './EntryFields';
import EntryHeaderActions from './EntryHeaderActions';

export default function EntryForm({ initialValues }) {
  const { t } = useTranslation('access');
  const { form, isRestored, saveError, removePass, discardDraft, submitEntry } = useEntryForm(initialValues);
  const { isSubmitting } = useFormState({ control: form.control });
  const errorCode = saveError && getErrorCode(saveError);
  const passErrorCode = errorCode?.startsWith('pass_') ? errorCode : undefined;

  return (
    <FormScreen
      task="access"
      title={t('newAccess')}
      control={form.control}
      headerAction={<EntryHeaderActions control={form.control} passErrorCode={passErrorCode} />}
      footer={
        <>
          {saveError && (
            <Banner
              tone="danger"
              icon="alert-circle"
              title={t('form.notSaved')}
              message={getErrorMessage(saveError)}
              action={passErrorCode && { label: t('form.removePass'), onPress: removePass }}
            />
          )}
          <Button icon="checkmark" label={t('form.save')} loading={isSubmitting} onPress={submitEntry} />
        </>
      }
    >
      {isRestored && <RestoredDraftBanner onDiscard={discardDraft} />}
      <EntryFields form={form} />
    </FormScreen>
  );
}
