import { useTranslation } from 'react-i18next';

import ZoomablePhoto from '@/components/photos/ZoomablePhoto';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import styles from '@/styles/components/chat/AttachedPhoto.styles';

export default function AttachedPhoto({ fileName, onRemove }) {
  const { t } = useTranslation('chat');

  return (
    <Row style={styles.container}>
      <ZoomablePhoto label={t('thread.openPhoto')} fileName={fileName} style={styles.thumbnail} />
      <AppText variant="secondaryStrong" style={styles.label}>
        {t('composer.attachedPhoto')}
      </AppText>
      <IconButton icon="close" label={t('composer.removePhoto')} onPress={onRemove} />
    </Row>
  );
}
