import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PasswordField from '@/components/ui/PasswordField';

/** The password never leaves this component: `value` and `onChange` carry only whether one was typed. */
export default function CourierPasswordField({ label, value: isUsed, onChange }) {
  const { t } = useTranslation('parcels');
  const [password, setPassword] = useState('');

  function handleChange(text) {
    setPassword(text);
    onChange(text.trim() !== '');
  }

  return (
    <PasswordField
      label={label}
      value={password}
      hint={t('intake.passwordHint')}
      placeholder={isUsed ? t('tags.passwordUsed') : undefined}
      // These stop the system's password manager from offering to store it.
      autoComplete="off"
      importantForAutofill="no"
      textContentType="oneTimeCode"
      onChange={handleChange}
    />
  );
}
