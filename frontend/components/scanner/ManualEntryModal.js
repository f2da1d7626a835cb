import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SheetModal from '@/components/modals/SheetModal';
import Button from '@/components/ui/Button';
import TextField from '@/components/ui/TextField';
import { useSheetAutoFocus } from '@/hooks/ui/useSheetAutoFocus';
import { extractDigits, TOKEN_LENGTH } from '@/utils/tokens';

export default function ManualEntryModal({ onSubmit, onClose }) {
  const { t } = useTranslation('scanner');
  const autoFocusProps = useSheetAutoFocus();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const counts = { digitCount: extractDigits(text).length, length: TOKEN_LENGTH };
  const isValid = counts.digitCount === TOKEN_LENGTH;

  function handleSubmit() {
    setIsSubmitted(true);
    if (!isValid) return;
    onClose();
    onSubmit(text, 'manual');
  }

  return (
    <SheetModal
      visible
      title={t('manual.title')}
      onClose={onClose}
      footer={<Button icon="checkmark" label={t('manual.submit')} onPress={handleSubmit} />}
    >
      <TextField
        {...autoFocusProps}
        autoCorrect={false}
        inputMode="numeric"
        label={t('manual.code')}
        placeholder={t('manual.placeholder')}
        hint={t('manual.progress', counts)}
        error={isSubmitted && !isValid && t('manual.wrongLength', counts)}
        value={text}
        onChange={setText}
        onSubmitEditing={handleSubmit}
      />
    </SheetModal>
  );
}
