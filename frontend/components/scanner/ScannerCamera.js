import { CameraView } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import Column from '@/components/ui/Column';
import IconButton from '@/components/ui/IconButton';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import styles from '@/styles/components/scanner/ScannerCamera.styles';

const SETTINGS_BY_MODE = {
  token: { barcodeTypes: ['qr'] },
  barcode: {
    barcodeTypes: ['code128', 'code39', 'code93', 'itf14', 'codabar', 'ean13', 'qr', 'datamatrix', 'pdf417', 'aztec'],
  },
};

export default function ScannerCamera({ mode, isTorchOn, onTorchChange, onScan, onMountError }) {
  const { t } = useTranslation('scanner');
  const facing = usePreferencesStore((state) => state.cameraFacing);
  const isBackCamera = facing === 'back';

  function switchCamera() {
    updatePreferences({ cameraFacing: isBackCamera ? 'front' : 'back' });
  }

  function handleMountError() {
    onMountError();
    // Android reports this error when no camera has the requested `facing`, so a retry must use the other one.
    if (Platform.OS === 'android') switchCamera();
  }

  return (
    <>
      <CameraView
        facing={facing}
        enableTorch={isBackCamera && isTorchOn}
        barcodeScannerSettings={SETTINGS_BY_MODE[mode]}
        onBarcodeScanned={({ data }) => onScan(data, 'camera')}
        onMountError={handleMountError}
        style={StyleSheet.absoluteFill}
      />
      <Column gap="sm" style={styles.controls}>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('camera.torch')}
          variant={isTorchOn ? 'filled' : 'outline'}
          disabled={!isBackCamera}
          onPress={() => onTorchChange(!isTorchOn)}
        />
        <IconButton icon="camera-reverse-outline" label={t('camera.switch')} onPress={switchCamera} />
      </Column>
    </>
  );
}
