import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';

export default function ExitButton({ visit, onExit, ...buttonProps }) {
  const { t } = useTranslation('access');
  const [isSaving, setIsSaving] = useState(false);

  async function handlePress() {
    setIsSaving(true);
    await onExit(visit);
    setIsSaving(false);
  }

  return (
    <Button
      tone="access"
      icon="log-out-outline"
      label={t('exit.action')}
      aria-label={t('exit.actionFor', { name: visit.name })}
      loading={isSaving}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
