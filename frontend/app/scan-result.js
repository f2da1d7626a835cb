import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ReaderField from '@/components/scanner/ReaderField';
import ScanActions from '@/components/scanner/ScanActions';
import ScanDetails from '@/components/scanner/ScanDetails';
import ScanStatus from '@/components/scanner/ScanStatus';
import Screen from '@/components/ui/Screen';
import Scroller from '@/components/ui/Scroller';
import StatusHero from '@/components/ui/StatusHero';
import { useIsScannerActive } from '@/hooks/scanner/useIsScannerActive';
import { useScanLookup } from '@/hooks/scanner/useScanLookup';
import { returnToScanner } from '@/services/navigation';
import { acceptScan } from '@/services/scanFilter';
import { useScanStore } from '@/stores/scanStore';
import styles from '@/styles/app/scan-result.styles';
import { parseToken } from '@/utils/tokens';

export default function ScanResultScreen() {
  const { t } = useTranslation('scanner');
  const scan = useScanStore((state) => state.scan);
  const isScannerActive = useIsScannerActive();
  const { lookUpScan, isLookingUp } = useScanLookup();
  // While the next code is checked, the previous result must not be read as its answer.
  const result = isLookingUp ? null : scan?.result;

  useFocusEffect(
    useCallback(() => {
      if (!scan) returnToScanner();
    }, [scan]),
  );

  function handleReaderInput(text, source) {
    const token = parseToken(text);
    if (acceptScan(token, source)) lookUpScan(token);
  }

  return (
    <Screen task="access" title={t('result.title')} footer={result && <ScanActions result={result} />}>
      {/* This screen opens no keyboard, and a keyboard-aware scroll view is slow to mount. */}
      <Scroller>
        <ReaderField active={isScannerActive} onSubmit={handleReaderInput} style={styles.readerField} />
        {result ? (
          <>
            <ScanStatus result={result} />
            <ScanDetails result={result} />
          </>
        ) : (
          <StatusHero fill tone="neutral" icon="hourglass" title={t('checking')} />
        )}
      </Scroller>
    </Screen>
  );
}
