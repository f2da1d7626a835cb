import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ScannerModal from '@/components/scanner/ScannerModal';
import TextField from '@/components/ui/TextField';
import { playFeedback } from '@/services/feedback';
import { parseTrackingNumber } from '@/utils/trackingNumber';

const MIN_SCAN_LENGTH = 8;

/** Takes a tracking number from a reader, the camera or the keyboard. It starts focused, with the keyboard closed. */
export default function TrackingField({ onChange, ...fieldProps }) {
  const { t } = useTranslation('parcels');
  const [isKeyboardEnabled, setIsKeyboardEnabled] = useState(false);
  const [isScannerVisible, setIsScannerVisible] = useState(false);
  const lastScanRef = useRef(fieldProps.value);

  function handleScan(text) {
    lastScanRef.current = parseTrackingNumber(text);
    onChange(lastScanRef.current);
  }

  // A reader types after the field's text, so a second scan must replace the first one.
  function handleSubmitEditing({ nativeEvent: { text } }) {
    const appendedText = text.startsWith(lastScanRef.current) ? text.slice(lastScanRef.current.length) : '';
    handleScan(appendedText.length >= MIN_SCAN_LENGTH ? appendedText : text);
  }

  function handleCameraScan(text) {
    playFeedback('valid');
    handleScan(text);
  }

  function handleTypeCode() {
    setIsScannerVisible(false);
    setIsKeyboardEnabled(true);
  }

  return (
    <>
      <TextField
        // The keyboard opens only when the input gains focus, which autoFocus does again after a remount.
        key={isKeyboardEnabled}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        placeholder={t('intake.trackingPlaceholder')}
        showSoftInputOnFocus={isKeyboardEnabled}
        submitBehavior={isKeyboardEnabled ? 'blurAndSubmit' : 'submit'}
        action={{ icon: 'barcode-outline', label: t('intake.scanLabel'), onPress: () => setIsScannerVisible(true) }}
        onPress={() => setIsKeyboardEnabled(true)}
        onChange={onChange}
        onSubmitEditing={handleSubmitEditing}
        {...fieldProps}
      />
      <ScannerModal
        mode="barcode"
        visible={isScannerVisible}
        title={t('intake.scanLabel')}
        hint={t('intake.scanHint')}
        onScan={handleCameraScan}
        onTypeCode={handleTypeCode}
        onClose={() => setIsScannerVisible(false)}
      />
    </>
  );
}
