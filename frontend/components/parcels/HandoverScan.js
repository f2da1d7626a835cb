import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Scanner from '@/components/scanner/Scanner';
import Banner from '@/components/ui/Banner';
import EmptyState from '@/components/ui/EmptyState';
import { useTokenLookup } from '@/hooks/scanner/useTokenLookup';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import { playFeedback } from '@/services/feedback';
import { probeServer } from '@/services/sync/connection';

import ParcelRow from './ParcelRow';

/** Scans until it reads a resident's QR. With a `parcel`, the resident must belong to its unit. */
export default function HandoverScan({ parcel, onVerify }) {
  const { t } = useTranslation('parcels');
  const isOnline = useIsOnline();
  const lookup = useTokenLookup();
  const [scanError, setScanError] = useState(null);

  function getScanError({ state, resident, isOffline }) {
    if (state === 'unknown' && isOffline) {
      return { title: t('common:connectionNeeded'), message: t('handover.offline') };
    }
    if (state !== 'resident') {
      return { title: t('handover.notResident'), message: t('handover.notResidentAdvice') };
    }
    if (parcel && resident.unitId !== parcel.unitId) {
      const message = t('handover.mismatchAdvice', { name: resident.name, unit: parcel.unitLabel });
      return { title: t('handover.mismatch'), message };
    }
    return null;
  }

  function refuseScan(error) {
    playFeedback('refused');
    setScanError(error);
  }

  function handleResult(result, token) {
    const error = getScanError(result);
    if (error) return refuseScan(error);
    playFeedback('valid');
    onVerify({ token, result });
  }

  function handleScan(token) {
    lookup.mutate(token, {
      onSuccess: handleResult,
      onError: (error) => refuseScan({ title: getErrorMessage(error) }),
    });
  }

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common:connectionNeeded')}
        message={t('handover.offline')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: probeServer }}
      />
    );
  }
  return (
    <>
      {parcel && <ParcelRow parcel={parcel} tags={null} />}
      {scanError && <Banner tone="danger" icon="close-circle" {...scanError} />}
      <Scanner mode="token" hint={t('handover.scanHint')} busy={lookup.isPending} onScan={handleScan} />
    </>
  );
}
