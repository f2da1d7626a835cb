import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import AppPressable from '@/components/ui/AppPressable';
import Banner from '@/components/ui/Banner';
import EmptyState from '@/components/ui/EmptyState';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import { useDevice } from '@/contexts/DeviceContext';
import { savePhoto } from '@/services/sync/photos';
import styles from '@/styles/components/photos/PhotoCamera.styles';
import { COLORS } from '@/styles/theme';

export default function PhotoCamera({ onCapture }) {
  const { t } = useTranslation('photos');
  const { openSettings } = useDevice();
  const [permission] = useCameraPermissions({ request: true });
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');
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

  if (permission && !permission.granted) {
    const action = { label: t('denied.action'), onPress: openSettings };
    return (
      <EmptyState
        icon="videocam-off"
        tone="warning"
        title={t('denied.title')}
        message={t('denied.message')}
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
        {permission && (
          <CameraView
            ref={cameraRef}
            facing={facing}
            enableTorch={isTorchOn}
            onCameraReady={() => setStatus('ready')}
            onMountError={() => setStatus('failed')}
            style={styles.camera}
          />
        )}
      </View>
      <Row gap="xxl" justify="center">
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'filled' : 'outline'}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <AppPressable
          aria-label={t('shutter')}
          disabled={status === 'starting'}
          onPress={handleShutterPress}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter}>
            {status === 'saving' && <ActivityIndicator color={COLORS.onAccent} />}
          </View>
        </AppPressable>
        <IconButton
          icon="camera-reverse-outline"
          label={t('switchCamera')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </>
  );
}
