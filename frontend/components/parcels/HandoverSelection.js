import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '@/components/status/ConnectionBanner';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import QueryList from '@/components/ui/QueryList';
import Screen from '@/components/ui/Screen';
import SectionLabel from '@/components/ui/SectionLabel';
import StatusPill from '@/components/ui/StatusPill';
import { useToast } from '@/contexts/ToastContext';
import { useDeliverParcels } from '@/hooks/parcels/useDeliverParcels';
import { useParcels } from '@/hooks/parcels/useParcels';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { playFeedback } from '@/services/feedback';

import HandoverOutcomes from './HandoverOutcomes';
import HandoverRow from './HandoverRow';

function countPackages(parcels) {
  return parcels.reduce((total, parcel) => total + parcel.count, 0);
}

/** Lists the pending parcels of the unit of `resident`, all selected, and hands the selected ones over. */
export default function HandoverSelection({ resident, qrToken, onFinish }) {
  const { t } = useTranslation('parcels');
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const parcelsQuery = useParcels({ status: 'pending', unitId: resident.unitId });
  const delivery = useDeliverParcels(qrToken);
  const [excludedIds, setExcludedIds] = useState([]);
  const [outcomes, setOutcomes] = useState(null);

  // Once submitted, the rows stay on screen although each delivery removes one from the query.
  const parcels = delivery.variables ?? parcelsQuery.records;
  const selectedParcels = parcels.filter(({ id, syncState }) => syncState !== 'pending' && !excludedIds.includes(id));
  const count = countPackages(selectedParcels);

  function handleToggle(parcelId) {
    setExcludedIds((ids) => (ids.includes(parcelId) ? ids.filter((id) => id !== parcelId) : [...ids, parcelId]));
  }

  async function handleConfirm() {
    const newOutcomes = await delivery.mutateAsync(selectedParcels);
    if (newOutcomes.some((outcome) => outcome.error)) {
      playFeedback('refused');
      setOutcomes(newOutcomes);
    } else {
      showSuccess(t('handover.done', { count, name: resident.name }));
      onFinish();
    }
  }

  if (outcomes) {
    return (
      <HandoverOutcomes
        outcomes={outcomes}
        isRetrying={delivery.isPending}
        onRetry={handleConfirm}
        onFinish={onFinish}
      />
    );
  }
  return (
    <Screen
      task="parcels"
      title={t('handover.title')}
      footer={
        parcels.length > 0 && (
          <Button
            icon="checkmark"
            label={count > 0 ? t('handover.confirm', { count }) : t('handover.selectParcel')}
            disabled={count === 0 || !isOnline}
            loading={delivery.isPending}
            onPress={handleConfirm}
          />
        )
      }
    >
      <ListRow
        avatarName={resident.name}
        title={resident.name}
        subtitle={t('unit', { label: resident.unitLabel })}
        trailing={<StatusPill tone="success" label={t('handover.verified')} />}
      />
      {!isOnline && <ConnectionBanner message={t('handover.offline')} />}
      <SectionLabel>{t('handover.pending')}</SectionLabel>
      <QueryList
        query={parcelsQuery}
        items={parcels}
        extraData={selectedParcels}
        renderItem={({ item }) => (
          <HandoverRow
            parcel={item}
            role="checkbox"
            checked={selectedParcels.includes(item)}
            tone={selectedParcels.includes(item) ? 'parcels' : 'neutral'}
            disabled={item.syncState === 'pending' || delivery.isPending}
            onPress={() => handleToggle(item.id)}
          />
        )}
        empty={{
          icon: 'cube-outline',
          title: t('empty.pending.title'),
          message: t('handover.empty', { unit: resident.unitLabel }),
          action: { label: t('handover.scanNext'), icon: 'qr-code-outline', onPress: onFinish },
        }}
      />
    </Screen>
  );
}
