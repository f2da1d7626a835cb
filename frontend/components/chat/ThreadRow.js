import { useTranslation } from 'react-i18next';

import CountBadge from '@/components/ui/CountBadge';
import ListRow from '@/components/ui/ListRow';
import StatusPill from '@/components/ui/StatusPill';
import { useOutboxMessages } from '@/hooks/chat/useOutboxMessages';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useConfigStore } from '@/stores/configStore';
import { getFirstName } from '@/utils/names';

export default function ThreadRow({ thread, selected, onPress }) {
  const { t } = useTranslation('chat');
  const { formatTimeOrDay } = useDateFormat();
  const staffId = useConfigStore((state) => state.staff.id);
  const hasFailedMessage = useOutboxMessages(thread.id).some(({ deliveryState }) => deliveryState === 'failed');
  const { unitLabel, lastMessage, lastMessageAt, unreadForGate } = thread;

  function formatPreview() {
    const preview = lastMessage.text || t('photo');
    if (lastMessage.sender === 'resident') return preview;
    if (lastMessage.staffId === staffId) return t('list.ownPreview', { preview });
    return `${getFirstName(lastMessage.senderName)}: ${preview}`;
  }

  const hasUnread = unreadForGate > 0;
  const previewText = formatPreview();
  const timeText = formatTimeOrDay(lastMessageAt);
  const unreadText = hasUnread && t('list.unread', { count: unreadForGate });
  const failedText = hasFailedMessage && t('delivery.failed');

  return (
    <ListRow
      icon="home"
      tone={hasUnread ? 'chat' : 'neutral'}
      title={unitLabel}
      subtitle={previewText}
      tags={failedText && <StatusPill tone="danger" label={failedText} />}
      meta={timeText}
      trailing={<CountBadge count={unreadForGate} />}
      aria-label={[unitLabel, unreadText, failedText, previewText, timeText].filter(Boolean).join(', ')}
      selected={selected}
      onPress={onPress}
    />
  );
}
