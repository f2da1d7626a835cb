import { useTranslation } from 'react-i18next';

import Scanner from '@/components/scanner/Scanner';
import EmptyState from '@/components/ui/EmptyState';
import { useScanLookup } from '@/hooks/scanner/useScanLookup';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { useConfigStore } from '@/stores/configStore';

export default function HomeScanner() {
  const { t } = useTranslation('home');
  const { hasScanner } = useFeatures();
  const complexName = useConfigStore((state) => state.complex.name);
  const { lookUpScan, isLookingUp } = useScanLookup();

  if (!hasScanner) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('noScanner.title')}
        message={t('noScanner.message', { complexName })}
      />
    );
  }
  return <Scanner busy={isLookingUp} onScan={lookUpScan} />;
}
