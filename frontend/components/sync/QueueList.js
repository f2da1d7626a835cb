import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ConfirmModal from '@/components/modals/ConfirmModal';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/services/api/errors';
import { discardItem, retryItem } from '@/services/sync/replay';
import styles from '@/styles/components/sync/QueueList.styles';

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
      <FlashList
        data={[...items.filter((item) => item.rejection), ...items.filter((item) => !item.rejection)]}
        keyExtractor={(item) => item.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <QueueItemCard
              item={item}
              onRetry={() => retryItem(item).catch(handleError)}
              onDiscard={() => setItemToDiscard(item)}
            />
          </View>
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
