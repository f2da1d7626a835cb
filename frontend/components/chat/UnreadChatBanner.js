import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useUnreadSummary } from '@/hooks/chat/useUnreadSummary';

export default function UnreadChatBanner() {
  const { t } = useTranslation('chat');
  const { unreadCount, threadCount, latestMessage } = useUnreadSummary() ?? {};

  if (!latestMessage) return null;

  const { threadId, unitLabel, text } = latestMessage;
  const preview = text || t('photo');
  const content =
    threadCount === 1
      ? {
          title: t('banner.oneUnit', { unit: unitLabel, count: unreadCount }),
          message: preview,
          onPress: () => router.navigate(`/chat/${threadId}`),
        }
      : {
          title: t('banner.severalUnits', { messageCount: unreadCount, unitCount: threadCount }),
          message: `${unitLabel}: ${preview}`,
          onPress: () => router.navigate('/chat'),
        };

  return <Banner tone="chat" icon="chatbubble-ellipses" {...content} />;
}
