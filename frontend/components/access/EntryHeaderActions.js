import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IconButton from '@/components/ui/IconButton';
import StatusPill from '@/components/ui/StatusPill';
import { useFeatures } from '@/hooks/ui/useFeatures';

export default function EntryHeaderActions({ control, passErrorCode }) {
  const { t } = useTranslation('access');
  const { hasCalls } = useFeatures();
  const [unitId, passId] = useWatch({ control, name: ['unitId', 'passId'] });

  function handleCall() {
    router.navigate({ pathname: '/call', params: unitId ? { unitId } : {} });
  }

  return (
    <>
      {Boolean(passId) && (
        <StatusPill tone={passErrorCode ? 'danger' : 'success'} label={t(`passStates.${passErrorCode ?? 'valid'}`)} />
      )}
      {hasCalls && <IconButton variant="tinted" tone="calls" icon="call" label={t('callUnit')} onPress={handleCall} />}
    </>
  );
}
