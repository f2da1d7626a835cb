import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ReassignForm from '@/components/parcels/ReassignForm';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import { useRecord } from '@/hooks/sync/useRecord';

export default function ParcelReassignScreen() {
  const { t } = useTranslation('parcels');
  const { parcelId } = useLocalSearchParams();
  const parcelQuery = useRecord('parcels', parcelId);

  if (parcelQuery.data) return <ReassignForm key={parcelId} parcel={parcelQuery.data} />;
  return (
    <Screen task="parcels" title={t('reassign.title')}>
      <QueryView query={parcelQuery} />
    </Screen>
  );
}
