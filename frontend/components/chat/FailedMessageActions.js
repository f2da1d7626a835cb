import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import { removeFromOutbox } from '@/services/chat/outbox';

export default function FailedMessageActions({ message, onRetry }) {
  const { t } = useTranslation('chat');

  return (
    <Row wrap gap="sm" justify="flex-end">
      <Button
        variant="outline"
        size="compact"
        label={t('delivery.discard')}
        onPress={() => removeFromOutbox(message)}
      />
      <Button
        variant="tinted"
        size="compact"
        tone="danger"
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={() => onRetry(message)}
      />
    </Row>
  );
}
