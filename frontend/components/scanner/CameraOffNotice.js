import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import { useDevice } from '@/contexts/DeviceContext';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import styles from '@/styles/components/scanner/CameraOffNotice.styles';

/** Replaces the camera when its permission is `denied`, or when it failed to start. */
export default function CameraOffNotice({ denied, onRetry, onTypeCode }) {
  const { t } = useTranslation('scanner');
  const { openSettings } = useDevice();
  const isShortWindow = useIsShortWindow();

  return (
    <Column gap="sm" align="center" style={styles.notice}>
      {!isShortWindow && <IconTile icon="videocam-off" tone="warning" />}
      <AppText variant="heading" align="center">
        {t('camera.offTitle')}
      </AppText>
      <AppText variant="secondary" style={styles.message}>
        {denied ? t('camera.deniedMessage') : t('camera.failedMessage')}
      </AppText>
      <Row wrap gap="sm" justify="center" style={styles.actions}>
        <Button
          variant="tinted"
          size="compact"
          label={denied ? t('camera.openSettings') : t('common:actions.retry')}
          onPress={denied ? openSettings : onRetry}
        />
        <Button variant="tinted" size="compact" tone="neutral" label={t('manual.open')} onPress={onTypeCode} />
      </Row>
    </Column>
  );
}
