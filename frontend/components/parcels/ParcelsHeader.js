import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import ScreenHeader from '@/components/ui/ScreenHeader';

export default function ParcelsHeader() {
  const { t } = useTranslation('parcels');

  return (
    <ScreenHeader
      title={t('list.title')}
      action={
        <>
          <Button
            size="compact"
            icon="add"
            label={t('actions.receive')}
            onPress={() => router.navigate('/parcel-intake')}
          />
          <Button
            size="compact"
            variant="outline"
            icon="qr-code-outline"
            label={t('actions.handOver')}
            onPress={() => router.navigate('/parcel-handover')}
          />
        </>
      }
    />
  );
}
