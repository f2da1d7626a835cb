import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import EmptyState from '@/components/ui/EmptyState';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import styles from '@/styles/components/chat/MessageList.styles';

import FailedMessageActions from './FailedMessageActions';
import MessageBubble from './MessageBubble';

/** `messages` is newest first. The list is inverted, so its end stays in view when the keyboard opens. */
export default function MessageList({ ref, query, messages, onRetry }) {
  const { t } = useTranslation('chat');
  const { formatDay, getDayKey } = useDateFormat();

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  }

  function renderMessage({ item: message, index }) {
    const olderMessage = messages[index + 1];
    const startsDay = !olderMessage || getDayKey(olderMessage.sentAt) !== getDayKey(message.sentAt);
    return (
      <Column gap="sm" style={styles.row}>
        {startsDay && (
          <AppText variant="label" align="center" style={styles.day}>
            {formatDay(message.sentAt)}
          </AppText>
        )}
        <MessageBubble message={message} />
        {message.deliveryState === 'failed' && <FailedMessageActions message={message} onRetry={onRetry} />}
      </Column>
    );
  }

  if (messages.length === 0) {
    return <EmptyState icon="chatbubble-outline" title={t('thread.emptyTitle')} message={t('thread.emptyMessage')} />;
  }
  return (
    <FlatList
      ref={ref}
      inverted
      role="log"
      aria-label={t('thread.label')}
      tabIndex={0}
      data={messages}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="outline"
            size="compact"
            label={t('thread.loadOlder')}
            loading={query.isFetchingNextPage}
            style={styles.loadOlder}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
    />
  );
}
