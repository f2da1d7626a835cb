import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import CallButton from '@/components/calls/CallButton';
import StatusPill from '@/components/ui/StatusPill';
import { useFeatures } from '@/hooks/ui/useFeatures';

export default function EntryHeaderActions({ control, passErrorCode }) {
  const { t } = useTranslation('access');
  const { hasCalls } = useFeatures();
  const [unitId, passId] = useWatch({ control, name: ['unitId', 'passId'] });

  return (
    <>
      {Boolean(passId) && (
        <StatusPill tone={passErrorCode ? 'danger' : 'success'} label={t(`passStates.${passErrorCode ?? 'valid'}`)} />
      )}
      {hasCalls && <CallButton iconOnly label={t('callUnit')} unitId={unitId} />}
    </>
  );
}
