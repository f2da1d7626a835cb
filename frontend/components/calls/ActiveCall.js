import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmModal from '@/components/modals/ConfirmModal';
import Column from '@/components/ui/Column';
import Note from '@/components/ui/Note';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import StatusPill from '@/components/ui/StatusPill';
import { useHangUp } from '@/hooks/calls/useHangUp';
import styles from '@/styles/components/calls/ActiveCall.styles';

import AppCallControls from './AppCallControls';
import CallHeading from './CallHeading';
import CallTimer from './CallTimer';
import EndButton from './EndButton';

export default function ActiveCall({ call }) {
  const { t } = useTranslation('calls');
  const hangUp = useHangUp();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  usePreventRemove(true, () => setIsConfirmingEnd(true));

  const controls = (
    <Column style={styles.controls}>
      {call.channel === 'app' ? (
        <AppCallControls call={call} />
      ) : (
        <Row justify="center">
          <EndButton />
        </Row>
      )}
    </Column>
  );

  return (
    <Screen task="calls" scroll centered footer={controls}>
      <CallHeading call={call}>
        <StatusPill aria-live="polite" label={t(`status.${call.status}`)} />
        {call.status === 'connected' && <CallTimer answeredAt={call.answeredAt} />}
        {call.channel === 'phone' && call.status !== 'connected' && <Note>{t('phoneHelp')}</Note>}
      </CallHeading>
      <ConfirmModal
        visible={isConfirmingEnd}
        tone="danger"
        title={t('leave.title')}
        message={t('leave.message', { name: call.residentName })}
        confirmLabel={t('leave.confirm')}
        onConfirm={hangUp}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </Screen>
  );
}
