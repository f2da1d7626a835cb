import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import StatusPill from '@/components/ui/StatusPill';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';

import HandoverRow from './HandoverRow';

const FINAL_ERROR_CODES = ['parcel_not_pending', 'qr_unit_mismatch'];

/** Says which parcels were handed over, and why the others were not. */
export default function HandoverOutcomes({ outcomes, isRetrying, onRetry, onFinish }) {
  const { t } = useTranslation('parcels');
  const errors = outcomes.map((outcome) => outcome.error).filter(Boolean);
  const canRetry = errors.some((error) => !FINAL_ERROR_CODES.includes(getErrorCode(error)));

  return (
    <Screen
      scroll
      task="parcels"
      title={t('handover.title')}
      footer={
        <>
          {canRetry && (
            <Button icon="refresh" label={t('common:actions.retry')} loading={isRetrying} onPress={onRetry} />
          )}
          <Button variant={canRetry ? 'outline' : 'filled'} label={t('handover.finish')} onPress={onFinish} />
        </>
      }
    >
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('handover.partial', { count: outcomes.length - errors.length, total: outcomes.length })}
        message={t('handover.partialAdvice')}
      />
      {outcomes.map(({ parcel, error }) => (
        <HandoverRow
          key={parcel.id}
          accessible
          role="summary"
          parcel={parcel}
          icon={error ? 'close' : 'checkmark'}
          tone={error ? 'danger' : 'success'}
          tags={
            error ? (
              <AppText variant="secondaryStrong" tone="danger">
                {getErrorMessage(error)}
              </AppText>
            ) : (
              <StatusPill tone="success" label={t('handover.handedOver')} />
            )
          }
        />
      ))}
    </Screen>
  );
}
