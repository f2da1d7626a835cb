import { useTranslation } from 'react-i18next';

import ZoomablePhoto from '@/components/photos/ZoomablePhoto';
import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import styles from '@/styles/components/records/RecordPhoto.styles';

export default function RecordPhoto({ label, photoKey, fileName }) {
  const { t } = useTranslation('records');

  return (
    <Column gap="xs">
      <ZoomablePhoto
        label={t('openPhoto', { label })}
        photoKey={photoKey}
        fileName={fileName}
        style={styles.thumbnail}
      />
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Column>
  );
}
