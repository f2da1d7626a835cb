import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';

import AppPressable from '@/components/ui/AppPressable';
import Banner from '@/components/ui/Banner';
import EmptyState from '@/components/ui/EmptyState';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import { useDevice } from '@/contexts/DeviceContext';
import { useCameraAccess } from '@/hooks/scanner/useCameraAccess';
import { savePhoto } from '@/services/sync/photos';
import styles from '@/styles/components/photos/PhotoCamera.styles';
import { COLORS } from '@/styles/theme';

// Android defaults to the sensor's full resolution and decodes each photo in memory. iOS defaults to 1080p.
const PICTURE_SIZE = Platform.select({ android: '2048x1536' });

export default function PhotoCamera({ onCapture }) {
  const { t } = useTranslation('photos');
  const { openSettings } = useDevice();
  const cameraAccess = useCameraAccess();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [status, setStatus] = useState('idle');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [facing, setFacing] = useState('back');

  async function handleShutterPress() {
    setStatus('saving');
    try {
      const picture = await cameraRef.current.takePictureAsync();
      onCapture(await savePhoto(picture.uri));
    } catch {
      setStatus('failed');
    }
  }

  if (cameraAccess === 'denied') {
    const action = { label: t('scanner:camera.openSettings'), onPress: openSettings };
    return (
      <EmptyState
        icon="videocam-off"
        tone="warning"
        title={t('scanner:camera.offTitle')}
        message={t('deniedMessage')}
        action={action}
      />
    );
  }
  return (
    <>
      {status === 'failed' && (
        <Banner tone="danger" icon="alert-circle" title={t('failed.title')} message={t('failed.message')} />
      )}
      <View style={styles.viewfinder}>
        {cameraAccess === 'granted' && (
          <CameraView
            ref={cameraRef}
            facing={facing}
            pictureSize={PICTURE_SIZE}
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setStatus('failed')}
            style={styles.camera}
          />
        )}
      </View>
      <Row gap="xxl" justify="center">
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'filled' : 'outline'}
          role="switch"
          aria-checked={isTorchOn}
          label={t('scanner:camera.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <AppPressable aria-label={t('shutter')} disabled={!isReady} onPress={handleShutterPress} style={styles.shutter}>
          <View style={styles.shutterCenter}>
            {status === 'saving' && <ActivityIndicator color={COLORS.onAccent} />}
          </View>
        </AppPressable>
        <IconButton
          icon="camera-reverse-outline"
          label={t('scanner:camera.switch')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </>
  );
}
