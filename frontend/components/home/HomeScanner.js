import { useTranslation } from 'react-i18next';

import Scanner from '@/components/scanner/Scanner';
import EmptyState from '@/components/ui/EmptyState';
import { useScanLookup } from '@/hooks/scanner/useScanLookup';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { useConfigStore } from '@/stores/configStore';

export default function HomeScanner() {
  const { t } = useTranslation('home');
  const { hasScanner } = useFeatures();
  const complexName = useConfigStore((state) => state.complex.name);
  const isShortWindow = useIsShortWindow();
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
  return <Scanner hint={isShortWindow ? undefined : t('scanner:hint')} busy={isLookingUp} onScan={lookUpScan} />;
}
