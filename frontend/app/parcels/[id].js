import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ParcelDetail from '@/components/parcels/ParcelDetail';
import Screen from '@/components/ui/Screen';

export default function ParcelDetailScreen() {
  const { t } = useTranslation('parcels');
  const { id } = useLocalSearchParams();

  return (
    <Screen task="parcels" title={t('detail.title')}>
      <ParcelDetail parcelId={id} />
    </Screen>
  );
}
