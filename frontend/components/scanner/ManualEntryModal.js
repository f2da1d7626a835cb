import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SheetModal from '@/components/modals/SheetModal';
import Button from '@/components/ui/Button';
import TextField from '@/components/ui/TextField';
import { extractDigits, TOKEN_LENGTH } from '@/utils/tokens';

export default function ManualEntryModal({ mode, onSubmit, onClose }) {
  const { t } = useTranslation('scanner');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTokenMode = mode === 'token';
  const counts = { digitCount: extractDigits(text).length, length: TOKEN_LENGTH };
  const isValid = !isTokenMode || counts.digitCount === TOKEN_LENGTH;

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
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        inputMode={isTokenMode ? 'numeric' : 'text'}
        label={t('manual.code')}
        placeholder={isTokenMode ? t('manual.placeholder') : undefined}
        hint={isTokenMode && t('manual.progress', counts)}
        error={isSubmitted && !isValid && t('manual.wrongLength', counts)}
        value={text}
        onChange={setText}
        onSubmitEditing={handleSubmit}
      />
    </SheetModal>
  );
}
