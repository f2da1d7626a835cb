import { useTranslation } from 'react-i18next';

import RoundButton from '@/components/ui/RoundButton';
import { useHangUp } from '@/hooks/calls/useHangUp';

export default function EndButton() {
  const { t } = useTranslation('calls');
  const hangUp = useHangUp();

  return <RoundButton destructive icon="call" label={t('controls.end')} onPress={hangUp} />;
}
