import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmModal from '@/components/modals/ConfirmModal';
import Button from '@/components/ui/Button';
import { useUnsentCount } from '@/hooks/sync/useUnsentCount';
import { signOut } from '@/services/session';

export default function SignOutButton() {
  const { t } = useTranslation('profile');
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, startTransition] = useTransition();

  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('common:actions.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        visible={isConfirming}
        tone={unsentCount > 0 ? 'warning' : 'brand'}
        title={t('signOut.title')}
        message={unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        loading={isSigningOut}
        onConfirm={() => startTransition(signOut)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
