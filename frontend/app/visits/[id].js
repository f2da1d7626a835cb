import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import VisitDetail from '@/components/log/VisitDetail';
import Screen from '@/components/ui/Screen';

export default function VisitScreen() {
  const { t } = useTranslation('log');
  const { id } = useLocalSearchParams();

  return (
    <Screen task="log" title={t('detail.title')}>
      <VisitDetail visitId={id} />
    </Screen>
  );
}
