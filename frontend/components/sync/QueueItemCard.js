import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Column from '@/components/ui/Column';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import StatusPill from '@/components/ui/StatusPill';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useFeatures } from '@/hooks/ui/useFeatures';

const TILES_BY_TYPE = {
  createVisit: { icon: 'log-in-outline', tone: 'access' },
  exitVisit: { icon: 'log-out-outline', tone: 'access' },
  createParcel: { icon: 'cube', tone: 'parcels' },
  attachPhoto: { icon: 'image', tone: 'neutral' },
};

export default function QueueItemCard({ item, onRetry, onDiscard }) {
  const { t } = useTranslation('sync');
  const { formatDayTime } = useDateFormat();
  const { isAdmin } = useFeatures();
  const { type, record, rejection, replayMetadata, authorName } = item;

  return (
    <Card>
      <Row>
        <IconTile {...TILES_BY_TYPE[type]} />
        <Column fill gap="xxs">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {record.name ?? record.residentName}
          </AppText>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="secondary">{`${t(`types.${type}`)} · ${record.unitLabel}`}</AppText>
            <StatusPill tone={rejection ? 'danger' : 'warning'} label={t(rejection ? 'rejected' : 'waiting')} />
          </Row>
          <AppText variant="caption">{`${formatDayTime(replayMetadata.recordedAt)} · ${authorName}`}</AppText>
        </Column>
      </Row>
      {rejection && (
        <>
          <AppText variant="secondaryStrong" tone="danger">
            {rejection.message}
          </AppText>
          <Row equal>
            {isAdmin && (
              <Button
                variant="tinted"
                size="compact"
                tone="danger"
                icon="trash-outline"
                label={t('discard.action')}
                onPress={onDiscard}
              />
            )}
            <Button
              variant="tinted"
              size="compact"
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={onRetry}
            />
          </Row>
          {!isAdmin && <AppText variant="caption">{t('discard.adminOnly')}</AppText>}
        </>
      )}
    </Card>
  );
}
