import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import CallButton from '@/components/calls/CallButton';
import Button from '@/components/ui/Button';
import Note from '@/components/ui/Note';
import Row from '@/components/ui/Row';
import { useFeatures } from '@/hooks/ui/useFeatures';

/** The buttons of a pending parcel. */
export default function ParcelActions({ parcel }) {
  const { t } = useTranslation('parcels');
  const { hasCalls, canReassignParcels } = useFeatures();
  const { id: parcelId, unitId, residentId } = parcel;

  if (parcel.syncState === 'pending') {
    return <Note icon="cloud-offline-outline">{t('detail.notSynced')}</Note>;
  }
  return (
    <>
      <Button
        icon="qr-code-outline"
        label={t('actions.handOver')}
        onPress={() => router.navigate({ pathname: '/parcel-handover', params: { parcelId } })}
      />
      {(hasCalls || canReassignParcels) && (
        <Row equal>
          {hasCalls && <CallButton label={t('actions.call')} unitId={unitId} residentId={residentId} />}
          {canReassignParcels && (
            <Button
              variant="outline"
              icon="swap-horizontal"
              label={t('actions.reassign')}
              onPress={() => router.navigate({ pathname: '/parcel-reassign', params: { parcelId } })}
            />
          )}
        </Row>
      )}
    </>
  );
}
