import { CameraView } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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

  return (
    <>
      <CameraView
        facing={facing}
        enableTorch={isBackCamera && isTorchOn}
        barcodeScannerSettings={SETTINGS_BY_MODE[mode]}
        onBarcodeScanned={({ data }) => onScan(data, 'camera')}
        onMountError={onMountError}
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
        <IconButton
          icon="camera-reverse-outline"
          label={t('camera.switch')}
          onPress={() => updatePreferences({ cameraFacing: isBackCamera ? 'front' : 'back' })}
        />
      </Column>
    </>
  );
}
