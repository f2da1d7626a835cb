import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import { useModalRegistration } from '@/stores/modalStore';
import styles from '@/styles/components/photos/CameraModal.styles';
import { COLORS } from '@/styles/theme';

import PhotoCamera from './PhotoCamera';
import PhotoReview from './PhotoReview';

/** Takes one photo and passes its file name to `onCapture`. Given a `fileName`, it first shows that photo. */
export default function CameraModal({ visible, title, fileName, onCapture, onRemove, onClose }) {
  const { t } = useTranslation();
  const [isRetaking, setIsRetaking] = useState(false);
  const isPaused = useIsPaused();
  useModalRegistration(visible);

  function handleClose() {
    setIsRetaking(false);
    onClose();
  }

  function handleCapture(capturedFileName) {
    onCapture(capturedFileName);
    handleClose();
  }

  function handleRemove() {
    onRemove();
    handleClose();
  }

  if (!visible || isPaused) {
    return null;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={COLORS.page}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={handleClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.container}>
          <Row>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common:actions.close')} onPress={handleClose} />
          </Row>
          {fileName && !isRetaking ? (
            <PhotoReview
              fileName={fileName}
              label={title}
              onRetake={() => setIsRetaking(true)}
              onRemove={handleRemove}
            />
          ) : (
            <PhotoCamera onCapture={handleCapture} />
          )}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}
