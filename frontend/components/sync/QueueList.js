import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmModal from '@/components/modals/ConfirmModal';
import List from '@/components/ui/List';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/services/api/errors';
import { discardItem, retryItem } from '@/services/sync/replay';

import QueueItemCard from './QueueItemCard';

/** Lists the rejected `items`, which need a decision, and then the others in replay order. */
export default function QueueList({ items }) {
  const { t } = useTranslation('sync');
  const { showError } = useToast();
  const [itemToDiscard, setItemToDiscard] = useState(null);

  function handleError(error) {
    showError(getErrorMessage(error));
  }

  async function handleConfirmDiscard() {
    await discardItem(itemToDiscard).catch(handleError);
    setItemToDiscard(null);
  }

  return (
    <>
      <List
        data={[...items.filter((item) => item.rejection), ...items.filter((item) => !item.rejection)]}

        renderItem={({ item }) => (
          <QueueItemCard
            item={item}
            onRetry={() => retryItem(item).catch(handleError)}
            onDiscard={() => setItemToDiscard(item)}
          />
        )}
      />
      <ConfirmModal
        visible={itemToDiscard !== null}
        tone="danger"
        title={t('discard.title')}
        message={t(itemToDiscard?.type === 'createVisit' ? 'discard.entryMessage' : 'discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={handleConfirmDiscard}
        onClose={() => setItemToDiscard(null)}
      />
    </>
  );
}
