import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import Screen from '@/components/ui/Screen';
import StatusPill from '@/components/ui/StatusPill';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { clearCall } from '@/services/calls/activeCall';
import { goBack } from '@/services/navigation';
import styles from '@/styles/components/calls/CallResult.styles';
import { formatCallDuration, summarizeCall } from '@/utils/callDisplay';

import CallHeading from './CallHeading';
import ChannelButtons from './ChannelButtons';

// The buttons appear where End was, so a tap that was meant for End must not start another call.
const TAP_LOCK_DURATION_MS = 600;

/** How `call` ended. Unless it was answered, the resident's channels are offered again. */
export default function CallResult({ call }) {
  const { t } = useTranslation('calls');
  const { residents } = useDirectory();
  const [isLocked, setIsLocked] = useState(true);
  const resident = residents.find(({ id }) => id === call.residentId);
  const { tone, labelKey } = summarizeCall(call);
  const isAnswered = call.outcome === 'answered';

  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), TAP_LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const footer = (
    <Column style={isLocked && styles.locked}>
      {isAnswered && <Button icon="checkmark" label={t('result.done')} onPress={goBack} />}
      {!isAnswered && resident && <ChannelButtons resident={resident} unitLabel={call.unitLabel} />}
      <Button variant="outline" label={t('result.chooseAnother')} onPress={clearCall} />
    </Column>
  );

  return (
    <Screen task="calls" title={t('title')} scroll centered footer={footer}>
      <CallHeading call={call} tone={tone}>
        <StatusPill tone={tone} label={t(labelKey)} />
        <AppText role="alert" color="textSoft" align="center">
          {call.answeredAt && call.endedAt
            ? t('result.duration', { duration: formatCallDuration(call.answeredAt, call.endedAt) })
            : t(`endReasons.${call.endReason}`)}
        </AppText>
      </CallHeading>
    </Screen>
  );
}
