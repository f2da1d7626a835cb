import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '@/components/ui/Button';
import ScreenHeader from '@/components/ui/ScreenHeader';

// Below this width, the title and both buttons share a line only without the icons.
const MIN_WIDTH_FOR_ICONS = 390;

export default function ParcelsHeader() {
  const { t } = useTranslation('parcels');
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <ScreenHeader
      title={t('common:tabs.parcels')}
      action={
        <>
          <Button
            size="compact"
            icon={hasIcons && 'add'}
            label={t('actions.receive')}
            onPress={() => router.navigate('/parcel-intake')}
          />
          <Button
            size="compact"
            variant="outline"
            icon={hasIcons && 'qr-code-outline'}
            label={t('actions.handOver')}
            onPress={() => router.navigate('/parcel-handover')}
          />
        </>
      }
    />
  );
}
