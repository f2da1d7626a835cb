import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Note from '@/components/ui/Note';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/services/api/errors';
import { clearCall, reportOutcome } from '@/services/calls/activeCall';

import CallHeading from './CallHeading';

/** WhatsApp reports nothing back, so the guard does. */
export default function OutcomeReport({ call }) {
  const { t } = useTranslation('calls');
  const { showError } = useToast();
  const report = useMutation({
    mutationFn: (outcome) => reportOutcome(call, outcome),
    onError: (error) => showError(getErrorMessage(error)),
  });

  function getButtonProps(outcome) {
    return {
      label: t(`outcomes.${outcome}`),
      disabled: report.isPending,
      loading: report.isPending && report.variables === outcome,
      onPress: () => report.mutate(outcome),
    };
  }

  const footer = (
    <>
      <AppText variant="heading" align="center">
        {t('whatsapp.question')}
      </AppText>
      <Button icon="checkmark" {...getButtonProps('answered')} />
      <Row equal>
        <Button variant="outline" {...getButtonProps('no_answer')} />
        <Button variant="outline" {...getButtonProps('failed')} />
      </Row>
    </>
  );

  return (
    <Screen task="calls" title={t('title')} onBack={clearCall} scroll centered footer={footer}>
      <CallHeading call={call}>
        <Note>{t('whatsapp.help')}</Note>
      </CallHeading>
    </Screen>
  );
}
