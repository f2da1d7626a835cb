import { useTranslation } from 'react-i18next';

import ZoomablePhoto from '@/components/photos/ZoomablePhoto';
import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import styles from '@/styles/components/chat/MessageBubble.styles';
import { getFirstName } from '@/utils/names';

export default function MessageBubble({ message }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useDateFormat();
  const { text, photoKey, photoFileName, isPhotoExpired } = message;

  const isFromGate = message.sender === 'gate';
  const deliveryState = isFromGate && (message.deliveryState ?? (message.readAt ? 'read' : 'sent'));
  const hasAccentFill = ['sent', 'read'].includes(deliveryState);
  const detailColor = hasAccentFill ? 'onAccent' : 'textSoft';
  const details = [
    getFirstName(message.senderName),
    formatTime(message.sentAt),
    deliveryState && t(`delivery.${deliveryState}`),
  ];

  return (
    <Column gap="xs" style={[styles.bubble, styles[message.sender], styles[message.deliveryState]]}>
      {isPhotoExpired && (
        <AppText variant="secondary" color={detailColor}>
          {t('thread.expiredPhoto')}
        </AppText>
      )}
      {Boolean(photoKey || photoFileName) && !isPhotoExpired && (
        <ZoomablePhoto
          label={t('thread.openPhoto')}
          photoKey={photoKey}
          fileName={photoFileName}
          style={styles.photo}
        />
      )}
      {Boolean(text) && (
        <AppText selectable color={hasAccentFill ? 'onAccent' : 'text'}>
          {text}
        </AppText>
      )}
      <AppText variant="caption" color={detailColor}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </Column>
  );
}
