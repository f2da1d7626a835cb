import { useTranslation } from 'react-i18next';

import CallButton from '@/components/calls/CallButton';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useFeatures } from '@/hooks/ui/useFeatures';

export default function ThreadHeader({ thread, onBack }) {
  const { t } = useTranslation('chat');
  const { hasCalls } = useFeatures();
  const { residents } = useDirectory();

  if (!thread) return <ScreenHeader title={t('common:tabs.chat')} onBack={onBack} />;

  const { unitId, unitLabel } = thread;
  const residentNames = residents.filter((resident) => resident.unitId === unitId).map(({ name }) => name);

  return (
    <ScreenHeader
      title={unitLabel}
      subtitle={residentNames.join(', ')}
      onBack={onBack}
      action={hasCalls && <CallButton iconOnly label={t('thread.call', { unit: unitLabel })} unitId={unitId} />}
    />
  );
}
