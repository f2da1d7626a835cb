import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useCameraAccess } from '@/hooks/scanner/useCameraAccess';
import { useIsScannerActive } from '@/hooks/scanner/useIsScannerActive';
import { acceptScan, resetScanFilter } from '@/services/scanFilter';
import styles from '@/styles/components/scanner/Scanner.styles';
import { COLORS } from '@/styles/theme';
import { parseToken } from '@/utils/tokens';

import CameraOffNotice from './CameraOffNotice';
import ManualEntryModal from './ManualEntryModal';
import ReaderField from './ReaderField';
import ScannerCamera from './ScannerCamera';
import Viewfinder from './Viewfinder';

// Drawing the spinner would delay a result that arrives sooner than this.
const SPINNER_DELAY_MS = 200;

/**
 * Reads a code from the camera, a physical reader or the keypad, and calls `onScan` once with it.
 * `mode` 'token' reads QR codes and parses the token; 'barcode' reads parcel labels verbatim.
 */
export default function Scanner({ onScan, onTypeCode, mode = 'token', hint, busy, inModal }) {
  const { t } = useTranslation('scanner');
  const isActive = useIsScannerActive(inModal);
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // The camera unmounts after each scan, and the torch must be on again for the next one.
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isManualEntryOpen, setIsManualEntryOpen] = useState(false);
  const [isSpinnerDelayOver] = useDebounce(busy, SPINNER_DELAY_MS);
  const isChecking = busy && isSpinnerDelayOver;
  const isCameraOff = cameraAccess === 'denied' || hasCameraFailed;
  const isListening = isActive && !isManualEntryOpen;

  useEffect(() => {
    if (isActive) resetScanFilter();
  }, [isActive]);

  function handleInput(text, source) {
    const value = mode === 'token' ? parseToken(text) : text.trim();
    if (acceptScan(value, source)) onScan(value);
  }

  function handleTypeCode() {
    // iOS freezes when two nested modals close together, so a scanner in a modal leaves typing to its caller.
    if (onTypeCode) onTypeCode();
    else setIsManualEntryOpen(true);
  }

  return (
    <LinearGradient colors={[isCameraOff ? COLORS.card : COLORS.raised, COLORS.card]} style={styles.scanner}>
      {isListening && cameraAccess === 'granted' && !hasCameraFailed && (
        <ScannerCamera
          mode={mode}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          onScan={handleInput}
          onMountError={() => setHasCameraFailed(true)}
        />
      )}
      {isCameraOff ? (
        <CameraOffNotice
          denied={cameraAccess === 'denied'}
          onRetry={() => setHasCameraFailed(false)}
          onTypeCode={handleTypeCode}
        />
      ) : (
        <Viewfinder busy={isChecking} hint={hint} />
      )}
      <ReaderField
        active={isListening}
        icon="barcode-outline"
        placeholder={isChecking ? t('checking') : t('reader.ready')}
        action={isCameraOff ? undefined : { icon: 'keypad', label: t('manual.open'), onPress: handleTypeCode }}
        onSubmit={handleInput}
        style={styles.readerField}
      />
      {isManualEntryOpen && <ManualEntryModal onSubmit={handleInput} onClose={() => setIsManualEntryOpen(false)} />}
    </LinearGradient>
  );
}
