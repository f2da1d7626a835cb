import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import HandoverScan from '@/components/parcels/HandoverScan';
import HandoverSelection from '@/components/parcels/HandoverSelection';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import { useRecord } from '@/hooks/sync/useRecord';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { returnToScanner } from '@/services/navigation';
import { useScanStore } from '@/stores/scanStore';

function ParcelScan({ parcelId, onVerify }) {
  const parcelQuery = useRecord('parcels', parcelId);

  return <QueryView query={parcelQuery}>{(parcel) => <HandoverScan parcel={parcel} onVerify={onVerify} />}</QueryView>;
}

/** Opens from a resident's Scan Result (`source=scan`), from one parcel (`parcelId`), or from the list with neither. */
export default function ParcelHandoverScreen() {
  const { t } = useTranslation('parcels');
  const { parcelId, source } = useLocalSearchParams();
  const closeScreen = useCloseScreen(returnToScanner);
  const lastScan = useScanStore((state) => state.scan);
  const [scan, setScan] = useState(source === 'scan' ? lastScan : null);

  function handleFinish() {
    if (!parcelId && !source) setScan(null);
    else closeScreen();
  }

  if (scan?.result.resident) {
    return <HandoverSelection resident={scan.result.resident} qrToken={scan.token} onFinish={handleFinish} />;
  }
  return (
    <Screen task="parcels" title={t('handover.title')}>
      {parcelId ? <ParcelScan parcelId={parcelId} onVerify={setScan} /> : <HandoverScan onVerify={setScan} />}
    </Screen>
  );
}
