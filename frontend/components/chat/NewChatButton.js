import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import UnitPickerModal from '@/components/modals/UnitPickerModal';
import Button from '@/components/ui/Button';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { postThread } from '@/services/api/chat';
import { getErrorMessage } from '@/services/api/errors';

/** Asks for a unit, then calls `onStart` with the id of its thread. */
export default function NewChatButton({ onStart }) {
  const { t } = useTranslation('chat');
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate: startThread, isPending } = useMutation({
    mutationFn: postThread,
    onSuccess: (thread) => onStart(thread.id),
    onError: (error) => showError(getErrorMessage(error)),
  });

  return (
    <>
      <Button
        size="compact"
        icon="add"
        label={t('list.start')}
        loading={isPending}
        disabled={!isOnline}
        onPress={() => setIsPickerOpen(true)}
      />
      <UnitPickerModal
        visible={isPickerOpen}
        onSelect={(unitId) => startThread(unitId)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
