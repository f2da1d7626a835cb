import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from './TextField';

export default function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      action={{
        icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
        label: isRevealed ? t('fields.hideCharacters') : t('fields.showCharacters'),
        onPress: () => setIsRevealed(!isRevealed),
      }}
      {...fieldProps}
    />
  );
}
