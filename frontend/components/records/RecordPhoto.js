import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import StoredPhoto from '@/components/photos/StoredPhoto';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import { useDevice } from '@/contexts/DeviceContext';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import styles from '@/styles/components/records/RecordPhoto.styles';

/** A labelled thumbnail that opens the photo full screen. */
export default function RecordPhoto({ label, photoKey, fileName }) {
  const { t } = useTranslation('records');
  const { PhotoViewer } = useDevice();
  const getPhotoSource = usePhotoSource();
  const isPaused = useIsPaused();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <Column gap="xs">
      <AppPressable aria-label={t('openPhoto', { label })} onPress={() => setIsViewerOpen(true)}>
        <StoredPhoto photoKey={photoKey} fileName={fileName} style={styles.thumbnail} />
      </AppPressable>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
      {isViewerOpen && !isPaused && (
        <PhotoViewer source={getPhotoSource({ photoKey, fileName })} onClose={() => setIsViewerOpen(false)} />
      )}
    </Column>
  );
}
