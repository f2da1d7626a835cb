import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmModal from '@/components/modals/ConfirmModal';
import Banner from '@/components/ui/Banner';

export default function RestoredDraftBanner({ onDiscard }) {
  const { t } = useTranslation('records');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        icon="document-text"
        title={t('draft.restored')}
        action={{ label: t('draft.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmModal
        visible={isConfirming}
        tone="danger"
        title={t('draft.confirmTitle')}
        message={t('draft.confirmMessage')}
        confirmLabel={t('draft.confirm')}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
